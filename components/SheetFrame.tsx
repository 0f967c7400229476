import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStableCallback } from '@/hooks/useStableCallback';
import { colors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/layout';

const MAX_LANDSCAPE_WIDTH = 860;
const OPEN_ANIMATION = { mass: 1, stiffness: 900, damping: 56, overshootClamping: true };
const CLOSE_ANIMATION = { duration: 140 };
const BACKDROP_PROPS = { accessible: false, 'aria-hidden': true, tabIndex: -1 } as const;

interface SheetFrameProps {
  accessibilityLabel: string;
  onClose: () => void;
  hasTextInput: boolean;
  isCloseGuarded: boolean;
  children: ReactNode;
}

/** Adapts the imperative `ActionSheet` to a component that opens on mount. */
export function SheetFrame({
  accessibilityLabel,
  onClose,
  hasTextInput,
  isCloseGuarded,
  children,
}: SheetFrameProps): ReactElement {
  const sheetRef = useRef<ActionSheetRef>(null);
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  // ActionSheet repositions only when its content's layout changes. Deriving the width from the
  // measured frame makes that happen after ActionSheet has measured the rotated frame itself.
  const [frame, setFrame] = useState({ width: windowSize.width, height: windowSize.height });
  const maxWidth = frame.width > frame.height ? MAX_LANDSCAPE_WIDTH : sizes.maxContentWidth;
  const width = Math.min(frame.width - insets.left - insets.right, maxWidth);

  useLayoutEffect(() => sheetRef.current?.show(), []);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setFrame({ width: layout.width, height: layout.height });
  }

  // ActionSheet calls this after its close animation, even if another sheet has replaced it.
  // Its drag gesture keeps the callbacks of the first render, so both must be stable.
  const handleClose = useStableCallback(() => {
    if (sheetRef.current !== null) onClose();
  });

  const handleCloseRequest = useStableCallback(() => {
    if (isCloseGuarded) onClose();
    return !isCloseGuarded;
  });

  return (
    <View collapsable={false} onLayout={handleLayout} style={styles.frame}>
      <ActionSheet
        ref={sheetRef}
        isModal={false}
        gestureEnabled
        closeOnPressBack={false}
        keyboardHandlerEnabled={hasTextInput}
        disableElevation
        overdrawEnabled={false}
        useBottomSafeAreaPadding={false}
        overlayColor={colors.backdrop}
        defaultOverlayOpacity={1}
        backdropProps={BACKDROP_PROPS}
        openAnimationConfig={OPEN_ANIMATION}
        closeAnimationConfig={CLOSE_ANIMATION}
        containerStyle={{ ...styles.container, width }}
        indicatorStyle={styles.indicator}
        onRequestClose={handleCloseRequest}
        onClose={handleClose}
      >
        <View
          role="dialog"
          aria-label={accessibilityLabel}
          style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
        >
          {children}
        </View>
      </ActionSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, zIndex: 0 },
  container: {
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
    marginTop: spacing.sm,
    marginBottom: spacing.sm,
    backgroundColor: colors.borderStrong,
  },
  content: { flexShrink: 1 },
});
