import { use, useEffect, useEffectEvent, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { OverlayVisibilityContext } from './OverlayContext';

interface OverlayLayerProps {
  onDismiss: () => void;
  children: ReactNode;
}

/** The modal behaviour of every overlay: the keyboard closes, and the back button dismisses it. */
export function OverlayLayer({ onDismiss, children }: OverlayLayerProps): ReactElement {
  const isVisible = use(OverlayVisibilityContext);
  const dismissOverlay = useEffectEvent(onDismiss);

  useLayoutEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  // BackHandler calls the newest listener first, which is that of the topmost overlay.
  useEffect(() => {
    if (!isVisible) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissOverlay();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible]);

  return (
    <View collapsable={false} onAccessibilityEscape={onDismiss} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
