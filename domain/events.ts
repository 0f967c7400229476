import { comparePeriodTimes } from './clock';
import { appendIndexedEvent, getEventIndex } from './eventIndex';
import type { Game, GameEvent, GameEventType, GameState, Penalty, PerTeam, Team } from './types';

/** A goal, shot or penalty: the events that a scorekeeper enters and can correct. */
export type PlayEvent = GameEvent & { type: 'goal' | 'shot' | 'penalty'; team: Team };

type EventFields = Pick<GameEvent, 'id' | 'type' | 'period' | 'clockMs'> & Partial<Omit<GameEvent, 'undone'>>;

export function isPlayEvent(event: GameEvent): event is PlayEvent {
  return event.type === 'goal' || event.type === 'shot' || event.type === 'penalty';
}

export function updateGame(state: GameState, changes: Partial<Game>): GameState {
  return { ...state, game: { ...state.game, ...changes } };
}

export function appendEvent(state: GameState, nowMs: number, fields: EventFields): GameState {
  const event: GameEvent = {
    gameId: state.game.id,
    seq: (state.events.at(-1)?.seq ?? 0) + 1,
    team: null,
    scorer: null,
    assist1: null,
    assist2: null,
    penaltyShot: false,
    emptyNet: false,
    strength: null,
    undone: false,
    createdAt: new Date(nowMs).toISOString(),
    gameStatus: state.game.status,
    clockBeforeMs: null,
    clockAfterMs: null,
    endReason: null,
    scored: false,
    ...fields,
  };
  return { ...state, events: appendIndexedEvent(state.events, event) };
}

/** Returns `entity` itself when it already has every value in `changes`, so that no row is written. */
export function applyChanges<Entity extends object>(entity: Entity, changes: Partial<Entity>): Entity {
  for (const key in changes) {
    if (entity[key] !== changes[key]) return { ...entity, ...changes };
  }
  return entity;
}

export function updateEvent(state: GameState, eventId: string, changes: Partial<GameEvent>): GameState {
  const events = state.events.map((event) => (event.id === eventId ? applyChanges(event, changes) : event));
  return { ...state, events };
}

export function updatePenalty(state: GameState, eventId: string, changes: Partial<Penalty>): GameState {
  const penalties = state.penalties.map((penalty) =>
    penalty.eventId === eventId ? applyChanges(penalty, changes) : penalty,
  );
  return { ...state, penalties };
}

export function removeEvents(state: GameState, shouldRemove: (event: GameEvent) => boolean): GameState {
  return { ...state, events: state.events.filter((event) => !shouldRemove(event)) };
}

export function findPlayEvent(state: GameState, eventId: string): PlayEvent | undefined {
  const event = state.events.find(({ id }) => id === eventId);
  return event && isPlayEvent(event) ? event : undefined;
}

export function getPenalty(state: GameState, eventId: string): Penalty {
  const penalty = state.penalties.find((candidate) => candidate.eventId === eventId);
  if (!penalty) throw new Error(`Game ${state.game.id} has no penalty with eventId ${eventId}`);
  return penalty;
}

/** The events of `type` that are not undone, in `seq` order. */
export function listEvents(state: GameState, type: GameEventType): readonly GameEvent[] {
  return getEventIndex(state.events).eventsByType[type] ?? [];
}

/** The event that a long press on Goal or Shot undoes: the latest in game time. */
export function findLatestEvent(state: GameState, type: 'goal' | 'shot', team: Team): PlayEvent | undefined {
  return listEvents(state, type)
    .filter(isPlayEvent)
    .filter((event) => event.team === team)
    .sort(comparePeriodTimes)
    .at(-1);
}

export function countByTeam(events: readonly GameEvent[]): PerTeam<number> {
  const counts = { home: 0, away: 0 };
  for (const { team } of events) {
    if (team) counts[team] += 1;
  }
  return counts;
}
