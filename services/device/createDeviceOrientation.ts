import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

import type { AppLifecycle, Orientation } from '@/services/types';

import { logDeviceError } from './logDeviceError';

/** Android's `sw600dp` threshold. Every iPad is above it and every iPhone below. */
const TABLET_MIN_SIDE_DP = 600;

function isTablet(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= TABLET_MIN_SIDE_DP;
}

function applyOrientationLock(isRotationAllowed: boolean): void {
  // ALL and PORTRAIT include upside-down, which an iPhone with a notch rejects.
  const lock = isRotationAllowed || isTablet() ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP;
  lockAsync(lock).catch(logDeviceError);
}

export function createDeviceOrientation(lifecycle: AppLifecycle): Orientation {
  let isRotationAllowed: boolean | null = null;

  // On Android the lock belongs to the activity, and the JavaScript runtime can outlive it.
  lifecycle.addForegroundListener((isForeground) => {
    if (isForeground && isRotationAllowed !== null) applyOrientationLock(isRotationAllowed);
  });

  return {
    setRotationAllowed(isAllowed) {
      isRotationAllowed = isAllowed;
      applyOrientationLock(isAllowed);
    },
  };
}
