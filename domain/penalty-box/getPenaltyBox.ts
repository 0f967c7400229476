import { memoize } from '../memoize';
import { comparePeriodTimes } from '../clock';
import { listEvents } from '../events';
import { clampPeriodTime, convertToGameTimeMs, getLatestTime, getPeriodSpans } from '../gameTime';
import type { GameEvent, GameState, PeriodTime, Team } from '../types';
import { computePenaltyBox } from './computePenaltyBox';
import type {
  BoxEntry,
  CoincidentalStoppage,
  GoalInput,
  PenaltyBox,
  PenaltyInput,
  ReleaseInput,
} from './types';

interface TimedEvent {
  event: GameEvent;
  time: PeriodTime;
}

/** A goal at 0:00 precedes the penalties at 0:00, which start in full with the next period. */
function getOrderRank({ event, time }: TimedEvent): number {
  return event.type === 'penalty' && time.clockMs === 0 ? 1 : 0;
}

/** The goals and penalties that are not undone, by game time and then by `seq`. */
export function listGoalsAndPenalties(state: GameState): TimedEvent[] {
  const latestTime = getLatestTime(state);
  return [...listEvents(state, 'goal'), ...listEvents(state, 'penalty')]
    .map((event) => ({ event, time: clampPeriodTime(event, latestTime) }))
    .sort(
      (left, right) =>
        comparePeriodTimes(left.time, right.time) ||
        getOrderRank(left) - getOrderRank(right) ||
        left.event.seq - right.event.seq,
    );
}

const boxCache = new WeakMap<GameState, PenaltyBox>();

/** Avoids a recomputation. `state` may differ from the input of `box` only in what `deriveState` writes. */
export function cachePenaltyBox(state: GameState, box: PenaltyBox): void {
  boxCache.set(state, box);
}

/** The penalty box at the moment when the clock read `clockRemainingMs`. */
export const getPenaltyBox = memoize((state: GameState): PenaltyBox => {
  const { game } = state;
  const spans = getPeriodSpans(state);
  const latestGameTimeMs = convertToGameTimeMs(spans, getLatestTime(state));
  const penaltiesByEventId = new Map(state.penalties.map((penalty) => [penalty.eventId, penalty]));
  const entries: (GoalInput | PenaltyInput)[] = [];
  const releases: ReleaseInput[] = [];

  for (const { event, time } of listGoalsAndPenalties(state)) {
    const { id: eventId, team, penaltyShot } = event;
    const { period } = time;
    const gameTimeMs = convertToGameTimeMs(spans, time);
    const penalty = penaltiesByEventId.get(eventId);
    if (penalty) entries.push({ kind: 'penalty', gameTimeMs, period, penalty });
    else if (team) entries.push({ kind: 'goal', gameTimeMs, period, eventId, team, penaltyShot });

    if (penalty && penalty.releasedAtGameTimeMs !== null) {
      releases.push({
        kind: 'release',
        gameTimeMs: Math.min(penalty.releasedAtGameTimeMs, latestGameTimeMs),
        penalty,
      });
    }
  }

  return computePenaltyBox({
    format: game,
    // Within one second, releases come last, so that they never change a goal's strength.
    timeline: [...entries, ...releases].sort((left, right) => left.gameTimeMs - right.gameTimeMs),
    gameTimeMs: spans.reduce((total, span) => total + span.playedMs, 0),
    period: game.status === 'intermission' ? game.currentPeriod + 1 : game.currentPeriod,
  });
}, boxCache);

export function findBoxEntry(state: GameState, team: Team, playerKey: string): BoxEntry | undefined {
  return getPenaltyBox(state).entries[team].find(({ key }) => key === playerKey);
}

export function findStoppage(state: GameState, eventId: string): CoincidentalStoppage | undefined {
  return getPenaltyBox(state).stoppages.find(({ eventIds }) => eventIds.includes(eventId));
}

/** The latest stoppage that has no coincidental choice and still has time to serve. */
export function findUnansweredStoppage(state: GameState): CoincidentalStoppage | undefined {
  const { stoppages, penalties } = getPenaltyBox(state);
  return stoppages
    .filter(({ choice, eventIds }) => !choice && eventIds.some((id) => penalties.get(id)?.remainingMs))
    .at(-1);
}
