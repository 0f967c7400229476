import { SqliteGameStore } from '@/database/SqliteGameStore';
import type { Services } from '@/services/types';

import { createDeviceHorn } from './createDeviceHorn';
import { createDeviceKeepAwake } from './createDeviceKeepAwake';
import { createDeviceOrientation } from './createDeviceOrientation';
import { deviceClock } from './deviceClock';
import { deviceHaptics } from './deviceHaptics';
import { deviceIds } from './deviceIds';
import { deviceLifecycle } from './deviceLifecycle';
import { deviceShareSheet } from './deviceShareSheet';
import { openDeviceDatabase } from './openDeviceDatabase';

export function createDeviceServices(): Services {
  return {
    store: new SqliteGameStore(openDeviceDatabase),
    clock: deviceClock,
    ids: deviceIds,
    horn: createDeviceHorn(),
    haptics: deviceHaptics,
    shareSheet: deviceShareSheet,
    keepAwake: createDeviceKeepAwake(deviceLifecycle),
    orientation: createDeviceOrientation(deviceLifecycle),
    lifecycle: deviceLifecycle,
  };
}
