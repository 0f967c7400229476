import { startTransition, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastHost } from '@/components/ToastHost';

import { OverlayContext, type OverlayActions } from './OverlayContext';
import { EMPTY_STACK, removeLayer, setLayer, type OverlayStack } from './overlayStack';
import { SheetHost } from './SheetHost';
import { useDoubleTapGuard } from './useDoubleTapGuard';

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
  const { recordTouch, guard } = useDoubleTapGuard(visibleIds.join());

  const [actions] = useState<OverlayActions>({
    setOverlay: (entry) => setStack((current) => setLayer(current, entry)),
    removeOverlay: (id) => setStack((current) => removeLayer(current, id)),
    setFooterHeight,
  });

  const layers = stack.layers.map(({ id, hostKey, content, sheetOptions, isVisible }) =>
    sheetOptions ? (
      <SheetHost key={hostKey} options={sheetOptions} isVisible={isVisible} isOnTop={id === topId}>
        {content}
      </SheetHost>
    ) : (
      <View
        key={id}
        collapsable={false}
        aria-hidden={id !== topId}
        style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
      >
        {content}
      </View>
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
        {guard}
        <ToastHost edge={hasOverlay ? 'top' : 'bottom'} footerHeight={footerHeight} />
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
