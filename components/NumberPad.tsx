import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/styles/colors';
import { radii, sizes } from '@/styles/layout';

const DIGIT_ROWS = {
  wide: [
    [1, 2, 3, 4, 5],
    [6, 7, 8, 9, 0],
  ],
  compact: [
    [1, 2, 3],
    [4, 5, 6],
    [7, 8, 9],
  ],
};

interface NumberPadProps {
  onDigit: (digit: number) => void;
  onBackspace: () => void;
  /** Adds the "." key. */
  onDecimalPoint?: () => void;
  /** `wide` is 6 keys by 2 and needs 294 pt. `compact` is 4 keys by 3 and needs 194 pt. */
  layout?: keyof typeof DIGIT_ROWS;
  style?: StyleProp<ViewStyle>;
}

interface PadKeyProps {
  label: string;
  onPress: () => void;
  children?: ReactElement;
}

function PadKey({ label, onPress, children }: PadKeyProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.key} pressedStyle={styles.pressedKey}>
      {children ?? <AppText variant="number">{label}</AppText>}
    </Touchable>
  );
}

export function NumberPad({
  onDigit,
  onBackspace,
  onDecimalPoint,
  layout = 'wide',
  style,
}: NumberPadProps): ReactElement {
  const isCompact = layout === 'compact';
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.column, { flex: isCompact ? 3.2 : 5.4 }]}>
        {DIGIT_ROWS[layout].map((digits) => (
          <View key={digits[0]} style={styles.row}>
            {digits.map((digit) => (
              <PadKey key={digit} label={String(digit)} onPress={() => onDigit(digit)} />
            ))}
          </View>
        ))}
      </View>
      <View style={styles.column}>
        <PadKey label="Backspace" onPress={onBackspace}>
          <Icon name="backspace-outline" size={24} />
        </PadKey>
        {onDecimalPoint && (
          <PadKey label="Decimal point" onPress={onDecimalPoint}>
            <AppText variant="number">.</AppText>
          </PadKey>
        )}
        {isCompact && <PadKey label="0" onPress={() => onDigit(0)} />}
      </View>
    </View>
  );
}

const KEY_GAP = 6;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: KEY_GAP },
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
