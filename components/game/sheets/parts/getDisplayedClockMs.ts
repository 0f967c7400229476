import { getRemainingMs, roundUpToClockDigit } from '@/domain/clock';
import type { GameSnapshot } from '@/services/GameController';

export function getDisplayedClockMs({ state, nowMs }: GameSnapshot): number {
  return roundUpToClockDigit(getRemainingMs(state.game, nowMs));
}
