import { use, useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { OverlayVisibilityContext } from './OverlayContext';

const OPENING_ANIMATION = { duration: 140, easing: Easing.out(Easing.cubic) };

/** Runs from 0 to 1 when the enclosing overlay is shown, which can be later than its mount. */
export function useOpeningProgress(): SharedValue<number> {
  const isVisible = use(OverlayVisibilityContext);
  const progress = useSharedValue(0);

  useEffect(() => {
    if (isVisible) progress.set(withTiming(1, OPENING_ANIMATION));
  }, [isVisible, progress]);

  return progress;
}
