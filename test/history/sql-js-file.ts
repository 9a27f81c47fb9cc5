import initSqlJs, { type Database } from 'sql.js';

import type { SqliteFile } from '../../src/features/history/storage/sqlite-history-storage';

/** Real SQLite, compiled to WebAssembly, behind expo-sqlite's interface. The file is in memory. */
export async function createSqlJsFile(initialBytes?: Uint8Array) {
  const SQL = await initSqlJs();
  let database: Database = new SQL.Database(initialBytes);

  const file: SqliteFile = {
    open: async () => ({
      execAsync: async (source) => void database.exec(source),
      runAsync: async (source, params) => database.run(source, params),
      async getAllAsync<Row>(source: string, params: (string | number | null)[]) {
        const statement = database.prepare(source, params);
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        statement.free();
        return rows;
      },
      closeAsync: async () => undefined,
    }),
    async delete() {
      database = new SQL.Database();
    },
  };
  return { ...file, getDatabase: () => database };
}
