import { useDeferredValue, useMemo } from 'react';

import { useGameSelector, useGameState } from '@/contexts/GameContext';
import { getRemainingMs, roundUpToSecond } from '@/domain/clock';
import type { GameAction } from '@/domain/commands/types';
import { previewAction, type ActionPreview } from '@/domain/previewAction';
import type { GameSnapshot } from '@/services/GameController';

/** While the clock runs, the moment at which it reached its current second; otherwise `nowMs`. */
function getPreviewTimeMs({ state: { game }, nowMs }: GameSnapshot): number {
  if (game.clockStartedAt === null) return nowMs;
  const remainingMs = getRemainingMs(game, nowMs);
  return Math.max(game.clockStartedAt, nowMs - (roundUpToSecond(remainingMs) - remainingMs));
}

/**
 * What `action` would do now. A change is computed after the frame that answers the tap, and once a second
 * while the clock runs. `action` must be a prop or state, not an object created in the caller's render.
 */
export function useActionPreview(action: GameAction): ActionPreview {
  const state = useDeferredValue(useGameState());
  const timeMs = useDeferredValue(useGameSelector(getPreviewTimeMs));
  const deferredAction = useDeferredValue(action);
  return useMemo(() => previewAction(state, deferredAction, timeMs), [state, deferredAction, timeMs]);
}
