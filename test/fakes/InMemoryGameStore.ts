import type { GameChange, GamePageRequest, GameStore } from '@/database/GameStore';
import { DEFAULT_SETTINGS } from '@/domain/setup/settings';
import type { Game, GameState, Settings } from '@/domain/types';

const getSortKey = ({ createdAt, id }: Pick<Game, 'id' | 'createdAt'>) => `${createdAt} ${id}`;

export class InMemoryGameStore implements GameStore {
  private games = new Map<string, GameState>();
  private settings = DEFAULT_SETTINGS;
  private shouldFailWrite = false;

  failNextWrite() {
    this.shouldFailWrite = true;
  }

  open() {
    return Promise.resolve();
  }

  loadGame(gameId: string) {
    return Promise.resolve(this.games.get(gameId) ?? null);
  }

  loadUnfinishedGame() {
    return Promise.resolve([...this.games.values()].find(({ game }) => game.status !== 'final') ?? null);
  }

  listFinishedGames({ limit, after }: GamePageRequest) {
    const games = [...this.games.values()]
      .map(({ game }) => game)
      .filter((game) => game.status === 'final' && (!after || getSortKey(game) < getSortKey(after)))
      .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
    return Promise.resolve(games.slice(0, limit));
  }

  async saveGames(changes: readonly GameChange[]) {
    await this.beginWrite();
    const games = new Map(this.games);
    for (const { previous, next } of changes) {
      if (next) games.set(next.game.id, next);
      else if (previous) games.delete(previous.game.id);
    }
    const unfinishedCount = [...games.values()].filter(({ game }) => game.status !== 'final').length;
    if (unfinishedCount > 1) throw new Error(`unfinishedCount ${unfinishedCount} exceeds 1`);
    this.games = games;
  }

  loadSettings() {
    return Promise.resolve(this.settings);
  }

  async saveSettings(settings: Settings) {
    await this.beginWrite();
    this.settings = settings;
  }

  private beginWrite() {
    const shouldFail = this.shouldFailWrite;
    this.shouldFailWrite = false;
    return shouldFail ? Promise.reject(new Error('Injected write failure')) : Promise.resolve();
  }
}
