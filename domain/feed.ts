import { memoize } from './memoize';
import { comparePeriodTimes } from './clock';
import { isPlayEvent } from './events';
import { clampPeriodTime, getLatestTime } from './gameTime';
import type { GameEvent, GameState, PeriodTime, PerTeam, Team } from './types';

export interface FeedItem {
  /** For consecutive clock adjustments, the last one. */
  event: GameEvent;
  time: PeriodTime;
  /** The totals up to and including this item. */
  score: PerTeam<number>;
  shots: PerTeam<number>;
  /** The consecutive `clock_adjust` events that the item stands for; empty for other items. */
  adjustments: GameEvent[];
}

const NO_COUNTS = { home: 0, away: 0 };

/** Within one second: play, then the period's end, then whatever follows the period. */
function getOrderRank(event: GameEvent): number {
  if (event.type === 'period_end') return 1;
  return isPlayEvent(event) || event.gameStatus === 'live' ? 0 : 2;
}

function isListed({ type, undone }: GameEvent): boolean {
  if (type === 'clock_adjust' || type === 'shootout_attempt') return !undone;
  return type === 'goal' || type === 'shot' || type === 'penalty' || type === 'period_end';
}

function isConsecutiveAdjustment(previous: GameEvent, event: GameEvent): boolean {
  const isSamePhase = previous.period === event.period && previous.gameStatus === event.gameStatus;
  return previous.type === 'clock_adjust' && event.type === 'clock_adjust' && isSamePhase;
}

/** Newest first, by game time, so that a missed event appears where it happened. */
export const getFeed = memoize((state: GameState): FeedItem[] => {
  const latestTime = getLatestTime(state);
  const items: FeedItem[] = [];
  for (const event of state.events.filter(isListed)) {
    const previous = items.at(-1);
    const merged = previous && isConsecutiveAdjustment(previous.event, event) ? items.pop() : undefined;
    const adjustments = event.type === 'clock_adjust' ? [...(merged?.adjustments ?? []), event] : [];
    items.push({
      event,
      time: clampPeriodTime(event, latestTime),
      score: NO_COUNTS,
      shots: NO_COUNTS,
      adjustments,
    });
  }
  items.sort(
    (left, right) =>
      comparePeriodTimes(left.time, right.time) || getOrderRank(left.event) - getOrderRank(right.event),
  );

  let [score, shots] = [NO_COUNTS, NO_COUNTS];
  for (const item of items) {
    const { type, team, undone } = item.event;
    if (team && !undone && type === 'goal') score = incrementCount(score, team);
    if (team && !undone && (type === 'goal' || type === 'shot')) shots = incrementCount(shots, team);
    item.score = score;
    item.shots = shots;
  }
  return items.reverse();
});

function incrementCount({ home, away }: PerTeam<number>, team: Team): PerTeam<number> {
  return team === 'home' ? { home: home + 1, away } : { home, away: away + 1 };
}

export function sumAdjustmentsMs(adjustments: readonly GameEvent[]): number {
  return adjustments.reduce(
    (total, event) => total + (event.clockAfterMs ?? 0) - (event.clockBeforeMs ?? 0),
    0,
  );
}
