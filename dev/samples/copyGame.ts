import type { SqlConnection } from '@/database/SqlConnection';

const UPDATES_BY_TABLE = {
  games: "createdAt = strftime('%Y-%m-%dT%H:%M:%fZ', createdAt, -copyIndex || ' days')",
  events: "gameId = gameId || ':' || copyIndex",
  penalties: "gameId = gameId || ':' || copyIndex, eventId = eventId || ':' || copyIndex",
};

/** Copies a finished game inside SQLite, one copy for each earlier day. Saving thousands row by row takes minutes. */
export function copyGame(connection: SqlConnection, gameId: string, copyCount: number): Promise<void> {
  return connection.withTransactionAsync(async () => {
    for (const [table, updates] of Object.entries(UPDATES_BY_TABLE)) {
      await connection.runAsync(
        `CREATE TABLE copies AS
         WITH RECURSIVE numbers (copyIndex) AS (SELECT 1 UNION ALL SELECT copyIndex + 1 FROM numbers LIMIT ?)
         SELECT * FROM numbers, ${table} WHERE ${table === 'games' ? 'id' : 'gameId'} = ?`,
        [copyCount, gameId],
      );
      await connection.execAsync(`
        UPDATE copies SET id = id || ':' || copyIndex, ${updates};
        ALTER TABLE copies DROP COLUMN copyIndex;
        INSERT INTO ${table} SELECT * FROM copies;
        DROP TABLE copies;`);
    }
  });
}
