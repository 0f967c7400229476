import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

/** The second tap of a double tap arrives within this interval and distance of the first. */
const GUARD_DURATION_MS = 350;
const GUARD_RADIUS = 40;

interface Position {
  left: number;
  top: number;
}

interface DoubleTapGuard {
  /** For the root view's `onStartShouldSetResponderCapture`. It never claims the touch. */
  recordTouch: (event: GestureResponderEvent) => boolean;
  guard: ReactElement | null;
}

/**
 * Whenever `layersKey` changes, briefly covers the position of the latest touch, so that the second tap
 * of a double tap cannot reach the control that has just appeared there. Taps elsewhere work at once.
 */
export function useDoubleTapGuard(layersKey: string): DoubleTapGuard {
  const latestTouch = useRef<Position | null>(null);
  const [position, setPosition] = useState<Position | null>(null);

  useLayoutEffect(() => {
    setPosition(latestTouch.current);
    const timer = setTimeout(() => setPosition(null), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [layersKey]);

  return {
    recordTouch: ({ nativeEvent: { pageX, pageY } }) => {
      latestTouch.current = { left: pageX - GUARD_RADIUS, top: pageY - GUARD_RADIUS };
      return false;
    },
    guard: position && <View collapsable={false} style={[styles.guard, position]} />,
  };
}

const styles = StyleSheet.create({
  guard: { position: 'absolute', width: 2 * GUARD_RADIUS, height: 2 * GUARD_RADIUS },
});
