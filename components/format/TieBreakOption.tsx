import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/styles/layout';

interface TieBreakOptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function TieBreakOption({ label, isSelected, onPress }: TieBreakOptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <AppText variant={isSelected ? 'bodyStrong' : 'body'} style={styles.label}>
        {label}
      </AppText>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'link' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
