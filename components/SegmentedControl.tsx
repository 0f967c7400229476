import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/styles/colors';
import { radii, sizes } from '@/styles/layout';
import { MAX_FONT_SCALES } from '@/styles/typography';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  disabled?: boolean;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly SegmentOption<Value>[];
  /** null selects no segment. */
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALES.chip}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    minWidth: sizes.rowControlWidth,
    maxWidth: '100%',
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.control - 3,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedSegment: { backgroundColor: colors.primary, borderColor: colors.borderStrong },
});
