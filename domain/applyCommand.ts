import { advanceGame, synchronizeClock } from './advanceGame';
import { CommandRejection } from './CommandRejection';
import { adjustClock, setClock, startClock, stopClock } from './commands/clockCommands';
import {
  cancelRelease,
  editEvent,
  releasePenalty,
  setCoincidentalChoice,
  setEventUndone,
} from './commands/correctionCommands';
import {
  addGoal,
  addPenalty,
  addShootoutAttempt,
  addShot,
  undoShootoutAttempt,
} from './commands/entryCommands';
import { moveEventsToClock } from './commands/moveEventsToClock';
import {
  endGame,
  endPeriodEarly,
  reopenGame,
  reopenPreviousPeriod,
  skipIntermission,
} from './commands/periodCommands';
import type { GameCommand } from './commands/types';
import { deriveState } from './deriveState';
import { reconcileOutcome } from './outcome';
import type { GameState } from './types';

export interface CommandResult {
  /** After a rejection or a command with no effect, `advanceGame(state, nowMs)`. */
  state: GameState;
  /** Why the command was refused, in the scorekeeper's words. */
  rejection: string | null;
}

export function applyCommand(state: GameState, command: GameCommand): CommandResult {
  const advanced = advanceGame(state, command.nowMs);
  try {
    return { state: applyToAdvancedState(advanced, command), rejection: null };
  } catch (error) {
    if (error instanceof CommandRejection) return { state: advanced, rejection: error.message };
    throw error;
  }
}

function applyToAdvancedState(advanced: GameState, command: GameCommand): GameState {
  const { nowMs, type } = command;
  // While the clock is stopped, adjustments leave stored timestamps alone, so that they can cancel out.
  const shouldDeferMoves = (type === 'adjust_clock' || type === 'set_clock') && !advanced.game.clockRunning;
  const storeMoves = (state: GameState): GameState => (shouldDeferMoves ? state : moveEventsToClock(state));

  const before = storeMoves(synchronizeClock(advanced, nowMs));
  const after = executeCommand(before, command);
  if (after === before) return advanced;
  // A correction can start an intermission in the past, so its deadline may have passed already.
  return advanceGame(deriveState(storeMoves(reconcileOutcome(after, nowMs)), nowMs), nowMs);
}

function executeCommand(state: GameState, command: GameCommand): GameState {
  switch (command.type) {
    case 'start_clock':
      return startClock(state, command);
    case 'stop_clock':
      return stopClock(state, command);
    case 'adjust_clock':
      return adjustClock(state, command);
    case 'set_clock':
      return setClock(state, command);
    case 'end_period':
      return endPeriodEarly(state, command);
    case 'skip_intermission':
      return skipIntermission(state, command);
    case 'reopen_period':
      return reopenPreviousPeriod(state, command);
    case 'end_game':
      return endGame(state, command);
    case 'reopen_game':
      return reopenGame(state, command);
    case 'add_shot':
      return addShot(state, command);
    case 'add_goal':
      return addGoal(state, command);
    case 'add_penalty':
      return addPenalty(state, command);
    case 'edit_event':
      return editEvent(state, command);
    case 'undo_event':
      return setEventUndone(state, command.targetId, true);
    case 'restore_event':
      return setEventUndone(state, command.targetId, false);
    case 'release_penalty':
      return releasePenalty(state, command.targetId);
    case 'cancel_release':
      return cancelRelease(state, command.targetId);
    case 'set_coincidental_choice':
      return setCoincidentalChoice(state, command.targetId, command.choice);
    case 'add_shootout_attempt':
      return addShootoutAttempt(state, command);
    case 'undo_shootout_attempt':
      return undoShootoutAttempt(state);
  }
}
