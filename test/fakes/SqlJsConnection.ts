import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '@/database/SqlConnection';

const sqlJsModule = initSqlJs();

/** Real SQLite, in memory, behind the calls that the app makes to expo-sqlite. */
export class SqlJsConnection implements SqlConnection {
  /** Every statement that was attempted, including BEGIN and COMMIT. */
  readonly statements: string[] = [];
  /** A statement for which this returns true throws instead of running. */
  shouldFailStatement: (sql: string) => boolean = () => false;

  private constructor(readonly database: Database) {}

  static async createConnection(fileBytes?: Uint8Array) {
    const { Database } = await sqlJsModule;
    return new SqlJsConnection(new Database(fileBytes));
  }

  failNextWrite() {
    this.shouldFailStatement = (sql) => {
      if (!/^(INSERT|DELETE)/.test(sql)) return false;
      this.shouldFailStatement = () => false;
      return true;
    };
  }

  execAsync(sql: string) {
    return this.runStatement(sql, () => void this.database.exec(sql));
  }

  runAsync(sql: string, parameters: SqlValue[]) {
    return this.runStatement(sql, () => void this.database.run(sql, parameters));
  }

  getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
    return this.runStatement(sql, () => {
      const statement = this.database.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    });
  }

  /** Issues the same statements as expo-sqlite's method of this name. */
  async withTransactionAsync(task: () => Promise<void>) {
    try {
      await this.execAsync('BEGIN');
      await task();
      await this.execAsync('COMMIT');
    } catch (error) {
      await this.execAsync('ROLLBACK');
      throw error;
    }
  }

  /** The database stays open, so that it can stand for the file across a restart. */
  closeAsync() {
    return Promise.resolve();
  }

  private async runStatement<Result>(sql: string, execute: () => Result) {
    await Promise.resolve();
    this.statements.push(sql);
    if (this.shouldFailStatement(sql)) throw new Error(`Injected failure in statement: ${sql}`);
    return execute();
  }
}
