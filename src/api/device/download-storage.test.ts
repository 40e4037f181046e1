import { File } from 'expo-file-system';
import { expoDownloadStorage } from './download-storage';

const mockPaths = new Set<string>();

jest.mock('expo-file-system', () => {
  class MockEntry {
    static downloadFileAsync = jest.fn();
    uri: string;
    name: string;
    constructor(parent: { uri: string }, name: string) {
      this.uri = `${parent.uri}/${name}`;
      this.name = name;
    }
    get exists() {
      return mockPaths.has(this.uri);
    }
    create() {
      mockPaths.add(this.uri);
    }
    delete() {
      if (!mockPaths.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
    list() {
      const childPaths = [...mockPaths].filter((path) => path.startsWith(`${this.uri}/`));
      return childPaths.map((path) => new MockEntry(this, path.slice(this.uri.length + 1)));
    }
  }
  return { File: MockEntry, Directory: MockEntry, Paths: { document: { uri: 'file:///documents' } } };
});

const DIRECTORY_URI = 'file:///documents/routines';
const VIDEO_URI = `${DIRECTORY_URI}/video.mp4`;
const downloadMock = jest.mocked(File.downloadFileAsync);

function downloadVideo({ signal = new AbortController().signal, onProgress = jest.fn() } = {}) {
  return expoDownloadStorage.downloadFile({ url: 'https://cdn.test/v.mp4', fileName: 'video.mp4', signal, onProgress });
}

function mockPendingDownload() {
  downloadMock.mockImplementation(
    (_url, _file, options) =>
      new Promise((_resolve, reject) => options?.signal?.addEventListener('abort', () => reject(new Error('Aborted')))),
  );
}

beforeEach(() => {
  mockPaths.clear();
  downloadMock.mockReset();
});

test('a download goes to the download directory and reports its progress and size', async () => {
  const onProgress = jest.fn();
  downloadMock.mockImplementation(async (_url, _file, options) => {
    options?.onProgress?.({ bytesWritten: 5, totalBytes: 10 });
    return { size: 10 } as File;
  });

  await expect(downloadVideo({ onProgress })).resolves.toBe(10);

  expect(downloadMock.mock.calls[0].slice(0, 2)).toMatchObject(['https://cdn.test/v.mp4', { uri: VIDEO_URI }]);
  expect(onProgress).toHaveBeenCalledWith(5);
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

test('deleteAllFiles aborts downloads and keeps only the directory', async () => {
  mockPendingDownload();
  const result = downloadVideo();
  mockPaths.add(VIDEO_URI);

  expoDownloadStorage.deleteAllFiles();

  await expect(result).resolves.toBeNull();
  expect([...mockPaths]).toEqual([DIRECTORY_URI]);
});

test('a stored file is listed and has a URI', async () => {
  mockPaths.add(DIRECTORY_URI).add(VIDEO_URI);

  await expect(expoDownloadStorage.listFileNames()).resolves.toEqual(['video.mp4']);
  await expect(expoDownloadStorage.getFileUri('video.mp4')).resolves.toBe(VIDEO_URI);
});

test('a missing file has no URI', async () => {
  await expect(expoDownloadStorage.getFileUri('video.mp4')).resolves.toBeNull();
});

test('deleting a missing file succeeds', async () => {
  await expect(expoDownloadStorage.deleteFile('video.mp4')).resolves.toBeUndefined();
});
