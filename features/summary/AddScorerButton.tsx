import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { GoalEntrySheet } from '@/components/game/sheets/GoalEntrySheet';
import { useOverlayController } from '@/components/overlay/OverlayController';
import { OverlayOutlet } from '@/components/overlay/OverlayOutlet';
import { getReopenPlan } from '@/domain/commands/periodCommands';
import { findPlayEvent } from '@/domain/events';

import type { SectionProps } from './types';

/** An overtime goal ends the game before its numbers can be entered, so Summary asks for them. */
export function AddScorerButton({ state }: SectionProps): ReactElement | null {
  const goalEntry = useOverlayController<string>();
  const plan = getReopenPlan(state);
  const winningGoal = plan.kind === 'undo_winning_goal' ? findPlayEvent(state, plan.targetId) : undefined;
  if (!winningGoal) return null;

  return (
    <>
      {winningGoal.scorer === null && (
        <Button
          label="Add scorer"
          tone="success"
          size="compact"
          icon="goal-light"
          {...goalEntry.createPressProps(winningGoal.id)}
        />
      )}
      <OverlayOutlet
        controller={goalEntry}
        renderOverlay={(eventId, onClose) => <GoalEntrySheet eventId={eventId} onClose={onClose} />}
      />
    </>
  );
}
