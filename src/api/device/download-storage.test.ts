import { Directory, File } from 'expo-file-system';
import { mockFileSystem } from '@dev/testing/mock-file-system';
import { expoDownloadStorage } from './download-storage';

jest.mock('expo-file-system', () => jest.requireActual('@dev/testing/mock-file-system'));

const DIRECTORY_URI = 'file:///documents/routines';
const VIDEO_URI = `${DIRECTORY_URI}/video.mp4`;
const downloadMock = jest.fn();
File.downloadFileAsync = downloadMock;

function downloadVideo({ signal = new AbortController().signal, onProgress = jest.fn() } = {}) {
  return expoDownloadStorage.downloadFile({ url: 'https://cdn.test/v.mp4', fileName: 'video.mp4', signal, onProgress });
}

function mockPendingDownload() {
  downloadMock.mockImplementation(
    (_url, _file, options) =>
      new Promise((_resolve, reject) => options.signal.addEventListener('abort', () => reject(new Error('Aborted')))),
  );
}

beforeEach(() => {
  mockFileSystem.reset();
  downloadMock.mockReset().mockResolvedValue({ size: 10 });
});

test('a download goes to the download directory', async () => {
  await downloadVideo();

  expect(downloadMock.mock.calls[0].slice(0, 2)).toMatchObject(['https://cdn.test/v.mp4', { uri: VIDEO_URI }]);
});

test('the first download creates the download directory', async () => {
  await downloadVideo();

  expect(new Directory(DIRECTORY_URI).exists).toBe(true);
});

test('a finished download resolves to its size', async () => {
  await expect(downloadVideo()).resolves.toBe(10);
});

test('progress is reported as the count of written bytes', async () => {
  const onProgress = jest.fn();
  downloadMock.mockImplementation(async (_url, _file, options) => {
    options.onProgress({ bytesWritten: 5, totalBytes: 10 });
    return { size: 10 };
  });

  await downloadVideo({ onProgress });

  expect(onProgress.mock.calls).toEqual([[5]]);
});

test('a failed download rejects', async () => {
  downloadMock.mockRejectedValue(new Error('Status 404'));

  await expect(downloadVideo()).rejects.toThrow('Status 404');
});

test('an aborted download resolves to null', async () => {
  mockPendingDownload();
  const controller = new AbortController();
  const result = downloadVideo({ signal: controller.signal });

  controller.abort();

  await expect(result).resolves.toBeNull();
});

test('deleteAllFiles aborts a download in progress', async () => {
  mockPendingDownload();
  const result = downloadVideo();

  expoDownloadStorage.deleteAllFiles();

  await expect(result).resolves.toBeNull();
});

test('deleteAllFiles leaves an empty download directory', () => {
  const directory = new Directory(DIRECTORY_URI);
  directory.create();
  mockFileSystem.files.set(VIDEO_URI, 'video');

  expoDownloadStorage.deleteAllFiles();

  expect(directory.exists).toBe(true);
  expect(directory.list()).toEqual([]);
});

test('a stored file is listed', async () => {
  mockFileSystem.files.set(VIDEO_URI, 'video');

  await expect(expoDownloadStorage.listFileNames()).resolves.toEqual(['video.mp4']);
});

test('a stored file has a URI', async () => {
  mockFileSystem.files.set(VIDEO_URI, 'video');

  await expect(expoDownloadStorage.getFileUri('video.mp4')).resolves.toBe(VIDEO_URI);
});

test('a missing file has no URI', async () => {
  await expect(expoDownloadStorage.getFileUri('video.mp4')).resolves.toBeNull();
});

test('deleting a stored file removes it', async () => {
  mockFileSystem.files.set(VIDEO_URI, 'video');

  await expoDownloadStorage.deleteFile('video.mp4');

  expect(mockFileSystem.files.has(VIDEO_URI)).toBe(false);
});

test('deleting a missing file succeeds', async () => {
  await expect(expoDownloadStorage.deleteFile('video.mp4')).resolves.toBeUndefined();
});
