import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { SettingRow } from '@/components/SettingRow';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/styles/colors';

const TRACK_COLORS = { false: colors.borderStrong, true: colors.running };

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target; the platform switch only displays `value`. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
    >
      <SettingRow label={label} hint={hint}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={TRACK_COLORS}
            thumbColor={colors.text}
            ios_backgroundColor={colors.borderStrong}
          />
        </View>
      </SettingRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
