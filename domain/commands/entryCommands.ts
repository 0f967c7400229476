import { CommandRejection } from '../CommandRejection';
import { appendEvent, updateEvent } from '../events';
import { getLatestTime } from '../gameTime';
import { getPenaltyDurationSec, PENALTY_TYPES } from '../infractions';
import { getShootout } from '../shootout';
import { getTeamName } from '../teams';
import type { GameFormat, GameState, Penalty, PenaltyType, PeriodTime } from '../types';
import type { CommandOf } from './types';
import { validateEventTime, validateGoalDetails, validatePlayerNumber } from './validation';

export function getPenaltyLength(
  format: GameFormat,
  penaltyType: PenaltyType,
): Pick<Penalty, 'minutes' | 'durationSec'> {
  return {
    minutes: PENALTY_TYPES[penaltyType].minutes,
    durationSec: getPenaltyDurationSec(format, penaltyType),
  };
}

function getShotOrGoalTime(state: GameState, missedTime: PeriodTime | undefined): PeriodTime {
  if (missedTime) return validateEventTime(state, missedTime);
  if (state.game.status !== 'live') throw new CommandRejection('The period is over. Use Add missed event.');
  return getLatestTime(state);
}

export function addShot(state: GameState, { nowMs, eventId, team, time }: CommandOf<'add_shot'>): GameState {
  return appendEvent(state, nowMs, { id: eventId, type: 'shot', team, ...getShotOrGoalTime(state, time) });
}

export function addGoal(state: GameState, command: CommandOf<'add_goal'>): GameState {
  const { nowMs, eventId, team, time, goal = {} } = command;
  validateGoalDetails(goal);
  return appendEvent(state, nowMs, {
    id: eventId,
    type: 'goal',
    team,
    ...getShotOrGoalTime(state, time),
    ...goal,
  });
}

export function addPenalty(state: GameState, command: CommandOf<'add_penalty'>): GameState {
  const { nowMs, eventId, penaltyId, team, time, penalty: details } = command;
  validatePlayerNumber(details.playerNumber);
  const timestamp = time ? validateEventTime(state, time) : getLatestTime(state);
  const penalty: Penalty = {
    id: penaltyId,
    gameId: state.game.id,
    eventId,
    team,
    ...details,
    ...getPenaltyLength(state.game, details.penaltyType),
    coincidentalChoice: null,
    releasedAtGameTimeMs: null,
    // deriveState overwrites these four.
    status: 'queued',
    remainingMs: 0,
    minorSegmentsLeft: 0,
    reducesSkaters: false,
  };
  const logged = appendEvent(state, nowMs, { id: eventId, type: 'penalty', team, ...timestamp });
  return { ...logged, penalties: [...state.penalties, penalty] };
}

export function addShootoutAttempt(state: GameState, command: CommandOf<'add_shootout_attempt'>): GameState {
  const { nowMs, eventId, team, scored } = command;
  if (state.game.status !== 'shootout') throw new CommandRejection('No shootout is in progress.');
  const { nextTeam } = getShootout(state);
  if (nextTeam && nextTeam !== team)
    throw new CommandRejection(`${getTeamName(state.game, nextTeam)} shoot next.`);
  return appendEvent(state, nowMs, {
    id: eventId,
    type: 'shootout_attempt',
    team,
    scored,
    ...getLatestTime(state),
  });
}

export function undoShootoutAttempt(state: GameState): GameState {
  const { lastAttempt } = getShootout(state);
  if (!lastAttempt) throw new CommandRejection('There is no attempt to undo.');
  return updateEvent(state, lastAttempt.id, { undone: true });
}
