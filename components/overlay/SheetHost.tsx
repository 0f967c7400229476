import { useEffect, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';

import { useStableCallback } from '@/hooks/useStableCallback';
import { colors } from '@/styles/colors';

import type { SheetOptions } from './OverlayContext';
import { OverlayHost, type OverlayHostProps } from './OverlayHost';

const SETTLE_ANIMATION = { mass: 1, stiffness: 900, damping: 56, overshootClamping: true };
const CLOSE_ANIMATION = { duration: 140 };
/** `CloseRequestType.SWIPE`, which the package does not export. */
const SWIPE_CLOSE_REQUEST = 0;
const NO_HEADER = <View />;

interface SheetHostProps extends OverlayHostProps {
  /** Absent while the host is empty. */
  options?: SheetOptions;
}

/**
 * A transparent, full-height `ActionSheet` that is shown before it has content. ActionSheet needs
 * several frames to measure and position itself; content that mounts inside it shows in the next one.
 * It supplies the drag gesture, its coordination with scrolling, and keyboard avoidance.
 */
export function SheetHost({ options, isVisible, isOnTop, children }: SheetHostProps): ReactElement {
  const sheetRef = useRef<ActionSheetRef>(null);
  useLayoutEffect(() => sheetRef.current?.show(), []);

  // ActionSheet removes its BackHandler listener in `hide` only, and that listener retains the whole sheet.
  useEffect(() => {
    const sheet = sheetRef.current;
    const isUnmounted = (): boolean => sheetRef.current === null;
    return () => {
      // Fast Refresh also runs this cleanup.
      if (isUnmounted()) sheet?.hide();
    };
  }, []);

  // ActionSheet measures its scroll areas 100 ms after this event. Its measurement of a hidden sheet
  // includes the starting offset of the opening animation.
  useEffect(() => {
    if (isVisible) sheetRef.current?.ev.publish('onoffsetchange');
  }, [isVisible]);

  // ActionSheet's drag gesture keeps the callbacks of the first render, so both must be stable.
  const handleClose = useStableCallback(() => {
    // The close animation can outlast this host.
    if (sheetRef.current !== null) options?.onClose();
  });
  const handleCloseRequest = useStableCallback((requestType: number) => {
    // OverlayLayer handles the back button.
    if (requestType !== SWIPE_CLOSE_REQUEST) return false;
    if (options?.isCloseGuarded) options.onClose();
    return !options?.isCloseGuarded;
  });

  return (
    <OverlayHost isVisible={isVisible} isOnTop={isOnTop} style={styles.host}>
      <ActionSheet
        ref={sheetRef}
        isModal={false}
        backgroundInteractionEnabled
        gestureEnabled
        closeOnPressBack={false}
        keyboardHandlerEnabled={options?.hasTextInput ?? false}
        disableElevation
        drawUnderStatusBar={false}
        overdrawEnabled={false}
        useBottomSafeAreaPadding={false}
        CustomHeaderComponent={NO_HEADER}
        openAnimationConfig={SETTLE_ANIMATION}
        closeAnimationConfig={CLOSE_ANIMATION}
        containerStyle={styles.container}
        onRequestClose={handleCloseRequest}
        onClose={handleClose}
      >
        {children}
      </ActionSheet>
    </OverlayHost>
  );
}

const styles = StyleSheet.create({
  host: { zIndex: 0, overflow: 'hidden', backgroundColor: colors.backdrop },
  // At 100% the open position is 0, which ActionSheet treats as unset when it returns from a refused drag.
  container: { height: '99.5%', backgroundColor: 'transparent' },
});
