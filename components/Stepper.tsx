import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { colors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/layout';
import { MAX_FONT_SCALES, typography } from '@/styles/typography';

interface StepperProps {
  /** Names the input, and the buttons as "Decrease <label>" and "Increase <label>". */
  accessibilityLabel: string;
  value: number;
  /** `min` and `max` limit the buttons only. */
  min: number;
  max: number;
  step?: number;
  unit?: string;
  /** Receives typed values unclamped, and NaN for text that is not a number. */
  onChange: (value: number) => void;
  onBlur?: () => void;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

function parseNumber(text: string): number {
  return /^\d+([.,]\d*)?$/.test(text.trim()) ? Number(text.replace(',', '.')) : NaN;
}

export function Stepper({
  accessibilityLabel,
  value,
  min,
  max,
  step = 1,
  unit,
  onChange,
  onBlur,
  hasError = false,
  ref,
}: StepperProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);
  const [previousValue, setPreviousValue] = useState(value);
  const displayedValue = typedText === null ? value : parseNumber(typedText);

  // The typed text stays until the caller sets a `value` that differs from it.
  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    if (!Object.is(value, displayedValue)) setTypedText(null);
  }

  function handleChangeText(text: string): void {
    setTypedText(text);
    onChange(parseNumber(text));
  }

  function stepValue(direction: 1 | -1): void {
    const nextValue = (Math.round(displayedValue / step) + direction) * step;
    setTypedText(null);
    onChange(Number.isNaN(nextValue) ? min : Math.min(max, Math.max(min, nextValue)));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        accessibilityLabel={`Decrease ${accessibilityLabel}`}
        disabled={displayedValue <= min}
        onPress={() => stepValue(-1)}
        style={styles.button}
      />
      <View style={[styles.field, hasError && styles.invalidField]}>
        <TextInput
          ref={ref}
          aria-label={accessibilityLabel}
          value={typedText ?? (Number.isNaN(value) ? '' : String(value))}
          onChangeText={handleChangeText}
          onBlur={onBlur}
          inputMode={Number.isInteger(step) ? 'numeric' : 'decimal'}
          returnKeyType="done"
          keyboardAppearance="dark"
          selectTextOnFocus
          selectionColor={colors.link}
          maxFontSizeMultiplier={MAX_FONT_SCALES.number}
          style={[typography.number, styles.input, unit !== undefined && styles.inputWithUnit]}
        />
        {unit !== undefined && (
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1} style={styles.unit}>
            {unit}
          </AppText>
        )}
      </View>
      <IconButton
        icon="add"
        accessibilityLabel={`Increase ${accessibilityLabel}`}
        disabled={displayedValue >= max}
        onPress={() => stepValue(1)}
        style={styles.button}
      />
    </View>
  );
}

const UNIT_WIDTH = 28;

const styles = StyleSheet.create({
  stepper: { width: sizes.rowControlWidth, flexDirection: 'row', gap: 2 },
  button: { borderRadius: radii.control, borderWidth: 0, backgroundColor: colors.surfaceRaised },
  field: { flex: 1, borderRadius: radii.small, borderWidth: 1, borderColor: 'transparent' },
  invalidField: { borderColor: colors.danger },
  input: { flex: 1, width: '100%', padding: 0, color: colors.text, textAlign: 'center' },
  inputWithUnit: { paddingRight: UNIT_WIDTH + spacing.xs, textAlign: 'right' },
  unit: { position: 'absolute', right: 0, bottom: 8, width: UNIT_WIDTH, pointerEvents: 'none' },
});
