import { useGameController, useGameSelector, useGameState } from '@/contexts/GameContext';
import { getRemainingMs, roundUpToSecond } from '@/domain/clock';
import type { GameAction } from '@/domain/commands/types';
import { previewAction, type ActionPreview } from '@/domain/previewAction';

/** What `action` would do now. While the clock runs, the caller re-renders once a second. */
export function useActionPreview(action: GameAction): ActionPreview {
  const controller = useGameController();
  const state = useGameState();
  useGameSelector(({ state: { game }, nowMs }) => roundUpToSecond(getRemainingMs(game, nowMs)));
  return previewAction(state, action, controller.snapshots.getState().nowMs);
}
