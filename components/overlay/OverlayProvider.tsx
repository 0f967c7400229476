import { startTransition, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { ToastHost } from '@/components/ToastHost';

import { DoubleTapGuard, type TouchPosition } from './DoubleTapGuard';
import { OverlayContext, type OverlayActions } from './OverlayContext';
import { OverlayHost } from './OverlayHost';
import { EMPTY_STACK, removeLayer, setLayer, type OverlayStack } from './overlayStack';
import { SheetHost } from './SheetHost';

/**
 * ActionSheet keeps gesture state for as long as it is mounted, so each sheet takes a spare host of its own.
 * The next spare mounts in the background, once no sheet is about to be shown or removed.
 */
function useHasSpareHost({ layers, spareHostKey }: OverlayStack): boolean {
  const [mountedKey, setMountedKey] = useState(spareHostKey);
  const isSettled = layers.every((layer) => layer.isVisible);

  useEffect(() => {
    if (isSettled) startTransition(() => setMountedKey(spareHostKey));
  }, [isSettled, spareHostKey]);

  return mountedKey === spareHostKey;
}

/**
 * Draws the sheets, the dialogs and the toast above `children`. They share one native window, so one can
 * replace or cover another without waiting for an iOS modal transition.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [stack, setStack] = useState(EMPTY_STACK);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasSpareHost = useHasSpareHost(stack);
  const visibleIds = stack.layers.filter((layer) => layer.isVisible).map((layer) => layer.id);
  const hasOverlay = visibleIds.length > 0;
  const topId = visibleIds.at(-1);
  const latestTouchRef = useRef<TouchPosition>(null);

  const [actions] = useState<OverlayActions>({
    setOverlay: (entry) => setStack((current) => setLayer(current, entry)),
    removeOverlay: (id) => setStack((current) => removeLayer(current, id)),
    setFooterHeight,
  });

  function recordTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    latestTouchRef.current = { pageX, pageY };
    // The root never claims the touch.
    return false;
  }

  const layers = stack.layers.map(({ id, hostKey, content, sheetOptions, isVisible }) =>
    sheetOptions ? (
      <SheetHost key={hostKey} options={sheetOptions} isVisible={isVisible} isOnTop={id === topId}>
        {content}
      </SheetHost>
    ) : (
      <OverlayHost key={id} isVisible={isVisible} isOnTop={id === topId}>
        {content}
      </OverlayHost>
    ),
  );
  const spareHost = <SheetHost key={stack.spareHostKey} isVisible={false} isOnTop={false} />;

  return (
    <OverlayContext value={actions}>
      <View onStartShouldSetResponderCapture={recordTouch} style={styles.root}>
        <View collapsable={false} aria-hidden={hasOverlay} style={styles.root}>
          {children}
        </View>
        {hasSpareHost ? [...layers, spareHost] : layers}
        <DoubleTapGuard layersKey={visibleIds.join()} latestTouchRef={latestTouchRef} />
        <ToastHost edge={hasOverlay ? 'top' : 'bottom'} footerHeight={footerHeight} />
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
