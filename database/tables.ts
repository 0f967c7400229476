import type { Game, GameEvent, Penalty, Settings } from '@/domain/types';

import type { SqlConnection, SqlValue } from './SqlConnection';

/** Column names equal field names. SQLite has no boolean type, so those columns are listed. */
interface Table<Entity> {
  name: string;
  booleanColumns: readonly (keyof Entity & string)[];
}

export const GAMES: Table<Game> = { name: 'games', booleanColumns: ['clockRunning', 'endedEarly'] };
export const EVENTS: Table<GameEvent> = {
  name: 'events',
  booleanColumns: ['penaltyShot', 'emptyNet', 'undone', 'scored'],
};
export const PENALTIES: Table<Penalty> = { name: 'penalties', booleanColumns: ['reducesSkaters'] };
export const SETTINGS: Table<Settings & { id: 1 }> = {
  name: 'settings',
  booleanColumns: ['haptics', 'horn'],
};

export async function selectRows<Entity>(
  connection: SqlConnection,
  table: Table<Entity>,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<Entity[]> {
  const sql = `SELECT ${table.name}.* FROM ${table.name} ${clauses}`;
  const rows = await connection.getAllAsync<Record<string, SqlValue | boolean>>(sql, parameters);
  for (const row of rows) {
    for (const column of table.booleanColumns) row[column] = row[column] === 1;
  }
  return rows as Entity[];
}

export async function upsertRow<Entity extends object>(
  connection: SqlConnection,
  table: Table<Entity>,
  entity: Entity,
): Promise<void> {
  const columns = Object.keys(entity);
  const values = Object.values(entity) as (SqlValue | boolean)[];
  await connection.runAsync(
    `INSERT INTO ${table.name} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})
     ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`,
    values.map((value) => (typeof value === 'boolean' ? Number(value) : value)),
  );
}

/** Deletes the rows that `next` lacks, and writes those whose object identity changed. */
export async function writeChangedRows<Entity extends { id: string }>(
  connection: SqlConnection,
  table: Table<Entity>,
  previous: readonly Entity[],
  next: readonly Entity[],
): Promise<void> {
  // Most commands append, so the common prefix covers nearly all rows.
  let prefixLength = 0;
  while (prefixLength < next.length && previous[prefixLength] === next[prefixLength]) prefixLength += 1;

  const unmatchedById = new Map(previous.slice(prefixLength).map((entity) => [entity.id, entity]));
  for (const entity of next.slice(prefixLength)) {
    if (unmatchedById.get(entity.id) !== entity) await upsertRow(connection, table, entity);
    unmatchedById.delete(entity.id);
  }
  for (const id of unmatchedById.keys()) {
    await connection.runAsync(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
  }
}
