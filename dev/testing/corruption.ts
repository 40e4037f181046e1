import type { SqlJsConnection } from '../stand-ins/sql-js-connection';

/** Returns the bytes of the database file, with the root page of `tableName` overwritten. */
export async function exportWithCorruptTable(connection: SqlJsConnection, tableName: string) {
  const [{ start, end }] = await connection.getAllAsync(
    `SELECT (rootpage - 1) * page_size AS start, rootpage * page_size AS end
     FROM sqlite_schema, pragma_page_size WHERE name = ?`,
    [tableName],
  );
  return connection.exportBytes().fill(7, start, end);
}
