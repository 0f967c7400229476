import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { sizes } from '@/styles/layout';

/** How far a partial swipe leaves the row open. */
export const REVEALED_WIDTH = 96;
/** A swipe across this fraction of the list's width deletes. */
const FULL_SWIPE_RATIO = 0.5;
const ACTIVATION_DISTANCE = 12;
/** A flick counts as the distance that it would cover in this time. It can reveal, but never deletes. */
const FLICK_PROJECTION_SEC = 0.1;
const SETTLE_TIMING = { duration: 180 };

interface SwipeOptions {
  testId: string;
  isRevealed: boolean;
  onRevealedChange: (isRevealed: boolean) => void;
  onDelete: () => void;
}

interface Swipe {
  gesture: PanGesture;
  /** Zero or negative. */
  offsetX: SharedValue<number>;
  /** True from the start of a swipe until the next touch, so that its release does not count as a tap. */
  hasSwiped: SharedValue<boolean>;
}

export function useSwipeToDelete({ testId, isRevealed, onRevealedChange, onDelete }: SwipeOptions): Swipe {
  const { width } = useWindowDimensions();
  const fullSwipeDistance = Math.min(width, sizes.maxContentWidth) * FULL_SWIPE_RATIO;
  const offsetX = useSharedValue(0);
  const startOffsetX = useSharedValue(0);
  const hasSwiped = useSharedValue(false);

  useEffect(() => {
    if (!isRevealed) offsetX.set(withTiming(0, SETTLE_TIMING));
  }, [isRevealed, offsetX]);

  const gesture = Gesture.Pan()
    .withTestId(testId)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(() => {
      hasSwiped.set(false);
    })
    .onStart(() => {
      hasSwiped.set(true);
      startOffsetX.set(offsetX.get());
    })
    .onUpdate(({ translationX }) => {
      offsetX.set(Math.min(0, startOffsetX.get() + translationX));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = -(startOffsetX.get() + translationX);
      const shouldDelete = isCompleted && distance >= fullSwipeDistance;
      const shouldReveal = !shouldDelete && distance - velocityX * FLICK_PROJECTION_SEC > REVEALED_WIDTH / 2;
      // A deleted row also closes, because it stays in the list when the write fails.
      offsetX.set(withTiming(shouldReveal ? -REVEALED_WIDTH : 0, SETTLE_TIMING));
      if (shouldDelete) scheduleOnRN(onDelete);
      else scheduleOnRN(onRevealedChange, shouldReveal);
    });

  return { gesture, offsetX, hasSwiped };
}
