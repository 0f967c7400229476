import { DEFAULT_SETTINGS } from '@/domain/setup/settings';
import { settingsSchema } from '@/domain/setup/settingsSchema';
import type { Game, GameState, Settings } from '@/domain/types';

import type { GameChange, GamePageRequest, GameStore } from './GameStore';
import { migrateDatabase } from './migrations';
import type { SqlConnection, SqlValue } from './SqlConnection';
import { EVENTS, GAMES, PENALTIES, SETTINGS, selectRows, upsertRow, writeChangedRows } from './tables';
import { TaskQueue } from './TaskQueue';

export class SqliteGameStore implements GameStore {
  private connection: SqlConnection | null = null;
  /** Serializes all access: overlapping transactions on one connection are not atomic. */
  private readonly queue = new TaskQueue();

  constructor(private readonly openConnection: () => Promise<SqlConnection>) {}

  open(): Promise<void> {
    return this.queue.enqueueTask(async () => {
      if (this.connection) return;
      const connection = await this.openConnection();
      try {
        await migrateDatabase(connection);
      } catch (error) {
        await connection.closeAsync();
        throw error;
      }
      this.connection = connection;
    });
  }

  loadGame(gameId: string): Promise<GameState | null> {
    return this.selectGameState('WHERE id = ?', [gameId]);
  }

  loadUnfinishedGame(): Promise<GameState | null> {
    return this.selectGameState("WHERE status <> 'final'", []);
  }

  listFinishedGames({ limit, after }: GamePageRequest): Promise<Game[]> {
    const cursorCondition = after ? 'AND (createdAt, id) < (?, ?)' : '';
    return this.runWithConnection((connection) =>
      selectRows(
        connection,
        GAMES,
        `WHERE status = 'final' ${cursorCondition} ORDER BY createdAt DESC, id DESC LIMIT ?`,
        after ? [after.createdAt, after.id, limit] : [limit],
      ),
    );
  }

  saveGames(changes: readonly GameChange[]): Promise<void> {
    return this.runWithConnection((connection) =>
      connection.withTransactionAsync(async () => {
        for (const change of changes) await writeGameChange(connection, change);
      }),
    );
  }

  loadSettings(): Promise<Settings> {
    return this.runWithConnection(async (connection) => {
      const [row] = await selectRows(connection, SETTINGS, '');
      return row ? settingsSchema.parse(row) : DEFAULT_SETTINGS;
    });
  }

  saveSettings(settings: Settings): Promise<void> {
    return this.runWithConnection((connection) => upsertRow(connection, SETTINGS, { ...settings, id: 1 }));
  }

  private selectGameState(condition: string, parameters: SqlValue[]): Promise<GameState | null> {
    return this.runWithConnection(async (connection) => {
      const [game] = await selectRows(connection, GAMES, condition, parameters);
      if (!game) return null;
      const events = await selectRows(connection, EVENTS, 'WHERE gameId = ? ORDER BY seq', [game.id]);
      const penalties = await selectRows(
        connection,
        PENALTIES,
        'JOIN events ON events.id = eventId WHERE penalties.gameId = ? ORDER BY seq',
        [game.id],
      );
      return { game, events, penalties };
    });
  }

  private runWithConnection<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.queue.enqueueTask(() => {
      if (!this.connection) throw new Error('SqliteGameStore.open() has not resolved');
      return task(this.connection);
    });
  }
}

async function writeGameChange(connection: SqlConnection, { previous, next }: GameChange): Promise<void> {
  await writeChangedRows(connection, GAMES, previous ? [previous.game] : [], next ? [next.game] : []);
  // Deleting the game row cascades to its events and penalties.
  if (!next) return;
  await writeChangedRows(connection, EVENTS, previous?.events ?? [], next.events);
  await writeChangedRows(connection, PENALTIES, previous?.penalties ?? [], next.penalties);
}
