import { comparePeriodTimes } from './clock';
import { memoize } from './memoize';
import type { GameEvent, GameEventType, PeriodTime } from './types';

/** What the rules look up in a game's events, so that a command does not scan them all. */
interface EventIndex {
  /** The events that are not undone, in `seq` order. */
  eventsByType: Partial<Record<GameEventType, readonly GameEvent[]>>;
  /** The latest timestamp of any event, undone or not. */
  latestTime: PeriodTime;
}

const EARLIEST_TIME: PeriodTime = { period: 0, clockMs: 0 };

function getLaterTime(first: PeriodTime, second: PeriodTime): PeriodTime {
  return comparePeriodTimes(first, second) > 0 ? first : second;
}

const indexCache = new WeakMap<readonly GameEvent[], EventIndex>();

export const getEventIndex = memoize((events: readonly GameEvent[]): EventIndex => {
  const eventsByType: Partial<Record<GameEventType, GameEvent[]>> = {};
  let latestTime = EARLIEST_TIME;
  for (const event of events) {
    if (!event.undone) (eventsByType[event.type] ??= []).push(event);
    latestTime = getLaterTime(latestTime, event);
  }
  return { eventsByType, latestTime };
}, indexCache);

/** Returns `events` followed by `event`, which must not be undone, and extends their index. */
export function appendIndexedEvent(events: readonly GameEvent[], event: GameEvent): readonly GameEvent[] {
  const { eventsByType, latestTime } = getEventIndex(events);
  const appended = [...events, event];
  indexCache.set(appended, {
    eventsByType: { ...eventsByType, [event.type]: [...(eventsByType[event.type] ?? []), event] },
    latestTime: getLaterTime(latestTime, event),
  });
  return appended;
}
