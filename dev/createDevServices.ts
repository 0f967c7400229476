import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/device/createDeviceServices';
import type { Services } from '@/services/types';

import { throwIfEnabled } from './failures';
import type { LaunchOptions } from './launchOptions';
import { addBrowserStandIns } from './stand-ins/addBrowserStandIns';
import { DevGameStore } from './stand-ins/DevGameStore';

export function createDevServices(options: LaunchOptions): Services {
  const deviceServices = createDeviceServices();
  const services = Platform.OS === 'web' ? addBrowserStandIns(deviceServices) : deviceServices;
  const store = new DevGameStore(options);
  globalThis.stoptimeWaitForWrites = () => store.waitForWrites();

  return {
    ...services,
    store,
    orientation: {
      // Live Game allows rotation in an effect, so an error here reaches the error boundary.
      setRotationAllowed(isAllowed) {
        if (isAllowed) throwIfEnabled(options.failures, 'failRender');
        services.orientation.setRotationAllowed(isAllowed);
      },
    },
    shareSheet: {
      async shareText(text) {
        throwIfEnabled(options.failures, 'failShare');
        await services.shareSheet.shareText(text);
      },
    },
  };
}
