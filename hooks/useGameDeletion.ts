import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { GameDeleter } from '@/services/GameDeleter';
import type { GameManager } from '@/services/GameManager';

/** All screens share one deleter, because Undo outlives the screen that deleted the game. */
const deleters = new WeakMap<GameManager, GameDeleter>();

function useGameDeleter(): GameDeleter {
  const { games, toasts } = useServices();
  const deleter = deleters.get(games) ?? new GameDeleter(games, toasts);
  deleters.set(games, deleter);
  return deleter;
}

/** The function is stable and never rejects. */
export function useDeleteGame(): (gameId: string) => Promise<void> {
  return useGameDeleter().deleteGame;
}

export function useDeletedGameIds(): readonly string[] {
  return useStore(useGameDeleter().deletedGameIds);
}
