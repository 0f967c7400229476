import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayContext, type OverlayActions, type OverlayEntry } from '@/components/OverlayContext';
import { SheetHost } from '@/components/SheetHost';
import { ToastHost } from '@/components/ToastHost';
import { useDoubleTapGuard } from '@/components/useDoubleTapGuard';

/** Counts the times that `isOpen` has turned false. The count lags, to stay out of that frame. */
function useCloseCount(isOpen: boolean): number {
  const [history, setHistory] = useState({ isOpen, closeCount: 0 });
  if (history.isOpen !== isOpen) setHistory({ isOpen, closeCount: history.closeCount + Number(!isOpen) });
  return useDeferredValue(history.closeCount);
}

/**
 * Draws the sheets, the dialogs and the toast above `children`. They share one native window, so one can
 * replace or cover another without waiting for an iOS modal transition.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<ReadonlyMap<string, OverlayEntry>>(new Map());
  const [footerHeight, setFooterHeight] = useState(0);
  const { recordTouch, guard } = useDoubleTapGuard([...overlays.keys()].join());
  const sheet = [...overlays.values()].find((entry) => entry.sheetOptions);
  const upperOverlays = [...overlays].filter(([, entry]) => entry !== sheet);
  // ActionSheet keeps gesture state for as long as it is mounted, so each sheet gets a new host.
  const sheetHostKey = useCloseCount(sheet !== undefined);

  const actions = useMemo<OverlayActions>(
    () => ({
      setOverlay: (id, entry) => setOverlays((current) => new Map(current).set(id, entry)),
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
        <SheetHost key={sheetHostKey} options={sheet?.sheetOptions} isCovered={upperOverlays.length > 0}>
          {sheet?.content}
        </SheetHost>
        {upperOverlays.map(([id, { content, sheetOptions }], index) => {
          const isCovered = index < upperOverlays.length - 1;
          return sheetOptions ? (
            <SheetHost key={id} options={sheetOptions} isCovered={isCovered}>
              {content}
            </SheetHost>
          ) : (
            <View key={id} collapsable={false} aria-hidden={isCovered} style={StyleSheet.absoluteFill}>
              {content}
            </View>
          );
        })}
        {guard}
        <ToastHost edge={hasOverlay ? 'top' : 'bottom'} footerHeight={footerHeight} />
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
