import { comparePeriodTimes } from '../clock';
import { getEventIndex } from '../eventIndex';
import { getLatestGameTimeMs, getLatestTime } from '../gameTime';
import type { GameState, Penalty, PeriodTime } from '../types';

/** Stores the clock's time in every event and release that is later than the clock. */
export function moveEventsToClock(state: GameState): GameState {
  const latestTime = getLatestTime(state);
  const latestGameTimeMs = getLatestGameTimeMs(state);
  const isTimeLate = (time: PeriodTime): boolean => comparePeriodTimes(time, latestTime) > 0;
  const isReleaseLate = (penalty: Penalty): boolean => (penalty.releasedAtGameTimeMs ?? 0) > latestGameTimeMs;
  if (!isTimeLate(getEventIndex(state.events).latestTime) && !state.penalties.some(isReleaseLate))
    return state;

  return {
    game: state.game,
    events: state.events.map((event) => (isTimeLate(event) ? { ...event, ...latestTime } : event)),
    penalties: state.penalties.map((penalty) =>
      isReleaseLate(penalty) ? { ...penalty, releasedAtGameTimeMs: latestGameTimeMs } : penalty,
    ),
  };
}
