import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { CLOCK_ADJUSTMENT_MS } from '@/domain/clock';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { colors } from '@/styles/colors';
import { radii } from '@/styles/layout';

interface AdjustButtonProps {
  direction: 1 | -1;
  style: StyleProp<ViewStyle>;
}

export function AdjustButton({ direction, style }: AdjustButtonProps): ReactElement {
  const submitAction = useSubmitAction();
  return (
    <Touchable
      aria-label={direction > 0 ? 'Add 10 seconds' : 'Subtract 10 seconds'}
      onPress={() => submitAction({ type: 'adjust_clock', deltaMs: direction * CLOCK_ADJUSTMENT_MS })}
      style={[styles.button, style]}
      pressedStyle={styles.pressed}
    >
      <AppText variant="numberSmall" style={styles.label}>
        {direction > 0 ? '+10' : '−10'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  pressed: { backgroundColor: colors.borderStrong },
  label: { fontSize: 22 },
});
