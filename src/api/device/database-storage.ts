import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { Sql, SqlTask } from '@/data/database/database';
import { excludeDirectoryFromBackup } from '../../../modules/backup-exclusion';
import { DOWNLOAD_DIRECTORY_NAME } from './download-storage';

const DATABASE_FILE_NAME = 'lulltide.db';

/** The default directory of expo-sqlite, under the documents directory. */
const DATABASE_DIRECTORY_NAME = 'SQLite';
const REPLACEMENT_FILE_NAME = 'replacement.db';

export interface DatabaseStorage {
  /** Keeps the database and the downloads out of the phone's cloud backup. */
  excludeFromCloudBackup(): void;
  hasDatabase(): boolean;
  /** Returns the one connection, creating the database file if needed. */
  openConnection(): Promise<Sql>;
  /**
   * Runs `populate` on a new database file, which then takes the place of the current one. The current
   * file is archived under another name and its connection is closed. If `populate` rejects, nothing changes.
   */
  replaceDatabase(populate: SqlTask<void>): Promise<void>;
  deleteArchivedDatabases(): Promise<void>;
}

function listDatabaseFiles(): (Directory | File)[] {
  const directory = new Directory(Paths.document, DATABASE_DIRECTORY_NAME);
  return directory.exists ? directory.list() : [];
}

/** Lists the database `fileName` with its `-journal`, `-wal` and `-shm` files. */
function listFilesOfDatabase(fileName: string): (Directory | File)[] {
  return listDatabaseFiles().filter((file) => file.name.startsWith(fileName));
}

function renameDatabase(fileName: string, newFileName: string): void {
  for (const file of listFilesOfDatabase(fileName)) file.rename(file.name.replace(fileName, newFileName));
}

function deleteDatabase(fileName: string): void {
  for (const file of listFilesOfDatabase(fileName)) file.delete();
}

function findUnusedArchiveName(): string {
  for (let index = 1; ; index += 1) {
    const fileName = `archived-${index}.db`;
    if (listFilesOfDatabase(fileName).length === 0) return fileName;
  }
}

async function createReplacement(populate: SqlTask<void>): Promise<void> {
  // An interrupted attempt can have left one behind.
  deleteDatabase(REPLACEMENT_FILE_NAME);
  const replacement = await openDatabaseAsync(REPLACEMENT_FILE_NAME);
  try {
    await populate(replacement);
  } finally {
    await replacement.closeAsync();
  }
}

// expo-sqlite counts the calls that open a file, and closes the file only after as many calls to close it.
let connection: SQLiteDatabase | null = null;

export const expoDatabaseStorage: DatabaseStorage = {
  excludeFromCloudBackup() {
    // On Android, the manifest's backup rules do this.
    if (Platform.OS !== 'ios') return;
    for (const name of [DATABASE_DIRECTORY_NAME, DOWNLOAD_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.document, name);
      directory.create({ idempotent: true });
      excludeDirectoryFromBackup(directory.uri);
    }
  },
  hasDatabase: () => new File(Paths.document, DATABASE_DIRECTORY_NAME, DATABASE_FILE_NAME).exists,
  openConnection: async () => (connection ??= await openDatabaseAsync(DATABASE_FILE_NAME)),
  async replaceDatabase(populate) {
    await createReplacement(populate);
    const previousConnection = connection;
    connection = null;
    await previousConnection?.closeAsync();
    renameDatabase(DATABASE_FILE_NAME, findUnusedArchiveName());
    renameDatabase(REPLACEMENT_FILE_NAME, DATABASE_FILE_NAME);
  },
  async deleteArchivedDatabases() {
    for (const file of listDatabaseFiles()) {
      if (!file.name.startsWith(DATABASE_FILE_NAME)) file.delete();
    }
  },
};
