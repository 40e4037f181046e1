import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { DatabaseStorage } from '@/api/device/database-storage';
import type { Sql } from '@/data/database/database';
import { CORRUPTION_ERROR_TEXT, NewerDatabaseError } from '@/data/database/errors';
import { MIGRATIONS } from '@/data/database/migrations';
import { createOption, describeFault, type Option } from '../stand-ins/option';

const FILE_NAME_KEY = 'databaseFileName';
const DEFAULT_FILE_NAME = 'lulltide.db';
const ALTERNATE_FILE_NAME = 'lulltide-alternate.db';

interface BrowserDatabaseStorage extends DatabaseStorage {
  options: { state: Option<'working' | 'full' | 'unreadable' | 'corrupt' | 'newer version'> };
}

/** The browser cannot rename a database, so the current file and the archived one swap between two names. */
function getFileNames(): { current: string; archived: string } {
  const current = localStorage.getItem(FILE_NAME_KEY) ?? DEFAULT_FILE_NAME;
  return { current, archived: current === DEFAULT_FILE_NAME ? ALTERNATE_FILE_NAME : DEFAULT_FILE_NAME };
}

/** The browser build of expo-sqlite, with faults that the developer menu can turn on. */
export function createBrowserDatabaseStorage(): BrowserDatabaseStorage {
  const state = createOption('Database', ['working', 'full', 'unreadable', 'corrupt', 'newer version']);
  let currentConnection: SQLiteDatabase | null = null;

  function rejectWithFault(): Promise<never> {
    return Promise.reject(new Error(state.get() === 'corrupt' ? CORRUPTION_ERROR_TEXT : describeFault(state)));
  }

  return {
    options: { state },
    excludeFromCloudBackup: () => undefined,
    hasDatabase: () => localStorage.getItem(FILE_NAME_KEY) !== null,
    async openConnection(): Promise<Sql> {
      if (state.get() === 'newer version') throw new NewerDatabaseError(MIGRATIONS.length + 1, MIGRATIONS.length);
      const { current } = getFileNames();
      const connection = (currentConnection ??= await openDatabaseAsync(current));
      localStorage.setItem(FILE_NAME_KEY, current);
      return {
        execAsync: (source) => connection.execAsync(source),
        runAsync: (source, parameters) =>
          state.get() === 'working' ? connection.runAsync(source, parameters) : rejectWithFault(),
        getAllAsync: (source, parameters) =>
          ['unreadable', 'corrupt'].includes(state.get())
            ? rejectWithFault()
            : connection.getAllAsync(source, parameters),
      };
    },
    async replaceDatabase(populate) {
      const { archived } = getFileNames();
      await deleteDatabaseAsync(archived);
      const replacement = await openDatabaseAsync(archived);
      await populate(replacement).finally(() => replacement.closeAsync());
      await currentConnection?.closeAsync();
      currentConnection = null;
      localStorage.setItem(FILE_NAME_KEY, archived);
      state.set('working');
    },
    deleteArchivedDatabases: () => deleteDatabaseAsync(getFileNames().archived),
  };
}
