import { useLayoutEffect, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

/** The second tap of a double tap arrives within this interval and distance of the first. */
const GUARD_DURATION_MS = 350;
const GUARD_RADIUS = 40;

export interface TouchPosition {
  pageX: number;
  pageY: number;
}

interface DoubleTapGuardProps {
  layersKey: string;
  latestTouchRef: RefObject<TouchPosition | null>;
}

/**
 * Whenever `layersKey` changes, briefly covers the position of the latest touch, so that the second tap
 * of a double tap cannot reach the control that has just appeared there. Taps elsewhere work at once.
 */
export function DoubleTapGuard({ layersKey, latestTouchRef }: DoubleTapGuardProps): ReactElement | null {
  const [position, setPosition] = useState<TouchPosition | null>(null);

  useLayoutEffect(() => {
    setPosition(latestTouchRef.current);
    const timer = setTimeout(() => setPosition(null), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [layersKey, latestTouchRef]);

  if (!position) return null;
  const offsets = { left: position.pageX - GUARD_RADIUS, top: position.pageY - GUARD_RADIUS };
  return <View collapsable={false} style={[styles.guard, offsets]} />;
}

const styles = StyleSheet.create({
  guard: { position: 'absolute', width: 2 * GUARD_RADIUS, height: 2 * GUARD_RADIUS },
});
