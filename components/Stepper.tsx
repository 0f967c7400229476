import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import type { NumberRange } from '@/domain/setup/settings';
import { colors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/layout';
import { MAX_FONT_SCALES, typography } from '@/styles/typography';

const MAX_TEXT_LENGTH = 5;

export interface StepperNotation {
  formatValue: (value: number) => string;
  /** Returns NaN for text that is not a value. */
  parseText: (text: string) => number;
  unit?: string;
}

interface StepperProps {
  /** Names the input, and the buttons as "Decrease <label>" and "Increase <label>". */
  accessibilityLabel: string;
  value: number;
  /** Limits the buttons only. A typed value reaches `onChange` unclamped. */
  range: NumberRange;
  notation: StepperNotation;
  /** `valueBeforeEdit` is the value before the button press, or before the first of the keystrokes. */
  onChange: (value: number, valueBeforeEdit: number) => void;
  hasError: boolean;
}

export function Stepper({
  accessibilityLabel,
  value,
  range: { min, max, step },
  notation: { formatValue, parseText, unit },
  onChange,
  hasError,
}: StepperProps): ReactElement {
  const [edit, setEdit] = useState<{ text: string; valueBeforeEdit: number } | null>(null);
  const [previousValue, setPreviousValue] = useState(value);
  const [isFocused, setIsFocused] = useState(false);

  // The typed text stays until the caller sets a `value` that differs from it.
  if (!Object.is(value, previousValue)) {
    setPreviousValue(value);
    if (edit && !Object.is(value, parseText(edit.text))) setEdit(null);
  }

  function handleChangeText(text: string): void {
    const valueBeforeEdit = edit?.valueBeforeEdit ?? value;
    setEdit({ text, valueBeforeEdit });
    onChange(parseText(text), valueBeforeEdit);
  }

  function handleBlur(): void {
    setIsFocused(false);
    if (!hasError) setEdit(null);
  }

  function stepValue(direction: 1 | -1): void {
    const stepCount = direction > 0 ? Math.floor(value / step) + 1 : Math.ceil(value / step) - 1;
    setEdit(null);
    onChange(Number.isNaN(value) ? min : Math.min(max, Math.max(min, stepCount * step)), value);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        accessibilityLabel={`Decrease ${accessibilityLabel}`}
        disabled={value <= min}
        onPress={() => stepValue(-1)}
        style={styles.button}
      />
      <View style={[styles.field, isFocused && styles.focusedField, hasError && styles.invalidField]}>
        <TextInput
          aria-label={accessibilityLabel}
          value={edit?.text ?? (Number.isNaN(value) ? '' : formatValue(value))}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          maxLength={MAX_TEXT_LENGTH}
          inputMode="numeric"
          returnKeyType="done"
          keyboardAppearance="dark"
          disableFullscreenUI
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
        disabled={value >= max}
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
  focusedField: { borderColor: colors.link },
  invalidField: { borderColor: colors.danger },
  input: {
    flex: 1,
    width: '100%',
    // Overlaps the field's border, which keeps the touch target at full height.
    marginVertical: -1,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    textAlign: 'center',
  },
  inputWithUnit: { paddingRight: UNIT_WIDTH + spacing.xs, textAlign: 'right' },
  unit: { position: 'absolute', right: 0, bottom: 8, width: UNIT_WIDTH, pointerEvents: 'none' },
});
