import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

import type { Orientation } from '@/services/types';

import { logDeviceError } from './logDeviceError';

/** Android's `sw600dp` threshold. Every iPad is above it and every iPhone below. */
const TABLET_MIN_SIDE_DP = 600;

function isTablet(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= TABLET_MIN_SIDE_DP;
}

export const deviceOrientation: Orientation = {
  setRotationAllowed(isAllowed) {
    // ALL and PORTRAIT include upside-down, which an iPhone with a notch rejects.
    const lock = isAllowed || isTablet() ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP;
    lockAsync(lock).catch(logDeviceError);
  },
};
