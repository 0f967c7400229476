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

export interface ActionPreview extends CommandResult {
  /** Set when the action ends the game, reopens it or changes its result. */
  outcomeChange: string | null;
  /** One sentence for each change to the totals, goal strengths, penalty box and timestamps. */
  effects: string[];
}

/** What `action` would do at `nowMs`. It runs the real command, so a preview cannot disagree with it. */
export function previewAction(state: GameState, action: GameAction, nowMs: number): ActionPreview {
  const before = synchronizeClock(advanceGame(state, nowMs), nowMs);
  const result = applyCommand(before, { ...action, nowMs, eventId: 'preview', penaltyId: 'preview' });
  const after = result.state;
  return {
    ...result,
    outcomeChange: describeOutcomeChange(before, after),
    effects: [
      ...describeTotalChanges(before, after),
      ...describeStrengthChanges(before, after),
      ...describeBoxChanges(before, after),
      ...(action.type === 'edit_event' ? [] : describeMovedEvents(before, after)),
    ],
  };
}
