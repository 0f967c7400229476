import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/layout';

interface StepButtonProps {
  label: string;
  caption?: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** Moves the time beside it by a fixed amount. */
export function StepButton({ label, caption, accessibilityLabel, onPress }: StepButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.button}
      pressedStyle={styles.pressed}
    >
      <AppText variant="numberSmall">{label}</AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.caption}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  pressed: { backgroundColor: colors.borderStrong },
  caption: { fontSize: 12 },
});
