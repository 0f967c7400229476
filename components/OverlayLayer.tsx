import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

/** The second tap of a double tap arrives within this interval. */
export const TOUCH_BLOCK_DURATION_MS = 300;

interface OverlayLayerProps {
  onDismiss: () => void;
  children: ReactNode;
}

/** The modal behaviour of every overlay: focus, the back button and the double-tap guard. */
export function OverlayLayer({ onDismiss, children }: OverlayLayerProps): ReactElement {
  const layerRef = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isTouchBlocked, setIsTouchBlocked] = useState(true);
  const dismissOverlay = useEffectEvent(onDismiss);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    layerRef.current?.focus();
  }, []);

  // BackHandler calls the newest listener first, which is that of the topmost overlay.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissOverlay();
      return true;
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isLaidOut) return undefined;
    const timer = setTimeout(() => setIsTouchBlocked(false), TOUCH_BLOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isLaidOut]);

  return (
    <View
      ref={layerRef}
      tabIndex={-1}
      onAccessibilityEscape={onDismiss}
      onLayout={() => setIsLaidOut(true)}
      style={styles.layer}
    >
      {children}
      {isTouchBlocked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
