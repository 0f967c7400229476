import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { OverlayVisibilityContext } from './OverlayContext';

export interface OverlayHostProps {
  isVisible: boolean;
  /** True for the topmost visible overlay, the only one that a screen reader reaches. */
  isOnTop: boolean;
  children?: ReactNode;
}

/** Fills the window with one overlay. A hidden one stays laid out, so showing it costs only a paint. */
export function OverlayHost({
  isVisible,
  isOnTop,
  style,
  children,
}: OverlayHostProps & { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View
      collapsable={false}
      // A touch that was queued before the overlay closed must not reach its controls.
      onStartShouldSetResponderCapture={() => !isVisible}
      // The stylesheet in dev/public/index.html selects this id.
      testID={isVisible ? undefined : 'hidden-overlay'}
      aria-hidden={!isOnTop}
      style={[StyleSheet.absoluteFill, style, !isVisible && styles.hidden]}
    >
      <OverlayVisibilityContext value={isVisible}>{children}</OverlayVisibilityContext>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
