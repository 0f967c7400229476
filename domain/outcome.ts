import { isOvertime, REGULATION_PERIOD_COUNT } from './clock';
import { CommandRejection } from './CommandRejection';
import { listEvents, updateGame } from './events';
import { getPeriodEnd, isPeriodPlayed } from './gameTime';
import {
  endPeriod,
  enterNextPhase,
  finishGame,
  getDecidingPeriod,
  getNextPhase,
  isTiedAfterPeriod,
  removeEventsAfterPeriod,
  reopenPeriod,
} from './periods';
import { formatPeriod } from './text/format';
import type { GameState } from './types';

/** Ends or reopens the game so that its phase agrees with its goals and shootout attempts. */
export function reconcileOutcome(state: GameState, nowMs: number): GameState {
  assertNoPlayAfterDecision(state);
  const { status, currentPeriod, clockRemainingMs, endedEarly } = state.game;
  const decidingPeriod = getDecidingPeriod(state);
  if (decidingPeriod < currentPeriod) return finishAfterPeriod(state, decidingPeriod, nowMs);
  if (endedEarly) return state;

  if (status === 'live') {
    const hasOvertimeGoal = isOvertime(currentPeriod) && !isTiedAfterPeriod(state, currentPeriod);
    return hasOvertimeGoal ? endPeriod(state, nowMs, 'overtime_goal', clockRemainingMs) : state;
  }

  const { endReason, clockBeforeMs, createdAt } = getPeriodEnd(state, currentPeriod);
  if (endReason === 'overtime_goal' && clockBeforeMs !== null && isTiedAfterPeriod(state, currentPeriod)) {
    return reopenPeriod(state, currentPeriod, clockBeforeMs);
  }

  const shouldBeFinal = getNextPhase(state) === 'final';
  if (shouldBeFinal === (status === 'final')) return state;
  if (shouldBeFinal) return finishGame(state, nowMs);
  return enterNextPhase(removeEventsAfterPeriod(state, currentPeriod), Date.parse(createdAt));
}

/** Drops the periods after `period`, none of which has been played. */
function finishAfterPeriod(state: GameState, period: number, nowMs: number): GameState {
  const truncated = removeEventsAfterPeriod(state, period);
  const { endedEarly } = state.game;
  return finishGame(updateGame(truncated, { status: 'final', currentPeriod: period, endedEarly }), nowMs);
}

function assertNoPlayAfterDecision(state: GameState): void {
  if (listEvents(state, 'goal').filter((goal) => isOvertime(goal.period)).length > 1) {
    throw new CommandRejection('Overtime ends with its first goal, and this game already has one.');
  }

  const { currentPeriod } = state.game;
  const hasShootoutAttempts = listEvents(state, 'shootout_attempt').length > 0;
  for (let period = REGULATION_PERIOD_COUNT; period <= currentPeriod; period += 1) {
    if (isTiedAfterPeriod(state, period)) continue;
    const reason = `The game would not be tied after ${isOvertime(period) ? formatPeriod(period) : 'regulation'}`;
    if (period < currentPeriod && isPeriodPlayed(state, period + 1)) {
      const nextPeriodName = isOvertime(period) ? formatPeriod(period + 1) : 'overtime';
      throw new CommandRejection(`${reason}, but ${nextPeriodName} has already been played.`);
    }
    if (hasShootoutAttempts) throw new CommandRejection(`${reason}, but the shootout has already started.`);
  }
}
