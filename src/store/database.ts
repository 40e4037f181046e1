import type { Database } from '@/data/database/database';
import { NewerDatabaseError, openDatabase } from '@/data/database/open-database';
import { defineStore } from './define-store';

export type DatabaseConnection =
  | { status: 'opening' }
  | { status: 'open'; database: Database }
  | { status: 'failed'; reason: 'newerVersion' | 'unreadable' };

interface DatabaseState {
  connection: DatabaseConnection;
  connectDatabase: () => Promise<void>;
}

export const useDatabaseStore = defineStore<DatabaseState>(({ databaseStorage, crashReporter }) => (set) => ({
  connection: { status: 'opening' },
  async connectDatabase() {
    try {
      const database = await openDatabase(await databaseStorage.openConnection());
      set({ connection: { status: 'open', database } });
    } catch (error) {
      crashReporter.reportError(error);
      const reason = error instanceof NewerDatabaseError ? 'newerVersion' : 'unreadable';
      set({ connection: { status: 'failed', reason } });
    }
  },
}));

export function useDatabase(): Database {
  const connection = useDatabaseStore((state) => state.connection);
  if (connection.status !== 'open') throw new Error(`useDatabase was called with status ${connection.status}`);
  return connection.database;
}
