import type { GameChange, GamePageRequest } from '@/database/GameStore';
import { SqliteGameStore } from '@/database/SqliteGameStore';
import type { Game, GameState, Settings } from '@/domain/types';
import { openDeviceDatabase } from '@/services/device/openDeviceDatabase';

import { type Failures, throwIfEnabled } from '../failures';
import type { LaunchOptions } from '../launchOptions';
import { seedStore } from '../samples/seedStore';

/** The real SQLite store, with the sample games and simulated failures that the launch options request. */
export class DevGameStore extends SqliteGameStore {
  /** False until `open` has seeded the store. Simulated read and write failures do not apply to seeding. */
  private isSeedingComplete = false;
  private writeCount = 0;

  constructor(private readonly launchOptions: LaunchOptions) {
    super(openDeviceDatabase);
  }

  override async open(): Promise<void> {
    throwIfEnabled(this.launchOptions.failures, 'failOpen');
    await super.open();

    const { seedName } = this.launchOptions;
    if (seedName !== null && !this.isSeedingComplete && (await this.isEmpty())) {
      // expo-sqlite returns the connection that the store has already opened.
      await seedStore(this, await openDeviceDatabase(), seedName, Date.now());
    }
    this.isSeedingComplete = true;
  }

  override async loadGame(gameId: string): Promise<GameState | null> {
    await this.simulateReadFailures();
    return super.loadGame(gameId);
  }

  override async listFinishedGames(request: GamePageRequest): Promise<Game[]> {
    await this.simulateReadFailures();
    return super.listFinishedGames(request);
  }

  override async saveGames(changes: readonly GameChange[]): Promise<void> {
    this.simulateFailure('failWrites');
    this.writeCount += 1;
    return super.saveGames(changes);
  }

  override async saveSettings(settings: Settings): Promise<void> {
    this.simulateFailure('failWrites');
    return super.saveSettings(settings);
  }

  /** A read waits in the store's queue behind every write, and each write can start another. */
  async waitForWrites(): Promise<void> {
    const startCount = this.writeCount;
    await this.loadSettings();
    if (this.writeCount > startCount) await this.waitForWrites();
  }

  private async simulateReadFailures(): Promise<void> {
    this.simulateFailure('failReads');
    if (this.isSeedingComplete && this.launchOptions.failures.stallReads) await new Promise(() => undefined);
  }

  private simulateFailure(name: keyof Failures): void {
    if (this.isSeedingComplete) throwIfEnabled(this.launchOptions.failures, name);
  }

  private async isEmpty(): Promise<boolean> {
    const finishedGames = await this.listFinishedGames({ limit: 1 });
    return finishedGames.length === 0 && (await this.loadUnfinishedGame()) === null;
  }
}
