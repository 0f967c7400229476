import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/styles/colors';
import { radii, sizes } from '@/styles/layout';

/** The gap between keys, and between the controls that align with them. */
export const KEY_GAP = 6;
/** The width at which each of the six keys of a row is a full touch target. */
export const WIDE_PAD_MIN_WIDTH = 6 * sizes.touchTarget + 5 * KEY_GAP + 2;

const DIGIT_ROWS = {
  wide: [
    ['1', '2', '3', '4', '5'],
    ['6', '7', '8', '9', '0'],
  ],
  compact: [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
  ],
};

const KEY_NAMES: Record<string, string> = { backspace: 'Backspace', '.': 'Decimal point' };

interface NumberPadProps {
  /** Receives a digit, `.` or `backspace`. With a stable function, a key press does not re-render the pad. */
  onKey: (key: string) => void;
  hasDecimalPoint?: boolean;
  /** `wide` is 6 keys by 2. `compact` is 4 by 3, needs 194 pt and fills its column. */
  layout?: keyof typeof DIGIT_ROWS;
}

export function NumberPad({ onKey, hasDecimalPoint = false, layout = 'wide' }: NumberPadProps): ReactElement {
  const isCompact = layout === 'compact';

  function renderKey(key: string): ReactElement {
    return (
      <Touchable
        key={key}
        aria-label={KEY_NAMES[key] ?? key}
        onPress={() => onKey(key)}
        style={styles.key}
        pressedStyle={styles.pressedKey}
      >
        {key === 'backspace' ? (
          <Icon name="backspace-outline" size={24} />
        ) : (
          <AppText variant="number">{key}</AppText>
        )}
      </Touchable>
    );
  }

  return (
    <View style={[styles.row, isCompact && styles.stretched]}>
      <View style={[styles.column, { flex: isCompact ? 3.2 : 5.4 }]}>
        {DIGIT_ROWS[layout].map((digits) => (
          <View key={digits[0]} style={[styles.row, styles.stretched]}>
            {digits.map(renderKey)}
          </View>
        ))}
      </View>
      <View style={styles.column}>
        {renderKey('backspace')}
        {hasDecimalPoint && renderKey('.')}
        {isCompact && renderKey('0')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: KEY_GAP },
  stretched: { flexGrow: 1 },
  column: { flex: 1, gap: KEY_GAP },
  key: {
    flex: 1,
    minHeight: sizes.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  pressedKey: { backgroundColor: colors.borderStrong },
});
