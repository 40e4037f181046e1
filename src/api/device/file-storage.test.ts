import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { mockFileSystem } from '@dev/testing/mock-file-system';
import { expoFileStorage } from './file-storage';

jest.mock('expo-file-system', () => jest.requireActual('@dev/testing/mock-file-system'));

const PICKED_URI = 'file:///picked/backup.json';

function pickFile() {
  mockFileSystem.files.set(PICKED_URI, '{}');
  jest.mocked(File.pickFileAsync).mockResolvedValue({ result: new File(PICKED_URI), canceled: false });
  return expoFileStorage.pickFile();
}

beforeEach(() => mockFileSystem.reset());

test('an export is written to the cache', () => {
  const uri = expoFileStorage.writeExport('backup.json', '{}');

  expect(uri).toBe('file:///cache/exports/backup.json');
  expect(mockFileSystem.files.get(uri)).toBe('{}');
});

test('deleting exports leaves the rest of the cache', () => {
  expoFileStorage.writeExport('backup.json', '{}');
  mockFileSystem.files.set('file:///cache/image.jpg', '');

  expoFileStorage.deleteExports();

  expect([...mockFileSystem.files.keys()]).toEqual(['file:///cache/image.jpg']);
});

test('deleting exports succeeds when there has been none', () => {
  expect(() => expoFileStorage.deleteExports()).not.toThrow();
});

test('the picker accepts every file type', async () => {
  await pickFile();

  expect(File.pickFileAsync).toHaveBeenLastCalledWith({ mimeTypes: '*/*' });
});

test('a picked file has its size and bytes', async () => {
  const file = await pickFile();

  expect(file?.sizeBytes).toBe(2);
  expect(Buffer.from(await file!.readBytes()).toString()).toBe('{}');
});

test('a cancelled picker gives null', async () => {
  jest.mocked(File.pickFileAsync).mockResolvedValue({ result: null, canceled: true });

  expect(await expoFileStorage.pickFile()).toBeNull();
});

test('the picked file is deleted on iOS, where it is a copy, and kept on Android', async () => {
  const file = await pickFile();

  file?.deleteTemporaryCopy();

  expect(mockFileSystem.files.has(PICKED_URI)).toBe(Platform.OS === 'android');
});
