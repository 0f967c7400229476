import type { ReactElement } from 'react';

import { ConfirmActionDialog } from '@/components/game/ConfirmActionDialog';
import { RestoreClockSheet } from '@/components/game/sheets/RestoreClockSheet';
import type { ReopenPlan } from '@/domain/commands/periodCommands';
import { findPlayEvent } from '@/domain/events';
import { getShootout } from '@/domain/shootout';
import { getTeamName } from '@/domain/teams';
import { describeEvent } from '@/domain/text/describeEvents';
import type { GameState } from '@/domain/types';

import type { SectionProps } from './types';

export const REOPEN_LABELS: Record<ReopenPlan['kind'], string> = {
  undo_winning_goal: 'Undo winning goal',
  undo_shootout_attempt: 'Undo last attempt',
  resume_phase: 'Reopen game',
  reopen_period: 'Reopen game',
};

interface ReopenPromptProps extends SectionProps {
  plan: ReopenPlan;
  onClose: () => void;
}

/** Names the entry that reopening undoes, if there is one. */
function describeUndoneEntry(state: GameState, plan: ReopenPlan): string | undefined {
  if (plan.kind === 'undo_winning_goal') {
    const goal = findPlayEvent(state, plan.targetId);
    return goal && describeEvent(state, goal);
  }
  const { lastAttempt } = getShootout(state);
  if (plan.kind !== 'undo_shootout_attempt' || !lastAttempt?.team) return undefined;
  return `${getTeamName(state.game, lastAttempt.team)} ${lastAttempt.scored ? 'goal' : 'miss'} in the shootout`;
}

/** Confirms the reopening, or asks how much time to put back when the clock ran out. */
export function ReopenPrompt({ state, plan, onClose }: ReopenPromptProps): ReactElement {
  if (plan.kind === 'reopen_period' && plan.restoreClockMs === null) {
    return <RestoreClockSheet period={plan.period} actionType="reopen_game" onClose={onClose} />;
  }
  const label = REOPEN_LABELS[plan.kind];
  return (
    <ConfirmActionDialog
      title={`${label}?`}
      message={describeUndoneEntry(state, plan)}
      confirmLabel={label}
      tone={'targetId' in plan ? 'danger' : 'primary'}
      action={{ type: 'reopen_game' }}
      onCancel={onClose}
      onSubmitted={onClose}
    />
  );
}
