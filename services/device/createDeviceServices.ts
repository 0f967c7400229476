import { SqliteGameStore } from '@/database/SqliteGameStore';
import type { Services } from '@/services/types';

import { createDeviceHorn } from './createDeviceHorn';
import { deviceClock } from './deviceClock';
import { deviceHaptics } from './deviceHaptics';
import { deviceIds } from './deviceIds';
import { deviceKeepAwake } from './deviceKeepAwake';
import { deviceLifecycle } from './deviceLifecycle';
import { deviceOrientation } from './deviceOrientation';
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
    keepAwake: deviceKeepAwake,
    orientation: deviceOrientation,
    lifecycle: deviceLifecycle,
  };
}
