import { useState, type ReactElement } from 'react';

import type { ButtonTone } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useGameController } from '@/contexts/GameContext';
import { useServices } from '@/contexts/ServicesContext';
import type { GameAction } from '@/domain/commands/types';
import { useActionPreview } from '@/hooks/useActionPreview';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { useUnfinishedGame } from '@/hooks/useUnfinishedGame';
import type { UnfinishedGameResolution } from '@/services/GameManager';
import { showSaveFailure } from '@/services/saveFailure';
import type { ToastStore } from '@/services/ToastStore';

import { SmallClockButton } from './SmallClockButton';
import { UnfinishedGameDialog } from './UnfinishedGameDialog';

export interface ActionConfirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  tone?: ButtonTone;
  action: GameAction;
}

interface ConfirmActionDialogProps extends ActionConfirmation {
  onCancel: () => void;
  onSubmitted: () => void;
}

async function reopenGameWithRetry(reopenGame: () => Promise<unknown>, toasts: ToastStore): Promise<void> {
  try {
    await reopenGame();
  } catch {
    showSaveFailure(toasts, () => reopenGameWithRetry(reopenGame, toasts));
  }
}

/**
 * States the effects of `action` and submits it on confirmation, or states why it is refused. An action
 * that reopens this game while another is unfinished first asks what to do with the other.
 */
export function ConfirmActionDialog(props: ConfirmActionDialogProps): ReactElement {
  const { title, message, confirmLabel, tone = 'primary', action, onCancel, onSubmitted } = props;
  const { games, toasts } = useServices();
  const controller = useGameController();
  const submitAction = useSubmitAction();
  const unfinishedGame = useUnfinishedGame();
  const { state, rejection, outcomeChange, effects } = useActionPreview(action);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const conflictingGame =
    state.game.status !== 'final' && unfinishedGame !== controller ? unfinishedGame : null;

  function confirmAction(): void {
    if (conflictingGame) {
      setIsConfirmed(true);
      return;
    }
    submitAction(action);
    onSubmitted();
  }

  function resolveConflict(resolution: UnfinishedGameResolution): void {
    void reopenGameWithRetry(() => games.reopenGame(controller, action, resolution), toasts);
    onSubmitted();
  }

  if (isConfirmed && conflictingGame) {
    const { game } = conflictingGame.getState();
    return <UnfinishedGameDialog game={game} onResolve={resolveConflict} onCancel={onCancel} />;
  }
  return (
    <ConfirmDialog
      title={rejection ? "That can't be done" : title}
      message={rejection ?? message}
      details={outcomeChange ? [outcomeChange, ...effects] : effects}
      actions={rejection ? [] : [{ label: confirmLabel, tone, onPress: confirmAction }]}
      cancelLabel={rejection ? 'OK' : 'Cancel'}
      accessory={<SmallClockButton />}
      onCancel={onCancel}
    />
  );
}
