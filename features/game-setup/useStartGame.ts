import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { getLiveGamePath } from '@/components/navigation';
import { useServices } from '@/contexts/ServicesContext';
import type { Game, GameSetup } from '@/domain/types';
import type { UnfinishedGameResolution } from '@/services/GameManager';
import { showSaveFailure } from '@/services/saveFailure';

interface StartConflict {
  setup: GameSetup;
  unfinishedGame: Game;
}

interface GameStarter {
  /** Sets `conflict` instead of starting while a game is unfinished and `resolution` is absent. */
  startGame: (setup: GameSetup, resolution?: UnfinishedGameResolution) => Promise<void>;
  conflict: StartConflict | null;
  dismissConflict: () => void;
  hasStarted: boolean;
}

export function useStartGame(): GameStarter {
  const { games, toasts } = useServices();
  const [conflict, setConflict] = useState<StartConflict | null>(null);
  const [gameId, setGameId] = useState<string | null>(null);
  /** Stays true after a successful write, because the screen takes taps until it is replaced. */
  const isStarting = useRef(false);

  // Navigation waits for the render in which `hasStarted` has disabled the leave confirmation.
  useEffect(() => {
    if (gameId !== null) router.replace(getLiveGamePath(gameId));
  }, [gameId]);

  async function startGame(setup: GameSetup, resolution?: UnfinishedGameResolution): Promise<void> {
    if (isStarting.current) return;
    const unfinishedGame = games.unfinishedGame.getState()?.getState().game;
    if (unfinishedGame && !resolution) {
      setConflict({ setup, unfinishedGame });
      return;
    }

    isStarting.current = true;
    setConflict(null);
    try {
      setGameId(await games.startGame(setup, resolution));
    } catch {
      isStarting.current = false;
      showSaveFailure(toasts);
    }
  }

  return { startGame, conflict, dismissConflict: () => setConflict(null), hasStarted: gameId !== null };
}
