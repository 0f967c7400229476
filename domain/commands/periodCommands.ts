import { getPeriodLengthMs } from '../clock';
import { CommandRejection } from '../CommandRejection';
import { listEvents, updateEvent, updateGame } from '../events';
import { getPeriodEnd, isPeriodPlayed } from '../gameTime';
import {
  endPeriod,
  findOvertimeGoalId,
  finishGame,
  getNextPhase,
  removeGameEnd,
  reopenPeriod,
  startNextPeriod,
} from '../periods';
import { getShootout } from '../shootout';
import { formatClockTime, formatPeriod } from '../text/format';
import type { GameState } from '../types';
import type { CommandContext, CommandOf } from './types';

export interface ReopenablePeriod {
  period: number;
  /** null when the clock ran out, so the command must say how much time to put back. */
  restoreClockMs: number | null;
}

/** What `reopen_game` does to a final game. */
export type ReopenPlan =
  | { kind: 'undo_winning_goal' | 'undo_shootout_attempt'; targetId: string }
  | { kind: 'resume_phase'; status: 'intermission' | 'shootout' }
  | ({ kind: 'reopen_period' } & ReopenablePeriod);

function describeReopenablePeriod(state: GameState, period: number): ReopenablePeriod {
  return { period, restoreClockMs: getPeriodEnd(state, period).clockBeforeMs };
}

/** The period that "Back to 1st" reopens, or null once play has continued after it. */
export function findReopenablePeriod(state: GameState): ReopenablePeriod | null {
  const { status, currentPeriod } = state.game;
  if (status === 'intermission' || (status === 'shootout' && !getShootout(state).lastAttempt)) {
    return describeReopenablePeriod(state, currentPeriod);
  }
  if (status === 'live' && currentPeriod > 1 && !isPeriodPlayed(state, currentPeriod)) {
    return describeReopenablePeriod(state, currentPeriod - 1);
  }
  return null;
}

export function getReopenPlan(state: GameState): ReopenPlan {
  const overtimeGoalId = findOvertimeGoalId(state);
  if (overtimeGoalId) return { kind: 'undo_winning_goal', targetId: overtimeGoalId };

  const { winner, lastAttempt } = getShootout(state);
  if (winner && lastAttempt) return { kind: 'undo_shootout_attempt', targetId: lastAttempt.id };

  const status = listEvents(state, 'game_end')[0]?.gameStatus;
  // After End game, a correction can have decided the game, which leaves no phase to resume.
  const isUndecided = state.game.endedEarly && getNextPhase(state) !== 'final';
  if (isUndecided && (status === 'intermission' || status === 'shootout')) {
    return { kind: 'resume_phase', status };
  }
  return { kind: 'reopen_period', ...describeReopenablePeriod(state, state.game.currentPeriod) };
}

export function endPeriodEarly(state: GameState, { nowMs, period }: CommandOf<'end_period'>): GameState {
  const { status, currentPeriod, clockRemainingMs } = state.game;
  if (status !== 'live' || currentPeriod !== period) {
    throw new CommandRejection(`The ${formatPeriod(period)} period has already ended.`);
  }
  return endPeriod(state, nowMs, 'manual', clockRemainingMs);
}

export function skipIntermission(state: GameState, { nowMs }: CommandContext): GameState {
  return state.game.status === 'intermission' ? startNextPeriod(state, nowMs) : state;
}

export function endGame(state: GameState, { nowMs }: CommandContext): GameState {
  const { status, clockRemainingMs } = state.game;
  if (status === 'final') return state;
  const ended =
    status === 'live' ? endPeriod(state, nowMs, 'game_ended', clockRemainingMs) : finishGame(state, nowMs);
  return updateGame(ended, { endedEarly: true });
}

export function reopenPreviousPeriod(state: GameState, { clockMs }: CommandOf<'reopen_period'>): GameState {
  const reopenable = findReopenablePeriod(state);
  if (!reopenable)
    throw new CommandRejection('Play has continued, so the last period can no longer be reopened.');
  return reopenWithClock(state, reopenable, clockMs);
}

export function reopenGame(state: GameState, { clockMs }: CommandOf<'reopen_game'>): GameState {
  if (state.game.status !== 'final') return state;
  const plan = getReopenPlan(state);
  switch (plan.kind) {
    case 'undo_winning_goal':
    case 'undo_shootout_attempt':
      return updateEvent(state, plan.targetId, { undone: true });
    case 'resume_phase':
      return updateGame(removeGameEnd(state), { status: plan.status });
    case 'reopen_period':
      return reopenWithClock(state, plan, clockMs);
  }
}

function reopenWithClock(
  state: GameState,
  target: ReopenablePeriod,
  requestedMs: number | undefined,
): GameState {
  const clockMs = requestedMs ?? target.restoreClockMs ?? 0;
  const lengthMs = getPeriodLengthMs(state.game, target.period);
  if (clockMs <= 0 || clockMs > lengthMs) {
    throw new CommandRejection(`Enter a time from 0.1 to ${formatClockTime(lengthMs)}.`);
  }
  return reopenPeriod(state, target.period, clockMs);
}
