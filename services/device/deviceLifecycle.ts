import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services/types';

export const deviceLifecycle: AppLifecycle = {
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (appState) => {
      // iOS reports 'inactive' under Control Center, where timers and the horn still run.
      if (appState !== 'inactive') listener(appState === 'active');
    });
    return () => {
      subscription.remove();
    };
  },
};
