import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SettingRow } from '@/components/SettingRow';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/styles/colors';
import { radii } from '@/styles/layout';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const thumbPosition = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }] }),
    [value],
  );

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
    >
      <SettingRow label={label} hint={hint}>
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      </SettingRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  activeTrack: { backgroundColor: colors.running },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, backgroundColor: colors.text },
});
