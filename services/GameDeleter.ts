import { createStore, type StoreApi } from 'zustand/vanilla';

import type { GameState } from '@/domain/types';

import type { GameManager } from './GameManager';
import { showSaveFailure } from './saveFailure';
import type { ToastStore } from './ToastStore';

const UNDO_DURATION_MS = 8000;

/** Deletes finished games, and offers one Undo for all the deletions made while its toast is visible. */
export class GameDeleter {
  /** Includes deletions that are still being written, so that a list can drop their rows at once. */
  readonly deletedGameIds: StoreApi<readonly string[]> = createStore<readonly string[]>(() => []);
  private restorableStates: readonly GameState[] = [];

  constructor(
    private readonly games: GameManager,
    private readonly toasts: ToastStore,
  ) {}

  /** Never rejects: a failed write shows a toast with Retry. */
  readonly deleteGame = async (gameId: string): Promise<void> => {
    if (this.deletedGameIds.getState().includes(gameId)) return;
    this.deletedGameIds.setState((gameIds) => [...gameIds, gameId], true);
    try {
      const state = await this.games.deleteGame(gameId);
      if (state) this.offerUndo(state);
    } catch {
      this.removeDeletedGameIds([gameId]);
      // The failure toast replaces the undo toast, so Retry carries the earlier deletions over.
      const earlierStates = this.restorableStates;
      showSaveFailure(this.toasts, () => {
        this.restorableStates = earlierStates;
        return this.deleteGame(gameId);
      });
    }
  };

  private offerUndo(state: GameState): void {
    this.restorableStates = [...this.restorableStates, state];
    const gameCount = this.restorableStates.length;
    this.toasts.showToast({
      id: 'games-deleted',
      message: gameCount === 1 ? 'Game deleted' : `${gameCount} games deleted`,
      tone: 'info',
      durationMs: UNDO_DURATION_MS,
      action: { label: 'Undo', onPress: () => void this.restoreGames() },
      onHide: () => {
        this.restorableStates = [];
      },
    });
  }

  private async restoreGames(): Promise<void> {
    const states = this.restorableStates;
    this.restorableStates = [];
    try {
      await this.games.restoreGames(states);
      this.removeDeletedGameIds(states.map(({ game }) => game.id));
    } catch {
      // These states are the only copies, so they stay available to Retry and to the next Undo.
      const unrestoredStates = [...states, ...this.restorableStates];
      showSaveFailure(this.toasts, () => this.restoreGames());
      this.restorableStates = unrestoredStates;
    }
  }

  private removeDeletedGameIds(removedIds: readonly string[]): void {
    this.deletedGameIds.setState((gameIds) => gameIds.filter((id) => !removedIds.includes(id)), true);
  }
}
