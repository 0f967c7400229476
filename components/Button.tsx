import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { OpeningPressProps } from '@/hooks/usePressPreparation';
import { colors, type ColorName } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/layout';
import { MAX_FONT_SCALES } from '@/styles/typography';

export type ButtonTone = 'primary' | 'secondary' | 'success' | 'danger' | 'dangerSubtle' | 'link';

const TONE_COLORS: Record<ButtonTone, { backgroundColor: string; content: ColorName }> = {
  primary: { backgroundColor: colors.text, content: 'textOnAccent' },
  secondary: { backgroundColor: colors.surfaceRaised, content: 'text' },
  success: { backgroundColor: colors.running, content: 'textOnAccent' },
  danger: { backgroundColor: colors.danger, content: 'textOnAccent' },
  dangerSubtle: { backgroundColor: colors.dangerSurface, content: 'dangerText' },
  link: { backgroundColor: 'transparent', content: 'link' },
};

interface ButtonProps extends OpeningPressProps {
  label: string;
  tone?: ButtonTone;
  size?: 'regular' | 'compact';
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  tone = 'primary',
  size = 'regular',
  icon,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { backgroundColor, content } = TONE_COLORS[tone];
  const isRegular = size === 'regular';
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.button, styles[size], { backgroundColor }, style]}
    >
      {icon && <Icon name={icon} size={isRegular ? 22 : 18} color={content} />}
      <AppText
        variant={isRegular ? 'button' : 'bodyStrong'}
        color={content}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALES.button}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.button },
  compact: { minHeight: sizes.largeTouchTarget },
  label: { flexShrink: 1 },
});
