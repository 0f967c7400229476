import type { Game, GameState, Settings } from '@/domain/types';

/** `previous` is the stored state, or null to insert the game. `next` is null to delete it. */
export interface GameChange {
  previous: GameState | null;
  next: GameState | null;
}

export interface GamePageRequest {
  limit: number;
  /** The last game of the previous page. */
  after?: Pick<Game, 'id' | 'createdAt'>;
}

export interface GameStore {
  /** Connects and migrates. It can be called again after it rejects. */
  open(): Promise<void>;
  loadGame(gameId: string): Promise<GameState | null>;
  loadUnfinishedGame(): Promise<GameState | null>;
  /** Newest first. Reads no events. */
  listFinishedGames(request: GamePageRequest): Promise<Game[]>;
  /** Applies `changes` in order, in one transaction. */
  saveGames(changes: readonly GameChange[]): Promise<void>;
  loadSettings(): Promise<Settings>;
  saveSettings(settings: Settings): Promise<void>;
}
