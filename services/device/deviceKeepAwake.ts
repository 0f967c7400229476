import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '@/services/types';

import { logDeviceError } from './logDeviceError';

// The native modules hold tags in a set, so a repeated call has no effect.
const KEEP_AWAKE_TAG = 'stoptime-game';

export const deviceKeepAwake: KeepAwake = {
  setActive(isActive) {
    const request = isActive ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG);
    request.catch(logDeviceError);
  },
};
