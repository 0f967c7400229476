import { createStore, type StoreApi } from 'zustand/vanilla';

import type { GameChange } from '@/database/GameStore';
import { TaskQueue } from '@/database/TaskQueue';
import { applyCommand } from '@/domain/applyCommand';
import type { GameAction } from '@/domain/commands/types';
import { createGame } from '@/domain/createGame';
import type { GameSetup, GameState } from '@/domain/types';

import { GameController, type GameControllerDependencies } from './GameController';
import { SAVE_FAILURE_TOAST_ID } from './saveFailure';

/** What happens to the unfinished game when another game starts or reopens. */
export type UnfinishedGameResolution = 'end' | 'discard';

interface GameManagerDependencies extends GameControllerDependencies {
  /** Called before the controller's first tick. */
  onControllerCreated: (controller: GameController) => void;
  onFinishedGamesChanged: () => void;
}

/**
 * Owns one controller per loaded game, and the operations that create, replace or delete whole games.
 * Those operations reject when their transaction fails, and then change nothing.
 */
export class GameManager {
  /** The controller whose saved state is not final. */
  readonly unfinishedGame: StoreApi<GameController | null> = createStore<GameController | null>(() => null);
  private readonly controllers = new Map<string, GameController>();
  /** Each operation reads `controllers` and then awaits the store, so operations must not overlap. */
  private readonly queue = new TaskQueue();

  constructor(private readonly dependencies: GameManagerDependencies) {}

  async loadUnfinishedGame(): Promise<void> {
    const state = await this.dependencies.store.loadUnfinishedGame();
    if (state) await this.registerGame(state).waitForWrites();
  }

  findLoadedGame(gameId: string): GameController | undefined {
    return this.controllers.get(gameId);
  }

  loadGame(gameId: string): Promise<GameController | null> {
    return this.queue.enqueueTask(async () => {
      const loaded = this.findLoadedGame(gameId);
      if (loaded) return loaded;
      const state = await this.dependencies.store.loadGame(gameId);
      return state && this.registerGame(state);
    });
  }

  /** `resolution` is required while a game is unfinished. Returns the new game's id. */
  async startGame(setup: GameSetup, resolution?: UnfinishedGameResolution): Promise<string> {
    const { ids, clock } = this.dependencies;
    const next = createGame(setup, ids.createId(), clock.getNowMs());
    const unfinished = this.unfinishedGame.getState();
    await this.queue.enqueueTask(() =>
      this.saveAfterResolving(unfinished, resolution, { previous: null, next }),
    );
    return next.game.id;
  }

  /** Submits an action that reopens a final game while another game is unfinished. */
  reopenGame(
    controller: GameController,
    action: GameAction,
    resolution: UnfinishedGameResolution,
  ): Promise<void> {
    const unfinished = this.unfinishedGame.getState();
    const saveAction = (): Promise<void> => {
      const previous = controller.getSavedState();
      if (!this.isRegistered(controller)) throw new Error(`Game ${previous.game.id} was deleted`);
      const { state: next, rejection } = applyCommand(previous, controller.createCommand(action));
      if (rejection) throw new Error(`Action ${action.type} was rejected: ${rejection}`);
      const isReopened = previous.game.status === 'final' && next.game.status !== 'final';
      return this.saveAfterResolving(isReopened ? unfinished : null, resolution, { previous, next });
    };
    return this.queue.enqueueTask(() => this.runWhileSuspended(controller, saveAction));
  }

  /** Returns the deleted game for `restoreGames`, or null if it did not exist. */
  deleteGame(gameId: string): Promise<GameState | null> {
    return this.queue.enqueueTask(() =>
      this.runWhileSuspended(this.findLoadedGame(gameId) ?? null, async () => {
        const previous = await this.dependencies.store.loadGame(gameId);
        if (previous) await this.saveChanges([{ previous, next: null }]);
        return previous;
      }),
    );
  }

  restoreGames(states: readonly GameState[]): Promise<void> {
    return this.queue.enqueueTask(() => this.saveChanges(states.map((next) => ({ previous: null, next }))));
  }

  /** `resolution` applies to `controller` only, and only if its game is still the unfinished one. */
  private saveAfterResolving(
    controller: GameController | null,
    resolution: UnfinishedGameResolution | undefined,
    change: GameChange,
  ): Promise<void> {
    return this.runWhileSuspended(controller, () => {
      if (!controller || !resolution || controller !== this.unfinishedGame.getState()) {
        return this.saveChanges([change]);
      }
      const previous = controller.getSavedState();
      const endCommand = controller.createCommand({ type: 'end_game' });
      const next = resolution === 'end' ? applyCommand(previous, endCommand).state : null;
      return this.saveChanges([{ previous, next }, change]);
    });
  }

  /** Keeps `controller` from writing during `task`. The controller of a deleted game stays suspended. */
  private async runWhileSuspended<Result>(
    controller: GameController | null,
    task: () => Promise<Result>,
  ): Promise<Result> {
    await controller?.suspendWrites();
    try {
      return await task();
    } finally {
      if (controller && this.isRegistered(controller)) controller.resumeWrites();
    }
  }

  private isRegistered(controller: GameController): boolean {
    return this.findLoadedGame(controller.getState().game.id) === controller;
  }

  private async saveChanges(changes: readonly GameChange[]): Promise<void> {
    await this.dependencies.store.saveGames(changes);
    this.dependencies.toasts.hideToast(SAVE_FAILURE_TOAST_ID);
    for (const { previous, next } of changes) {
      const controller = previous && this.findLoadedGame(previous.game.id);
      if (controller && next) controller.replaceSavedState(next);
      else if (controller) this.unregisterGame(controller);
      else if (next) this.registerGame(next);
    }
    this.dependencies.onFinishedGamesChanged();
  }

  private registerGame(state: GameState): GameController {
    const loaded = this.findLoadedGame(state.game.id);
    if (loaded) return loaded;

    const controller = new GameController(state, this.dependencies);
    this.controllers.set(state.game.id, controller);
    controller.snapshots.subscribe(({ savedState }, { savedState: previous }) => {
      if (savedState === previous || (savedState.game.status !== 'final' && previous.game.status !== 'final'))
        return;
      this.publishUnfinishedGame();
      this.dependencies.onFinishedGamesChanged();
    });
    this.dependencies.onControllerCreated(controller);
    this.publishUnfinishedGame();
    controller.advanceClock();
    return controller;
  }

  private unregisterGame(controller: GameController): void {
    this.controllers.delete(controller.getState().game.id);
    this.publishUnfinishedGame();
  }

  private publishUnfinishedGame(): void {
    const unfinished = [...this.controllers.values()].find(
      (controller) => controller.getSavedState().game.status !== 'final',
    );
    this.unfinishedGame.setState(unfinished ?? null, true);
  }
}
