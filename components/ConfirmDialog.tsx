import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button, type ButtonTone } from '@/components/Button';
import { DismissArea } from '@/components/DismissArea';
import { Overlay } from '@/components/overlay/Overlay';
import { useOpeningProgress } from '@/components/overlay/useOpeningProgress';
import { markLeftToRight } from '@/domain/text/bidi';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { colors } from '@/styles/colors';
import { radii, shadows, spacing } from '@/styles/layout';

const INITIAL_SCALE = 0.96;

interface DialogAction {
  label: string;
  tone?: ButtonTone;
  onPress: () => void;
}

interface ConfirmDialogProps {
  title: string;
  message?: string;
  /** The consequences of confirming, one per line. */
  details?: readonly string[];
  /** In order of importance. The dialog adds the cancel button itself. */
  actions: readonly DialogAction[];
  /** Called by the cancel button, the backdrop and the back button. */
  onCancel: () => void;
  cancelLabel?: string;
  /** Shown beside the title. */
  accessory?: ReactNode;
}

/** A dialog that is open while mounted, unless an `OverlayOutlet` above it hides it. */
export function ConfirmDialog({
  title,
  message,
  details = [],
  actions,
  onCancel,
  cancelLabel = 'Cancel',
  accessory,
}: ConfirmDialogProps): ReactElement {
  const isLandscape = useIsLandscape();
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom, spacing.md);
  const progress = useOpeningProgress();
  const openStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 1], [INITIAL_SCALE, 1]) }],
  }));
  const cancelAction: DialogAction = { label: cancelLabel, tone: 'secondary', onPress: onCancel };

  return (
    <Overlay onDismiss={onCancel}>
      <View style={[styles.backdrop, { paddingVertical }]}>
        <DismissArea onPress={onCancel} />
        <Animated.View
          role="alertdialog"
          aria-label={title}
          style={[styles.dialog, isLandscape && styles.landscapeDialog, openStyle]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.flexible}>
              {title}
            </AppText>
            {accessory}
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            indicatorStyle="white"
            style={styles.body}
            contentContainerStyle={styles.bodyContent}
          >
            {message !== undefined && (
              <AppText color="textSecondary" style={styles.message}>
                {markLeftToRight(message)}
              </AppText>
            )}
            {details.map((detail, index) => (
              <View key={index} style={styles.detail}>
                <AppText>{markLeftToRight(detail)}</AppText>
              </View>
            ))}
          </ScrollView>
          <View style={[styles.actions, isLandscape && styles.landscapeActions]}>
            {[...actions, cancelAction].map((action) => (
              <Button key={action.label} {...action} size="compact" style={isLandscape && styles.flexible} />
            ))}
          </View>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    gap: spacing.sm,
    padding: 20,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  landscapeDialog: { maxWidth: 520 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
  body: { flexGrow: 0 },
  bodyContent: { gap: spacing.sm },
  message: { lineHeight: 22 },
  detail: { paddingLeft: spacing.md, borderLeftWidth: 2, borderLeftColor: colors.stopped },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
  landscapeActions: { flexDirection: 'row-reverse' },
});
