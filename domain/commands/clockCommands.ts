import { getPhaseLengthMs, hasClock } from '../clock';
import { CommandRejection } from '../CommandRejection';
import { appendEvent, listEvents, updateGame } from '../events';
import { getLatestTime } from '../gameTime';
import { endPeriod, startNextPeriod, STOPPED_CLOCK } from '../periods';
import { formatClockTime } from '../text/format';
import type { GameState } from '../types';
import type { CommandContext, CommandOf } from './types';

/** A tap that was meant for a period's last second must not act on the phase that follows. */
const PERIOD_END_LOCKOUT_MS = 1000;

function acceptsClockTap(state: GameState, nowMs: number): boolean {
  if (!hasClock(state.game)) return false;
  const periodEnd = listEvents(state, 'period_end').at(-1);
  if (periodEnd?.clockMs !== 0) return true;
  const elapsedMs = nowMs - Date.parse(periodEnd.createdAt);
  return elapsedMs < 0 || elapsedMs >= PERIOD_END_LOCKOUT_MS;
}

export function startClock(state: GameState, { nowMs }: CommandContext): GameState {
  if (state.game.clockRunning || !acceptsClockTap(state, nowMs)) return state;
  return updateGame(state, { clockRunning: true, clockStartedAt: nowMs });
}

export function stopClock(state: GameState, { nowMs }: CommandContext): GameState {
  if (!state.game.clockRunning || !acceptsClockTap(state, nowMs)) return state;
  return updateGame(state, STOPPED_CLOCK);
}

export function adjustClock(state: GameState, command: CommandOf<'adjust_clock'>): GameState {
  if (!acceptsClockTap(state, command.nowMs)) return state;
  const requestedMs = state.game.clockRemainingMs + command.deltaMs;
  return moveClock(state, Math.min(Math.max(requestedMs, 0), getPhaseLengthMs(state.game)), command);
}

export function setClock(state: GameState, command: CommandOf<'set_clock'>): GameState {
  if (!hasClock(state.game)) throw new CommandRejection('The clock has finished for this game.');
  const lengthMs = getPhaseLengthMs(state.game);
  if (command.clockMs < 0 || command.clockMs > lengthMs) {
    throw new CommandRejection(`Enter a time from 0:00 to ${formatClockTime(lengthMs)}.`);
  }
  return moveClock(state, command.clockMs, command);
}

function moveClock(state: GameState, clockAfterMs: number, { nowMs, eventId }: CommandContext): GameState {
  const clockBeforeMs = state.game.clockRemainingMs;
  if (clockAfterMs === clockBeforeMs) return state;

  const moved = updateGame(state, { clockRemainingMs: clockAfterMs });
  const logged = appendEvent(moved, nowMs, {
    id: eventId,
    type: 'clock_adjust',
    ...getLatestTime(moved),
    clockBeforeMs,
    clockAfterMs,
  });
  if (clockAfterMs > 0) return logged;
  return state.game.status === 'live'
    ? endPeriod(logged, nowMs, 'adjusted', clockBeforeMs)
    : startNextPeriod(logged, nowMs);
}
