import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import { useGameController, useDeferredGameState } from '@/contexts/GameContext';
import type { GameAction } from '@/domain/commands/types';
import { findPlayEvent } from '@/domain/events';
import { getScore, getTeamName } from '@/domain/teams';
import { describeGoalEffect } from '@/domain/text/describeEntries';
import { formatScore } from '@/domain/text/format';
import { applyPlayerKey } from '@/domain/text/playerNumberInput';
import { usePlayHaptic } from '@/hooks/usePlayHaptic';

import { clearRepeatedNumbers, createGoalDraft, getGoalDetails, type GoalDraft } from './parts/goalDraft';
import { GoalFields } from './parts/GoalFields';
import { PadSheet } from './parts/PadSheet';
import { pickChanges } from './parts/pickChanges';
import { ActionMessage } from './parts/ActionMessage';
import { SheetMessage } from './parts/SheetMessage';
import { useCloseWhen } from './parts/useCloseWhen';

const HINT = 'After a one-digit number, tap the next field.';
const MESSAGE_LINE_COUNT = 2;

interface GoalEntrySheetProps {
  eventId: string;
  onClose: () => void;
}

/** Adds the details of a goal that is already saved. */
export function GoalEntrySheet({ eventId, onClose }: GoalEntrySheetProps): ReactElement | null {
  const controller = useGameController();
  const state = useDeferredGameState();
  const playHaptic = usePlayHaptic();
  const goal = findPlayEvent(state, eventId);
  const [draft, setDraft] = useState(() => createGoalDraft(goal));
  const isDraftPending = useRef(true);
  useCloseWhen(!goal, onClose);

  function createAction(source: GoalDraft): GameAction | null {
    const changes = goal && pickChanges(goal, getGoalDetails(source));
    return changes ? { type: 'edit_event', targetId: eventId, goal: changes } : null;
  }

  // Unmounting covers every dismissal: the backdrop, a drag, the back button and the end of the game.
  const saveValidDetails = useEffectEvent(() => {
    const validAction = createAction(clearRepeatedNumbers(draft));
    if (validAction && isDraftPending.current) controller.submitAction(validAction);
  });
  useEffect(() => () => saveValidDetails(), []);

  if (!goal) return null;
  const action = createAction(draft);

  function closeWithoutSaving(): void {
    isDraftPending.current = false;
    onClose();
  }

  function saveDetails(): void {
    if (action && controller.submitAction(action).rejection) playHaptic('warning');
    else closeWithoutSaving();
  }

  return (
    <PadSheet
      title={`goal · ${formatScore(getScore(state.game))}`}
      titlePrefix={{ text: getTeamName(state.game, goal.team), team: goal.team }}
      subtitle={`Saved · ${describeGoalEffect(state, eventId)}`}
      message={
        action ? (
          <ActionMessage action={action} fallback={HINT} lineCount={MESSAGE_LINE_COUNT} />
        ) : (
          <SheetMessage text={HINT} lineCount={MESSAGE_LINE_COUNT} />
        )
      }
      onKey={(key) => setDraft((current) => ({ ...current, players: applyPlayerKey(current.players, key) }))}
      submitLabel="Done"
      onSubmit={saveDetails}
      cancelLabel="Skip"
      onCancel={closeWithoutSaving}
      onClose={onClose}
    >
      <GoalFields draft={draft} team={goal.team} onChange={setDraft} />
    </PadSheet>
  );
}
