import type { Services } from '@/api/services';
import type { Database, SqlTask } from '@/data/database/database';
import { NewerDatabaseError } from '@/data/database/errors';
import { openDatabase } from '@/data/database/open-database';
import { defineStore } from './define-store';
import { runIndependentSteps } from './independent-steps';

/** A `corrupt` database opens, but has pages that cannot be read. */
export type FailureReason = 'newerVersion' | 'unreadable' | 'corrupt';

type DatabaseConnection =
  { status: 'opening' } | { status: 'open'; database: Database } | { status: 'failed'; reason: FailureReason };

interface DatabaseState {
  connection: DatabaseConnection;
  replacementCount: number;
  connectDatabase: () => Promise<void>;
  /** Shows the recovery screen for a corrupt database. `connectDatabase` returns to the app. */
  markDatabaseCorrupt: () => void;
  /** Archives the database file and continues with a new one, which `populate` fills in one transaction. */
  replaceDatabase: (populate: SqlTask<unknown>) => Promise<void>;
}

/** A step that fails is reported and does not block the launch. */
async function prepareStorage({ databaseStorage, fileStorage, secureStorage, crashReporter }: Services): Promise<void> {
  await runIndependentSteps(crashReporter, [
    () => databaseStorage.excludeFromCloudBackup(),
    // An app that received an export can read it after the share sheet closes, so it is kept until now.
    () => fileStorage.deleteExports(),
    async () => {
      // The iOS keychain outlives an uninstall.
      if (databaseStorage.hasDatabase()) return;
      await Promise.all([secureStorage.deleteItem('appLock'), secureStorage.deleteItem('entitlement')]);
    },
  ]);
}

export const useDatabaseStore = defineStore<DatabaseState>((services) => (set, get) => ({
  connection: { status: 'opening' },
  replacementCount: 0,
  async connectDatabase() {
    await prepareStorage(services);
    try {
      const database = await openDatabase(await services.databaseStorage.openConnection());
      set({ connection: { status: 'open', database } });
    } catch (error) {
      services.crashReporter.reportError(error);
      const reason = error instanceof NewerDatabaseError ? 'newerVersion' : 'unreadable';
      set({ connection: { status: 'failed', reason } });
    }
  },
  markDatabaseCorrupt: () => set({ connection: { status: 'failed', reason: 'corrupt' } }),
  async replaceDatabase(populate) {
    await services.databaseStorage.replaceDatabase(async (sql) => {
      await (await openDatabase(sql)).write(populate);
    });
    set({ connection: { status: 'opening' }, replacementCount: get().replacementCount + 1 });
    await get().connectDatabase();
  },
}));

export function useDatabase(): Database {
  const connection = useDatabaseStore((state) => state.connection);
  if (connection.status !== 'open') throw new Error(`useDatabase was called with status ${connection.status}`);
  return connection.database;
}
