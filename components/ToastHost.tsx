import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useCurrentToast, useToastActions } from '@/contexts/ToastContext';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { colors } from '@/styles/colors';
import { radii, shadows, sizes, spacing } from '@/styles/layout';
import { MAX_FONT_SCALES } from '@/styles/typography';

const FADE_IN = FadeIn.duration(140);

interface ToastHostProps {
  /** `top` keeps the toast clear of the buttons of an open sheet. */
  edge: 'top' | 'bottom';
  footerHeight: number;
}

export function ToastHost({ edge, footerHeight }: ToastHostProps): ReactElement | null {
  const toast = useCurrentToast();
  const { hideToast } = useToastActions();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();

  useEffect(() => {
    if (toast === null) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.durationMs === null) return undefined;
    const timer = setTimeout(() => hideToast(toast.id), toast.durationMs);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (toast === null) return null;

  const { id, action } = toast;
  const isError = toast.tone === 'error';
  const position =
    edge === 'top'
      ? { top: Math.max(insets.top, spacing.sm) }
      : { bottom: Math.max(insets.bottom, spacing.md) + footerHeight };

  function handleAction(): void {
    action?.onPress();
    hideToast(id);
  }

  return (
    <View style={[styles.host, position]}>
      <Animated.View
        key={id}
        role="alert"
        entering={FADE_IN}
        style={[styles.toast, isError && styles.errorToast, isLandscape && styles.landscapeToast]}
      >
        {isError && <Icon name="alert-circle" color="dangerText" />}
        <AppText maxFontSizeMultiplier={MAX_FONT_SCALES.button} style={styles.message}>
          {toast.message}
        </AppText>
        {action && (
          <Touchable aria-label={action.label} onPress={handleAction} style={styles.button}>
            <AppText variant="bodyStrong" color="stopped" maxFontSizeMultiplier={MAX_FONT_SCALES.button}>
              {action.label}
            </AppText>
          </Touchable>
        )}
        {toast.durationMs === null && (
          <Touchable aria-label="Dismiss" onPress={() => hideToast(id)} style={styles.button}>
            <Icon name="close" />
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.screenEdge,
    right: spacing.screenEdge,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.maxContentWidth - 2 * spacing.screenEdge,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  errorToast: { borderColor: colors.danger, backgroundColor: colors.dangerSurface },
  // A long message widens the toast, because a taller one would reach the team buttons.
  landscapeToast: { width: 'auto', minWidth: 340 },
  message: {
    flexShrink: 1,
    marginRight: 'auto',
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
