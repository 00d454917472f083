import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlDatabase } from '../../src/services/device/sqliteTrackBuffer';

/** An in-memory SQLite database with the methods of expo-sqlite that the track buffer calls. */
export async function openSqlJsDatabase(): Promise<SqlDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database();
  const execAsync = async (source: string) => void database.exec(source);
  return {
    execAsync,
    runAsync: async (source, params) => database.run(source, params),
    async getAllAsync<Row>(source: string, params: Parameters<SqlDatabase['runAsync']>[1]) {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(source, params);
      return values.map(
        (row) => Object.fromEntries(columns.map((name, i) => [name, row[i]])) as Row,
      );
    },
    // As in expo-sqlite, a ROLLBACK that fails replaces the original error.
    async withTransactionAsync(task) {
      try {
        await execAsync('BEGIN');
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    },
  };
}
