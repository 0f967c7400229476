import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { AppLifecycle, KeepAwake } from '@/services/types';

import { logDeviceError } from './logDeviceError';

// The native modules hold tags in a set, so a repeated call has no effect.
const KEEP_AWAKE_TAG = 'stoptime-game';

export function createDeviceKeepAwake(lifecycle: AppLifecycle): KeepAwake {
  let shouldKeepAwake = false;

  async function reactivateTag(): Promise<void> {
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
    if (shouldKeepAwake) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  }

  // A recreated Android activity has a new window, and expo-keep-awake sets the window's flag only
  // when its tag set is empty.
  lifecycle.addForegroundListener((isForeground) => {
    if (isForeground && shouldKeepAwake) reactivateTag().catch(logDeviceError);
  });

  return {
    setActive(isActive) {
      shouldKeepAwake = isActive;
      const request = isActive ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG);
      request.catch(logDeviceError);
    },
  };
}
