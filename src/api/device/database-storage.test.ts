import { Platform } from 'react-native';
import type { DatabaseStorage } from './database-storage';

const DIRECTORY_URI = 'file:///documents/SQLite';
const mockExcludeDirectory = jest.fn();
const mockOpenDatabase = jest.fn();

jest.mock('expo-file-system', () => jest.requireActual('@dev/testing/mock-file-system'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: mockOpenDatabase }));
jest.mock('expo', () => ({
  requireNativeModule: (name: string) =>
    name === 'BackupExclusion' ? { excludeDirectory: mockExcludeDirectory } : null,
}));

let storage: DatabaseStorage;
let files: Map<string, string>;
let closedFileNames: string[];

function writeFiles(contentByName: Record<string, string>) {
  for (const [name, content] of Object.entries(contentByName)) files.set(`${DIRECTORY_URI}/${name}`, content);
}

function readFiles() {
  return Object.fromEntries([...files].map(([uri, content]) => [uri.replace(`${DIRECTORY_URI}/`, ''), content]));
}

function rejectWithFullDisk() {
  return Promise.reject(new Error('disk is full'));
}

beforeEach(() => {
  // The adapter keeps its connection in module state.
  jest.resetModules();
  jest.clearAllMocks();
  storage = jest.requireActual('./database-storage').expoDatabaseStorage;
  files = jest.requireMock('expo-file-system').mockFileSystem.files;
  closedFileNames = [];
  mockOpenDatabase.mockImplementation(async (fileName: string) => {
    writeFiles({ [fileName]: readFiles()[fileName] ?? 'new' });
    return { closeAsync: async () => void closedFileNames.push(fileName) };
  });
});

test('the database and download directories are excluded from backup on iOS only', () => {
  storage.excludeFromCloudBackup();

  const expectedUris = Platform.OS === 'ios' ? [DIRECTORY_URI, 'file:///documents/routines'] : [];
  expect(mockExcludeDirectory.mock.calls.flat()).toEqual(expectedUris);
});

test('the database exists only once it has been opened', async () => {
  expect(storage.hasDatabase()).toBe(false);

  await storage.openConnection();

  expect(storage.hasDatabase()).toBe(true);
});

test('a second call reuses the connection', async () => {
  expect(await storage.openConnection()).toBe(await storage.openConnection());
});

test('a failed open is tried again', async () => {
  mockOpenDatabase.mockRejectedValueOnce(new Error('unable to open database file'));
  await expect(storage.openConnection()).rejects.toThrow('unable to open');

  await expect(storage.openConnection()).resolves.toBeDefined();
});

test('replacing archives the previous file with its journal', async () => {
  writeFiles({ 'lulltide.db': 'old', 'lulltide.db-journal': 'journal' });

  await storage.replaceDatabase(async () => undefined);

  expect(readFiles()).toEqual({ 'lulltide.db': 'new', 'archived-1.db': 'old', 'archived-1.db-journal': 'journal' });
});

test('replacing keeps an earlier archive', async () => {
  writeFiles({ 'lulltide.db': 'old', 'archived-1.db': 'older' });

  await storage.replaceDatabase(async () => undefined);

  expect(readFiles()).toEqual({ 'lulltide.db': 'new', 'archived-1.db': 'older', 'archived-2.db': 'old' });
});

test('replacing closes both files', async () => {
  await storage.openConnection();

  await storage.replaceDatabase(async () => undefined);

  expect(closedFileNames).toEqual(['replacement.db', 'lulltide.db']);
});

test('the connection after a replacement is a new one', async () => {
  const previousConnection = await storage.openConnection();

  await storage.replaceDatabase(async () => undefined);

  expect(await storage.openConnection()).not.toBe(previousConnection);
});

test('a failed replacement leaves the database file unchanged', async () => {
  writeFiles({ 'lulltide.db': 'old' });

  await expect(storage.replaceDatabase(rejectWithFullDisk)).rejects.toThrow('disk is full');

  expect(readFiles()['lulltide.db']).toBe('old');
});

test('a failed replacement closes its own file and leaves the connection open', async () => {
  await storage.openConnection();

  await expect(storage.replaceDatabase(rejectWithFullDisk)).rejects.toThrow('disk is full');

  expect(closedFileNames).toEqual(['replacement.db']);
});

test('a replacement does not reuse the file of an interrupted one', async () => {
  writeFiles({ 'replacement.db': 'partial', 'replacement.db-journal': 'journal' });

  await storage.replaceDatabase(async () => undefined);

  expect(readFiles()).toEqual({ 'lulltide.db': 'new' });
});

test('deleting the archives leaves only the current database', async () => {
  writeFiles({ 'lulltide.db': 'current', 'archived-1.db': '', 'archived-1.db-journal': '', 'replacement.db': '' });

  await storage.deleteArchivedDatabases();

  expect(readFiles()).toEqual({ 'lulltide.db': 'current' });
});
