import type { Game, GameFormat, PeriodTime } from './types';

export const REGULATION_PERIOD_COUNT = 3;
export const CLOCK_ADJUSTMENT_MS = 10_000;
/** The main clock shows tenths at or below this value. */
export const TENTHS_THRESHOLD_MS = 59_900;

export function isOvertime(period: number): boolean {
  return period > REGULATION_PERIOD_COUNT;
}

export function hasClock({ status }: Game): boolean {
  return status === 'live' || status === 'intermission';
}

export function getPeriodLengthMs(format: GameFormat, period: number): number {
  return (isOvertime(period) ? format.otLengthSec : format.periodLengthSec) * 1000;
}

export function getIntermissionLengthMs(format: GameFormat, nextPeriod: number): number {
  return (isOvertime(nextPeriod) ? format.otIntermissionSec : format.intermissionSec) * 1000;
}

/** The upper bound of the clock in the current period or intermission. */
export function getPhaseLengthMs(game: Game): number {
  return game.status === 'intermission'
    ? getIntermissionLengthMs(game, game.currentPeriod + 1)
    : getPeriodLengthMs(game, game.currentPeriod);
}

export function getRemainingMs(game: Game, nowMs: number): number {
  if (game.clockStartedAt === null) return game.clockRemainingMs;
  const elapsedMs = Math.max(0, nowMs - game.clockStartedAt);
  return Math.max(0, game.clockRemainingMs - elapsedMs);
}

export function roundUpToSecond(durationMs: number): number {
  return Math.ceil(durationMs / 1000) * 1000;
}

/** The value that the main clock's digits show: whole seconds, or tenths under a minute. */
export function roundUpToClockDigit(remainingMs: number): number {
  return remainingMs > TENTHS_THRESHOLD_MS
    ? roundUpToSecond(remainingMs)
    : Math.ceil(remainingMs / 100) * 100;
}

/** Time until the main clock or a penalty countdown shows another digit. */
export function getMsUntilDigitChange(remainingMs: number): number {
  const stepMs = remainingMs > 60_000 ? 1000 : 100;
  return remainingMs % stepMs || stepMs;
}

/** Negative when `first` is earlier in the game than `second`. */
export function comparePeriodTimes(first: PeriodTime, second: PeriodTime): number {
  return first.period - second.period || second.clockMs - first.clockMs;
}
