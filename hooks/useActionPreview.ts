import { useDeferredValue } from 'react';

import { useDeferredGameState, useGameSelector } from '@/contexts/GameContext';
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

/** What `action` would do now. It follows each command, and each second of a running clock, in a deferred render. */
export function useActionPreview(action: GameAction): ActionPreview {
  const state = useDeferredGameState();
  const timeMs = useDeferredValue(useGameSelector(getPreviewTimeMs));
  return previewAction(state, action, timeMs);
}
