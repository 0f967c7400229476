import { comparePeriodTimes, getPeriodLengthMs, roundUpToSecond } from './clock';
import { isPlayEvent, listEvents } from './events';
import type { GameEvent, GameState, PeriodTime } from './types';

/** One period's interval of game time, the playing time since the opening faceoff. */
interface PeriodSpan {
  period: number;
  startMs: number;
  lengthMs: number;
  /** Up to the period's end, or up to `clockRemainingMs` while it is live. */
  playedMs: number;
}

export function getPeriodEnd(state: GameState, period: number): GameEvent {
  const periodEnd = listEvents(state, 'period_end').find((event) => event.period === period);
  if (!periodEnd) throw new Error(`Game ${state.game.id} has no period_end event for period ${period}`);
  return periodEnd;
}

/** The latest timestamp that an event in `period` can have. */
export function getLatestTime(state: GameState, period = state.game.currentPeriod): PeriodTime {
  const { status, currentPeriod, clockRemainingMs } = state.game;
  const isLive = status === 'live' && period === currentPeriod;
  return {
    period,
    clockMs: isLive ? roundUpToSecond(clockRemainingMs) : getPeriodEnd(state, period).clockMs,
  };
}

/** The time at which an event counts: added clock time that passes an event moves it to `latestTime`. */
export function clampPeriodTime(time: PeriodTime, latestTime: PeriodTime): PeriodTime {
  return comparePeriodTimes(time, latestTime) > 0 ? latestTime : time;
}

/** The timestamp of `event`, clamped to the clock. */
export function getEventTime(state: GameState, event: PeriodTime): PeriodTime {
  return clampPeriodTime(event, getLatestTime(state));
}

export function getPeriodSpans(state: GameState): PeriodSpan[] {
  const periodEnds = listEvents(state, 'period_end');
  const spans: PeriodSpan[] = [];
  let startMs = 0;
  for (let period = 1; period <= state.game.currentPeriod; period += 1) {
    const lengthMs = getPeriodLengthMs(state.game, period);
    const clockMs = periodEnds.find((end) => end.period === period)?.clockMs ?? state.game.clockRemainingMs;
    spans.push({ period, startMs, lengthMs, playedMs: lengthMs - clockMs });
    startMs += lengthMs - clockMs;
  }
  return spans;
}

export function convertToGameTimeMs(spans: readonly PeriodSpan[], { period, clockMs }: PeriodTime): number {
  const span = spans[period - 1];
  if (!span) throw new Error(`period ${period} exceeds the ${spans.length} periods that have started`);
  return span.startMs + span.lengthMs - clockMs;
}

/** A game time on the boundary of two periods belongs to the earlier one. */
export function convertToPeriodTime(spans: readonly PeriodSpan[], gameTimeMs: number): PeriodTime {
  const span = spans.find(({ startMs, playedMs }) => gameTimeMs <= startMs + playedMs);
  if (!span) throw new Error(`gameTimeMs ${gameTimeMs} is later than the clock`);
  return { period: span.period, clockMs: span.startMs + span.lengthMs - gameTimeMs };
}

/** The game time of an event that is entered now. */
export function getLatestGameTimeMs(state: GameState): number {
  return convertToGameTimeMs(getPeriodSpans(state), getLatestTime(state));
}

/** False for a period that is still at full length, with no goal, shot or penalty. */
export function isPeriodPlayed(state: GameState, period: number): boolean {
  const { status, currentPeriod, clockRunning } = state.game;
  if (status === 'live' && period === currentPeriod && clockRunning) return true;
  if ((getPeriodSpans(state)[period - 1]?.playedMs ?? 0) > 0) return true;
  return state.events.some((event) => event.period === period && isPlayEvent(event) && !event.undone);
}
