import { isOvertime, REGULATION_PERIOD_COUNT, roundUpToClockDigit, TENTHS_THRESHOLD_MS } from '../clock';
import type { Game, GameResult, PeriodTime, PerTeam } from '../types';

const REGULATION_PERIOD_LABELS = ['1st', '2nd', '3rd'];

const RESULT_LABELS: Record<Exclude<GameResult, 'ot'>, string> = {
  regulation: 'Regulation',
  shootout: 'Shootout',
  tie: 'Tie',
};

/** `m:ss`, rounded up so that 0:00 means expired. */
export function formatCountdown(remainingMs: number): string {
  const totalSec = Math.ceil(remainingMs / 1000);
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}

/** The main clock: `m:ss`, or `ss.t` under a minute. */
export function formatClockTime(remainingMs: number): string {
  if (remainingMs > TENTHS_THRESHOLD_MS) return formatCountdown(remainingMs);
  return (roundUpToClockDigit(remainingMs) / 1000).toFixed(1);
}

/** For screen readers. A running time is given in minutes, so that ticks are not announced. */
export function formatSpokenTime(remainingMs: number, isRunning: boolean): string {
  return isRunning
    ? `under ${Math.ceil(remainingMs / 60_000)} min left`
    : `${formatCountdown(remainingMs)} left`;
}

/** `1st`, `2nd`, `3rd`, `OT`, `2OT`, … */
export function formatPeriod(period: number): string {
  const overtimeNumber = period - REGULATION_PERIOD_COUNT;
  return REGULATION_PERIOD_LABELS[period - 1] ?? (overtimeNumber === 1 ? 'OT' : `${overtimeNumber}OT`);
}

/** For use in a sentence: `the 2nd`, `OT`. */
export function formatPeriodName(period: number): string {
  return isOvertime(period) ? formatPeriod(period) : `the ${formatPeriod(period)}`;
}

/** The label beside the clock: the period, `INT` or `SO`. */
export function formatPhase({ status, currentPeriod }: Pick<Game, 'status' | 'currentPeriod'>): string {
  if (status === 'intermission') return 'INT';
  return status === 'shootout' ? 'SO' : formatPeriod(currentPeriod);
}

export function formatPeriodTime({ period, clockMs }: PeriodTime): string {
  return `${formatPeriod(period)} ${formatCountdown(clockMs)}`;
}

export function formatScore({ home, away }: PerTeam<number>): string {
  return `${home}–${away}`;
}

export function formatSkaters({ home, away }: PerTeam<number>): string {
  return `${home}v${away}`;
}

/** Whole minutes as `4`, anything else as `4:30`. */
export function formatPenaltyMinutes(durationSec: number): string {
  return durationSec % 60 === 0 ? String(durationSec / 60) : formatCountdown(durationSec * 1000);
}

/** `2 min`, or `1:30`. */
export function formatPenaltyLength(durationSec: number): string {
  return formatPenaltyMinutes(durationSec) + (durationSec % 60 === 0 ? ' min' : '');
}

export function formatShootingPercentage(goalCount: number, shotCount: number): string {
  if (shotCount === 0) return '—';
  // toFixed alone rounds some exact halves down.
  return `${(Math.round((goalCount * 1000) / shotCount) / 10).toFixed(1)}%`;
}

/** An unsigned amount of clock time: `7 s`, `0.4 s`, or `m:ss` from one minute. */
export function formatClockAmount(amountMs: number): string {
  const tenths = Math.max(Math.round(Math.abs(amountMs) / 100), amountMs === 0 ? 0 : 1);
  return tenths < 600 ? `${tenths / 10} s` : formatCountdown(Math.round(tenths / 10) * 1000);
}

export function formatClockDelta(deltaMs: number): string {
  if (deltaMs === 0) return '±0 s';
  return `${deltaMs > 0 ? '+' : '−'}${formatClockAmount(deltaMs)}`;
}

/** `OT`, `2OT`, `Regulation`, `Shootout` or `Tie`. */
export function formatResult({ result, currentPeriod }: Game): string {
  if (result === 'ot') return formatPeriod(currentPeriod);
  return result ? RESULT_LABELS[result] : '';
}
