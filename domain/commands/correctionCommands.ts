import { CommandRejection } from '../CommandRejection';
import { findPlayEvent, getPenalty, updateEvent, updatePenalty, type PlayEvent } from '../events';
import { convertToGameTimeMs, getLatestGameTimeMs, getPeriodSpans } from '../gameTime';
import { findStoppage, getPenaltyBox } from '../penalty-box/getPenaltyBox';
import type { CoincidentalChoice, GameState, PenaltyDetails } from '../types';
import { getPenaltyLength } from './entryCommands';
import type { CommandOf } from './types';
import { validateEventTime, validateGoalDetails, validatePlayerNumber } from './validation';

function getTargetEvent(state: GameState, targetId: string): PlayEvent {
  const event = findPlayEvent(state, targetId);
  if (!event) throw new CommandRejection('That entry is no longer in this game.');
  return event;
}

export function setEventUndone(state: GameState, targetId: string, undone: boolean): GameState {
  return getTargetEvent(state, targetId).undone === undone ? state : updateEvent(state, targetId, { undone });
}

export function editEvent(state: GameState, command: CommandOf<'edit_event'>): GameState {
  const { targetId, coincidentalChoice } = command;
  const event = getTargetEvent(state, targetId);
  const changes = {
    team: command.team ?? event.team,
    ...(command.time && validateEventTime(state, command.time)),
    ...(event.type === 'goal' && command.goal),
  };
  validateGoalDetails({ ...event, ...changes });
  const edited = updateEvent(state, targetId, changes);
  if (event.type !== 'penalty') return edited;

  const withPenalty = editPenalty(edited, getTargetEvent(edited, targetId), command.penalty);
  return coincidentalChoice ? setCoincidentalChoice(withPenalty, targetId, coincidentalChoice) : withPenalty;
}

function editPenalty(state: GameState, event: PlayEvent, details: Partial<PenaltyDetails> = {}): GameState {
  const { playerNumber, penaltyType, releasedAtGameTimeMs } = { ...getPenalty(state, event.id), ...details };
  validatePlayerNumber(playerNumber);
  const gameTimeMs = convertToGameTimeMs(getPeriodSpans(state), event);
  return updatePenalty(state, event.id, {
    ...details,
    ...getPenaltyLength(state.game, penaltyType),
    team: event.team,
    // A release cannot precede the penalty.
    releasedAtGameTimeMs: (releasedAtGameTimeMs ?? -1) >= gameTimeMs ? releasedAtGameTimeMs : null,
  });
}

export function releasePenalty(state: GameState, targetId: string): GameState {
  if (state.game.status === 'final' || !getPenaltyBox(state).penalties.get(targetId)?.remainingMs) {
    throw new CommandRejection('That penalty has already ended.');
  }
  return updatePenalty(state, targetId, { releasedAtGameTimeMs: getLatestGameTimeMs(state) });
}

export function cancelRelease(state: GameState, targetId: string): GameState {
  return updatePenalty(state, getTargetEvent(state, targetId).id, { releasedAtGameTimeMs: null });
}

/** Stores `choice` on every penalty that shares the target's timestamp. */
export function setCoincidentalChoice(
  state: GameState,
  targetId: string,
  choice: CoincidentalChoice,
): GameState {
  const stoppage = findStoppage(state, targetId);
  if (!stoppage) throw new CommandRejection('The other team has no matching penalty at this time.');
  if (choice === 'four_on_four' && !stoppage.allowsFourOnFour) {
    throw new CommandRejection('4v4 needs exactly one minor each, with both teams at full strength.');
  }
  return stoppage.eventIds.reduce(
    (updated, eventId) => updatePenalty(updated, eventId, { coincidentalChoice: choice }),
    state,
  );
}
