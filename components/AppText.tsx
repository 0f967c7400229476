import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, type ColorName } from '@/styles/colors';
import { MAX_FONT_SCALES, typography, type TextVariant } from '@/styles/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** A `Team` is also a `ColorName`. */
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
