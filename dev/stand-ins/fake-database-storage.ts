import type { DatabaseStorage } from '@/api/device/database-storage';
import { openSqlJsConnection, type SqlJsConnection } from './sql-js-connection';

export interface FakeDatabaseStorage extends DatabaseStorage {
  openConnection(): Promise<SqlJsConnection>;
}

/** Keeps one in-memory database across launches. */
export function createFakeDatabaseStorage(): FakeDatabaseStorage {
  let connection: Promise<SqlJsConnection> | undefined;
  return { openConnection: () => (connection ??= openSqlJsConnection()) };
}
