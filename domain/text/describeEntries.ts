import { getPenalty, type PlayEvent } from '../events';
import { getEventTime } from '../gameTime';
import { findBoxEntry, getPenaltyBox } from '../penalty-box/getPenaltyBox';
import { getPlayerKey } from '../penalty-box/segments';
import type { Game, GameState } from '../types';
import { formatPlayerNumber, STRENGTH_NAMES } from './describeEvents';
import { formatClockAmount, formatPeriodName, formatPeriodTime } from './format';

const PENALTY_STATUS_NAMES = {
  queued: 'waiting to start',
  active: 'in the box',
  expired: 'served',
  released: 'released early',
} as const;

/** `power play · #27 leaves the box`. */
export function describeGoalEffect(state: GameState, eventId: string): string {
  const { strength = 'even', releasedEventId = null } = getPenaltyBox(state).goals.get(eventId) ?? {};
  if (releasedEventId === null) return STRENGTH_NAMES[strength];

  const penalty = getPenalty(state, releasedEventId);
  const player = formatPlayerNumber(penalty.playerNumber) || 'a player';
  const staysInBox = findBoxEntry(state, penalty.team, getPlayerKey(penalty)) !== undefined;
  const release = staysInBox ? `one minor ends for ${player}` : `${player} leaves the box`;
  return `${STRENGTH_NAMES[strength]} · ${release}`;
}

/** `2nd 13:14 · in the box`, `2nd 15:02 · power play`, `1st 4:10 · undone`. */
export function describeEventStatus(state: GameState, event: PlayEvent): string {
  const time = formatPeriodTime(getEventTime(state, event));
  if (event.undone) return `${time} · undone`;
  if (event.type === 'penalty')
    return `${time} · ${PENALTY_STATUS_NAMES[getPenalty(state, event.id).status]}`;
  return event.strength ? `${time} · ${STRENGTH_NAMES[event.strength]}` : time;
}

/** What setting the clock from `fromMs` to `toMs` does to the clock itself. */
export function describeClockEdit({ status, currentPeriod }: Game, fromMs: number, toMs: number): string {
  const amount = formatClockAmount(toMs - fromMs);
  if (toMs === fromMs) return 'The clock already shows this time.';
  if (toMs > fromMs) return `Puts ${amount} back.`;
  if (toMs > 0) return `Takes ${amount} off.`;
  return `Takes ${amount} off and ends ${status === 'live' ? formatPeriodName(currentPeriod) : 'the intermission'}.`;
}
