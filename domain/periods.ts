import { getIntermissionLengthMs, getPeriodLengthMs, isOvertime, REGULATION_PERIOD_COUNT } from './clock';
import { appendEvent, countByTeam, isPlayEvent, listEvents, removeEvents, updateGame } from './events';
import { getLatestTime } from './gameTime';
import { getShootout } from './shootout';
import { getLeadingTeam } from './teams';
import type { GameState, PeriodEndReason, TieBreak } from './types';

export const STOPPED_CLOCK = { clockRunning: false, clockStartedAt: null } as const;

export const TIE_BREAKS: Record<TieBreak, { overtimeCount: number; hasShootout: boolean }> = {
  none: { overtimeCount: 0, hasShootout: false },
  ot: { overtimeCount: 1, hasShootout: false },
  ot_then_shootout: { overtimeCount: 1, hasShootout: true },
  shootout: { overtimeCount: 0, hasShootout: true },
  repeated_ot: { overtimeCount: Infinity, hasShootout: false },
};

export function isTiedAfterPeriod(state: GameState, period: number): boolean {
  const goals = listEvents(state, 'goal').filter((goal) => goal.period <= period);
  return getLeadingTeam(countByTeam(goals)) === null;
}

/** The first period from the 3rd on after which the score is not tied, or else `currentPeriod`. */
export function getDecidingPeriod(state: GameState): number {
  const { currentPeriod } = state.game;
  for (let period = REGULATION_PERIOD_COUNT; period < currentPeriod; period += 1) {
    if (!isTiedAfterPeriod(state, period)) return period;
  }
  return currentPeriod;
}

/** What follows the end of `currentPeriod`. */
export function getNextPhase(state: GameState): 'period' | 'shootout' | 'final' {
  const { currentPeriod, tieBreak } = state.game;
  if (currentPeriod < REGULATION_PERIOD_COUNT) return 'period';
  if (!isTiedAfterPeriod(state, currentPeriod)) return 'final';

  const { overtimeCount, hasShootout } = TIE_BREAKS[tieBreak];
  if (currentPeriod < REGULATION_PERIOD_COUNT + overtimeCount) return 'period';
  return hasShootout && !getShootout(state).winner ? 'shootout' : 'final';
}

export function startNextPeriod(state: GameState, nowMs: number): GameState {
  const period = state.game.currentPeriod + 1;
  const clockMs = getPeriodLengthMs(state.game, period);
  const started = updateGame(state, {
    status: 'live',
    currentPeriod: period,
    clockRemainingMs: clockMs,
    ...STOPPED_CLOCK,
  });
  const id = `${state.game.id}:${period}:start`;
  return appendEvent(started, nowMs, { id, type: 'period_start', period, clockMs });
}

/** `restoreClockMs` is the time that reopening the period restores, or null when the clock ran out. */
export function endPeriod(
  state: GameState,
  nowMs: number,
  endReason: PeriodEndReason,
  restoreClockMs: number | null,
): GameState {
  const ended = appendEvent(state, nowMs, {
    id: `${state.game.id}:${state.game.currentPeriod}:end`,
    type: 'period_end',
    ...getLatestTime(state),
    endReason,
    clockBeforeMs: restoreClockMs,
  });
  return endReason === 'game_ended' ? finishGame(ended, nowMs) : enterNextPhase(ended, nowMs);
}

/** Requires the `period_end` event of `currentPeriod`. An intermission runs from `periodEndedAtMs`. */
export function enterNextPhase(state: GameState, periodEndedAtMs: number): GameState {
  const nextPhase = getNextPhase(state);
  if (nextPhase === 'final') return finishGame(state, periodEndedAtMs);
  if (nextPhase === 'shootout') return updateGame(state, { status: 'shootout', ...STOPPED_CLOCK });

  const { id: gameId, currentPeriod } = state.game;
  const lengthMs = getIntermissionLengthMs(state.game, currentPeriod + 1);
  if (lengthMs === 0) return startNextPeriod(state, periodEndedAtMs);

  const started = updateGame(state, {
    status: 'intermission',
    clockRemainingMs: lengthMs,
    clockRunning: true,
    clockStartedAt: periodEndedAtMs,
  });
  const id = `${gameId}:${currentPeriod}:intermission`;
  return appendEvent(started, periodEndedAtMs, { id, type: 'intermission', ...getLatestTime(started) });
}

/** The `game_end` event keeps the previous status, and the clock keeps its time, for reopening. */
export function finishGame(state: GameState, nowMs: number): GameState {
  const id = `${state.game.id}:end`;
  const ended = appendEvent(state, nowMs, { id, type: 'game_end', ...getLatestTime(state) });
  return updateGame(ended, { status: 'final', endedAt: new Date(nowMs).toISOString(), ...STOPPED_CLOCK });
}

export function removeGameEnd(state: GameState): GameState {
  const unfinished = removeEvents(state, (event) => event.type === 'game_end');
  return updateGame(unfinished, { endedAt: null, endedEarly: false });
}

/** Removes the clock and period events that follow the end of `period`. Entered events stay. */
export function removeEventsAfterPeriod(state: GameState, period: number): GameState {
  return removeEvents(removeGameEnd(state), (event) => {
    if (isPlayEvent(event) || event.type === 'shootout_attempt') return false;
    return event.period > period || (event.period === period && event.gameStatus === 'intermission');
  });
}

export function reopenPeriod(state: GameState, period: number, clockMs: number): GameState {
  const reopened = removeEvents(
    removeEventsAfterPeriod(state, period),
    (event) => event.type === 'period_end' && event.period === period,
  );
  // Reopening takes back an adjustment that ended the period.
  const events = reopened.events.map((event) =>
    event.period === period && event.clockAfterMs === 0 && !event.undone ? { ...event, undone: true } : event,
  );
  return updateGame(
    { ...reopened, events },
    { status: 'live', currentPeriod: period, clockRemainingMs: clockMs, ...STOPPED_CLOCK },
  );
}

export function findOvertimeGoalId(state: GameState): string | undefined {
  return listEvents(state, 'goal').find((goal) => isOvertime(goal.period))?.id;
}
