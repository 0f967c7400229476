import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { HapticCue, Haptics } from '@/services/types';

import { logDeviceError } from './logDeviceError';

const FEEDBACK_BY_CUE: Record<HapticCue, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  goal: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  // Error is the longest of the system's patterns.
  phase_end: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  playCue(cue) {
    FEEDBACK_BY_CUE[cue]().catch(logDeviceError);
  },
};
