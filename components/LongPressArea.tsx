import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const LONG_PRESS_DURATION_MS = 500;
const MAX_FINGER_TRAVEL = 16;

interface LongPressAreaProps {
  onLongPress: () => void;
}

/**
 * Covers its parent and detects a long press. It is a separate view because a disabled
 * `Pressable` receives no gestures, whereas its children do.
 */
export function LongPressArea({ onLongPress }: LongPressAreaProps): ReactElement {
  const gesture = Gesture.LongPress()
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(MAX_FINGER_TRAVEL)
    .runOnJS(true)
    .onStart(onLongPress);

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
