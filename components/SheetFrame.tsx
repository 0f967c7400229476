import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DismissArea } from '@/components/DismissArea';
import { useOpeningProgress } from '@/components/overlay/useOpeningProgress';
import { useCurrentToast } from '@/contexts/ToastContext';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { colors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/layout';

const MAX_LANDSCAPE_WIDTH = 860;
/** Keeps the clock button of a full-height sheet out from under a toast, which is as wide as a portrait screen. */
const TOAST_CLEARANCE = 56;
const OPEN_DISTANCE = 32;

interface SheetFrameProps {
  accessibilityLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** The visible surface of a sheet, at the bottom of `SheetHost`. A tap above it closes the sheet. */
export function SheetFrame({ accessibilityLabel, onClose, children }: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const paddingTop = useCurrentToast() && !isLandscape ? TOAST_CLEARANCE : 0;
  const maxWidth = isLandscape ? MAX_LANDSCAPE_WIDTH : sizes.maxContentWidth;
  const progress = useOpeningProgress();
  const openStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: OPEN_DISTANCE * (1 - progress.get()) }],
  }));

  return (
    <View style={[styles.frame, { paddingTop, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <DismissArea onPress={onClose} />
      <Animated.View
        role="dialog"
        aria-label={accessibilityLabel}
        style={[styles.surface, { maxWidth, paddingBottom: Math.max(insets.bottom, spacing.md) }, openStyle]}
      >
        <View style={styles.indicator} />
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  surface: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  indicator: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
});
