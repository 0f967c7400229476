import { advanceGame, synchronizeClock } from './advanceGame';
import { applyCommand, type CommandResult } from './applyCommand';
import type { GameAction } from './commands/types';
import {
  describeBoxChanges,
  describeMovedEvents,
  describeOutcomeChange,
  describeStrengthChanges,
  describeTotalChanges,
} from './text/describeChanges';
import type { GameState } from './types';

export interface OutcomePreview extends CommandResult {
  /** The state that the action applies to. */
  before: GameState;
  /** Set when the action ends the game, reopens it or changes its result. */
  outcomeChange: string | null;
}

export interface ActionPreview extends OutcomePreview {
  /** One sentence for each change to the totals, goal strengths, penalty box and timestamps. */
  effects: string[];
}

/** Runs the real command, so a preview cannot disagree with it. */
export function previewOutcome(state: GameState, action: GameAction, nowMs: number): OutcomePreview {
  const before = synchronizeClock(advanceGame(state, nowMs), nowMs);
  const result = applyCommand(before, { ...action, nowMs, eventId: 'preview', penaltyId: 'preview' });
  return { ...result, before, outcomeChange: describeOutcomeChange(before, result.state) };
}

/** Everything that `action` would do at `nowMs`. */
export function previewAction(state: GameState, action: GameAction, nowMs: number): ActionPreview {
  const preview = previewOutcome(state, action, nowMs);
  const { before, state: after } = preview;
  return {
    ...preview,
    effects: [
      ...describeTotalChanges(before, after),
      ...describeStrengthChanges(before, after),
      ...describeBoxChanges(before, after),
      ...(action.type === 'edit_event' ? [] : describeMovedEvents(before, after)),
    ],
  };
}
