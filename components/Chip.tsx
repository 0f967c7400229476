import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { colors, type ColorName } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/layout';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` for one choice among several, `checkbox` for an independent option. */
  role?: 'radio' | 'checkbox';
  selectedColor?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  isSelected,
  role = 'radio',
  selectedColor = 'text',
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const fill = colors[selectedColor];
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && { backgroundColor: fill, borderColor: fill }, style]}
    >
      <AppText variant="chip" color={isSelected ? 'textOnAccent' : 'text'} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
});
