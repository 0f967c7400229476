import type { PlayEvent } from '@/domain/events';
import { describeEvent } from '@/domain/text/describeEvents';
import type { GameState } from '@/domain/types';

import type { ActionConfirmation } from './ConfirmActionDialog';

export function createUndoConfirmation(state: GameState, event: PlayEvent): ActionConfirmation {
  return {
    title: `Undo ${event.type}?`,
    message: describeEvent(state, event),
    confirmLabel: `Undo ${event.type}`,
    tone: 'danger',
    action: { type: 'undo_event', targetId: event.id },
  };
}
