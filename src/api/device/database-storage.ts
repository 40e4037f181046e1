import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '@/data/database/database';

export const DATABASE_FILE_NAME = 'lulltide.db';

export interface DatabaseStorage {
  openConnection(): Promise<Sql>;
}

export const expoDatabaseStorage: DatabaseStorage = {
  openConnection: () => openDatabaseAsync(DATABASE_FILE_NAME),
};
