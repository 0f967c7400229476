import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayContext, type OverlayActions } from '@/components/OverlayContext';
import { ToastHost } from '@/components/ToastHost';
import { useDoubleTapGuard } from '@/components/useDoubleTapGuard';

/**
 * Draws sheets, dialogs and the toast above `children`. They share one native window, so one can
 * replace or cover another without waiting for an iOS modal transition.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const [footerHeight, setFooterHeight] = useState(0);
  const { recordTouch, guard } = useDoubleTapGuard([...overlays.keys()].join());

  const actions = useMemo<OverlayActions>(
    () => ({
      setOverlay: (id, content) => setOverlays((current) => new Map(current).set(id, content)),
      removeOverlay: (id) =>
        setOverlays((current) => new Map([...current].filter(([otherId]) => otherId !== id))),
      setFooterHeight,
    }),
    [],
  );
  const hasOverlay = overlays.size > 0;

  return (
    <OverlayContext value={actions}>
      <View onStartShouldSetResponderCapture={recordTouch} style={styles.root}>
        <View collapsable={false} aria-hidden={hasOverlay} style={styles.root}>
          {children}
        </View>
        {[...overlays].map(([id, content], index) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={index < overlays.size - 1}
            style={StyleSheet.absoluteFill}
          >
            {content}
          </View>
        ))}
        {guard}
        <ToastHost edge={hasOverlay ? 'top' : 'bottom'} footerHeight={footerHeight} />
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
