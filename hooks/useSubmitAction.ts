import { useGameController } from '@/contexts/GameContext';
import { useToastActions } from '@/contexts/ToastContext';
import type { GameAction } from '@/domain/commands/types';
import type { SubmitResult } from '@/services/GameController';

/** Submits an action to the current game, and shows a rejection as a toast. */
export function useSubmitAction(): (action: GameAction) => SubmitResult {
  const controller = useGameController();
  const { showNotice } = useToastActions();
  return (action) => {
    const result = controller.submitAction(action);
    if (result.rejection) showNotice(result.rejection);
    return result;
  };
}
