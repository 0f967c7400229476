import { useState, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, type ColorName } from '@/styles/colors';
import { radii, spacing } from '@/styles/layout';
import { MAX_FONT_SCALES, typography } from '@/styles/typography';

interface TextFieldProps extends TextInputProps {
  label: string;
  labelColor?: ColorName;
  focusColor?: ColorName;
  /** The caller shows the message. */
  hasError?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelColor = 'textSecondary',
  focusColor = 'link',
  hasError = false,
  accessibilityLabel = label,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      <AppText variant="label" color={labelColor} numberOfLines={1}>
        {label}
      </AppText>
      <TextInput
        aria-label={accessibilityLabel}
        keyboardAppearance="dark"
        disableFullscreenUI
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors[focusColor]}
        maxFontSizeMultiplier={MAX_FONT_SCALES.bodyStrong}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          typography.bodyStrong,
          styles.input,
          isFocused && { borderColor: colors[focusColor] },
          hasError && styles.invalidInput,
          style,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.background,
    color: colors.text,
    fontSize: 18,
  },
  invalidInput: { borderColor: colors.danger },
});
