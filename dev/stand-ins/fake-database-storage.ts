import type { DatabaseStorage } from '@/api/device/database-storage';
import { openSqlJsConnection, type SqlJsConnection } from './sql-js-connection';

export interface FakeDatabaseStorage extends DatabaseStorage {
  archivedConnections: SqlJsConnection[];
  openConnection(): Promise<SqlJsConnection>;
}

/** Keeps one in-memory database across launches. Without `fileBytes`, no database file exists at first. */
export function createFakeDatabaseStorage(fileBytes?: Uint8Array): FakeDatabaseStorage {
  const archivedConnections: SqlJsConnection[] = [];
  let connection = fileBytes && openSqlJsConnection(fileBytes);
  return {
    archivedConnections,
    excludeFromCloudBackup: () => undefined,
    hasDatabase: () => connection !== undefined,
    openConnection: () => (connection ??= openSqlJsConnection()),
    async replaceDatabase(populate) {
      const replacement = await openSqlJsConnection();
      await populate(replacement);
      if (connection) archivedConnections.push(await connection);
      connection = Promise.resolve(replacement);
    },
    async deleteArchivedDatabases() {
      archivedConnections.length = 0;
    },
  };
}
