import { useEffect, useEffectEvent, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

interface OverlayLayerProps {
  onDismiss: () => void;
  children: ReactNode;
}

/** The modal behaviour of every overlay: the keyboard closes, and the back button dismisses it. */
export function OverlayLayer({ onDismiss, children }: OverlayLayerProps): ReactElement {
  const dismissOverlay = useEffectEvent(onDismiss);

  useLayoutEffect(() => {
    Keyboard.dismiss();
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
    <View collapsable={false} onAccessibilityEscape={onDismiss} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
