import { comparePeriodTimes } from '../events';
import { getLatestGameTimeMs, getLatestTime } from '../gameTime';
import type { GameState } from '../types';

/** Stores the clock's time in every event and release that is later than the clock. */
export function moveEventsToClock(state: GameState): GameState {
  const latestTime = getLatestTime(state);
  const latestGameTimeMs = getLatestGameTimeMs(state);
  return {
    game: state.game,
    events: state.events.map((event) =>
      comparePeriodTimes(event, latestTime) > 0 ? { ...event, ...latestTime } : event,
    ),
    penalties: state.penalties.map((penalty) =>
      (penalty.releasedAtGameTimeMs ?? 0) > latestGameTimeMs
        ? { ...penalty, releasedAtGameTimeMs: latestGameTimeMs }
        : penalty,
    ),
  };
}
