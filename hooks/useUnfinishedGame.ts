import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { GameController } from '@/services/GameController';

export function useUnfinishedGame(): GameController | null {
  return useStore(useServices().games.unfinishedGame);
}
