import type { Clock } from '@/services/types';

export const deviceClock: Clock = {
  getNowMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => {
      clearTimeout(timerId);
    };
  },
};
