import { getRemainingMs } from './clock';
import { deriveState } from './deriveState';
import { updateGame } from './events';
import { getPenaltyBox } from './penalty-box/getPenaltyBox';
import { endPeriod, startNextPeriod } from './periods';
import type { GameState } from './types';

/**
 * Applies every deadline up to `nowMs` (penalty expiry, period end, intermission end), each at its true
 * time. Idempotent, and returns `state` itself when no deadline has passed.
 */
export function advanceGame(state: GameState, nowMs: number): GameState {
  // Device time moved back: the clock continues from its stored time.
  if (nowMs < (state.game.clockStartedAt ?? nowMs)) return updateGame(state, { clockStartedAt: nowMs });

  let advanced = state;
  for (
    let deadlineMs = getNextDeadlineMs(advanced);
    deadlineMs <= nowMs;
    deadlineMs = getNextDeadlineMs(advanced)
  ) {
    advanced = deriveState(endPhaseAtZero(synchronizeClock(advanced, deadlineMs), deadlineMs), deadlineMs);
  }
  return advanced;
}

/** Moves the time that has elapsed since `clockStartedAt` into `clockRemainingMs`. */
export function synchronizeClock(state: GameState, nowMs: number): GameState {
  if (!state.game.clockRunning) return state;
  return updateGame(state, { clockRemainingMs: getRemainingMs(state.game, nowMs), clockStartedAt: nowMs });
}

function getNextDeadlineMs(state: GameState): number {
  const { status, clockStartedAt, clockRemainingMs } = state.game;
  if (clockStartedAt === null) return Infinity;
  const msUntilExpiry = status === 'live' ? getPenaltyBox(state).msUntilExpiry : Infinity;
  return clockStartedAt + Math.min(clockRemainingMs, msUntilExpiry);
}

function endPhaseAtZero(state: GameState, nowMs: number): GameState {
  if (state.game.clockRemainingMs > 0) return state;
  return state.game.status === 'live'
    ? endPeriod(state, nowMs, 'expired', null)
    : startNextPeriod(state, nowMs);
}
