import { useState } from 'react';

import { useGameState } from '@/contexts/GameContext';
import type { GameState } from '@/domain/types';

/**
 * The latest state that was final, or null if there was none. Summary keeps showing it while a reopening
 * is being saved and while the screen leaves.
 */
export function useFinalState(): GameState | null {
  const state = useGameState();
  const isFinal = state.game.status === 'final';
  const [finalState, setFinalState] = useState(isFinal ? state : null);
  if (isFinal && state !== finalState) setFinalState(state);
  return finalState;
}
