import { openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseStorage } from '@/api/device/database-storage';
import type { Sql } from '@/data/database/database';
import { createOption, type Option } from '../stand-ins/option';

interface BrowserDatabaseStorage extends DatabaseStorage {
  options: { state: Option<'working' | 'full' | 'unreadable'> };
}

/** The browser build of expo-sqlite, with faults that the developer menu can turn on. */
export function createBrowserDatabaseStorage(): BrowserDatabaseStorage {
  const state = createOption('Database', ['working', 'full', 'unreadable']);
  const rejectWithState = (): Promise<never> => Promise.reject(new Error(`Option Database is ${state.get()}`));
  return {
    options: { state },
    async openConnection(): Promise<Sql> {
      const connection = await openDatabaseAsync('lulltide.db');
      return {
        execAsync: (source) => connection.execAsync(source),
        runAsync: (source, parameters) =>
          state.get() === 'working' ? connection.runAsync(source, parameters) : rejectWithState(),
        getAllAsync: (source, parameters) =>
          state.get() === 'unreadable' ? rejectWithState() : connection.getAllAsync(source, parameters),
      };
    },
  };
}
