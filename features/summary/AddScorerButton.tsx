import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { GoalEntrySheet } from '@/components/game/sheets/GoalEntrySheet';
import { getReopenPlan } from '@/domain/commands/periodCommands';
import { findPlayEvent } from '@/domain/events';

import type { SectionProps } from './types';

/** An overtime goal ends the game before its numbers can be entered, so Summary asks for them. */
export function AddScorerButton({ state }: SectionProps): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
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
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <GoalEntrySheet eventId={winningGoal.id} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
