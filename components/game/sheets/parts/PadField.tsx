import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { colors, type ColorName } from '@/styles/colors';
import { radii, sizes } from '@/styles/layout';

interface PadFieldProps {
  accessibilityLabel: string;
  /** An empty string is a blank field. */
  text: string;
  isActive: boolean;
  activeColor: ColorName;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A value that the number pad edits while `isActive` is true. */
export function PadField({
  accessibilityLabel,
  text,
  isActive,
  activeColor,
  onPress,
  style,
}: PadFieldProps): ReactElement {
  return (
    <Touchable
      aria-label={`${accessibilityLabel}, ${text || 'blank'}`}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.field, isActive && { borderWidth: 2, borderColor: colors[activeColor] }, style]}
    >
      <AppText aria-hidden variant="numberLarge" color={text ? 'text' : 'textSecondary'} numberOfLines={1}>
        {text || '–'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    height: sizes.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
});
