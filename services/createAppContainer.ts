import { QueryClient } from '@tanstack/react-query';

import { GameDeleter } from './GameDeleter';
import { GameManager } from './GameManager';
import { PhaseCues } from './PhaseCues';
import { SettingsController } from './SettingsController';
import { ToastStore } from './ToastStore';
import type { Services } from './types';

/** Every query of finished games has a key that starts with this value. */
export const FINISHED_GAMES_QUERY_KEY = 'finishedGames';

/** The device services with the stateful objects that are built on them. */
export interface AppContainer extends Services {
  toasts: ToastStore;
  settings: SettingsController;
  games: GameManager;
  deleter: GameDeleter;
  queryClient: QueryClient;
  /** Opens the database and catches up the unfinished game. It can be called again after it rejects. */
  loadStoredData: () => Promise<void>;
}

export function createAppContainer(services: Services): AppContainer {
  const toasts = new ToastStore();
  const settings = new SettingsController(services.store, toasts);
  const cues = new PhaseCues({ ...services, settings });
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity } },
  });
  const games = new GameManager({
    ...services,
    toasts,
    onControllerCreated: (controller): void => {
      cues.observeGame(controller);
      controller.snapshots.subscribe(({ state }, previous) => {
        if (state.game.status !== previous.state.game.status) updateKeepAwake();
      });
    },
    onFinishedGamesChanged: (): void =>
      void queryClient.invalidateQueries({ queryKey: [FINISHED_GAMES_QUERY_KEY] }),
  });

  // Follows the displayed status, so that a final whose write failed also releases the screen.
  function updateKeepAwake(): void {
    const status = games.unfinishedGame.getState()?.getState().game.status ?? 'final';
    services.keepAwake.setActive(status !== 'final');
  }
  games.unfinishedGame.subscribe(updateKeepAwake);
  services.lifecycle.addForegroundListener((isForeground) => {
    cues.setForeground(isForeground);
    if (isForeground) games.unfinishedGame.getState()?.advanceClock();
  });

  const loadStoredData = async (): Promise<void> => {
    await services.store.open();
    await settings.loadSettings();
    await games.loadUnfinishedGame();
  };
  return {
    ...services,
    toasts,
    settings,
    games,
    deleter: new GameDeleter(games, toasts),
    queryClient,
    loadStoredData,
  };
}
