import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

interface OverlayLayerProps {
  onDismiss: () => void;
  children: ReactNode;
}

/** The modal behaviour of every overlay: focus and the back button. */
export function OverlayLayer({ onDismiss, children }: OverlayLayerProps): ReactElement {
  const layerRef = useRef<View>(null);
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

  return (
    <View ref={layerRef} tabIndex={-1} onAccessibilityEscape={onDismiss} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
