import { getRemainingMs, roundUpToSecond, TENTHS_THRESHOLD_MS } from '@/domain/clock';
import type { GameSnapshot } from '@/services/GameController';

/** The time that the main clock's digits show: whole seconds, or tenths under a minute. */
export function getDisplayedClockMs({ state, nowMs }: GameSnapshot): number {
  const remainingMs = getRemainingMs(state.game, nowMs);
  return remainingMs > TENTHS_THRESHOLD_MS
    ? roundUpToSecond(remainingMs)
    : Math.ceil(remainingMs / 100) * 100;
}
