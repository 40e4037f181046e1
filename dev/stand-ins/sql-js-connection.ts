import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import type { Sql } from '@/data/database/database';

const sqlJsPromise = initSqlJs({
  wasmBinary: new Uint8Array(readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'))).buffer,
});

export interface SqlJsConnection extends Sql {
  /** Returns the bytes of the database file. sql.js reopens the file for this, which resets pragmas. */
  exportBytes(): Uint8Array;
}

/** Opens an in-memory SQLite database in Node, empty or from `bytes`. */
export async function openSqlJsConnection(bytes?: Uint8Array): Promise<SqlJsConnection> {
  const database = new (await sqlJsPromise).Database(bytes);
  return {
    async execAsync(source) {
      database.exec(source);
    },
    runAsync: async (source, parameters) => database.run(source, parameters),
    async getAllAsync<Row>(source: string, parameters: Parameters<Sql['getAllAsync']>[1]) {
      const statement = database.prepare(source, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    exportBytes: () => database.export(),
  };
}
