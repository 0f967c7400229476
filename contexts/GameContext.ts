import { createContext, use, useDeferredValue } from 'react';
import { useStore } from 'zustand';

import type { GameState } from '@/domain/types';
import type { GameController, GameSnapshot } from '@/services/GameController';

export const GameContext = createContext<GameController | null>(null);

export function useGameController(): GameController {
  const controller = use(GameContext);
  if (!controller) throw new Error('useGameController requires a GameContext ancestor');
  return controller;
}

/** `selector` runs on every tick; the component re-renders only when the result's identity changes. */
export function useGameSelector<Selection>(selector: (snapshot: GameSnapshot) => Selection): Selection {
  return useStore(useGameController().snapshots, selector);
}

/** Re-renders on every command and deadline, and not on ticks. */
export function useGameState(): GameState {
  return useGameSelector((snapshot) => snapshot.state);
}

/** `useGameState` for a sheet: it follows a command after the frame that answers the tap. */
export function useDeferredGameState(): GameState {
  return useDeferredValue(useGameState());
}
