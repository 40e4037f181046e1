import { Directory, File, Paths } from 'expo-file-system';
import { createTransferGroup } from './transfer-group';

export const DOWNLOAD_DIRECTORY_NAME = 'routines';

interface DownloadRequest {
  url: string;
  fileName: string;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

export interface DownloadStorage {
  getAvailableBytes(): number;
  /** Resolves to the file's size in bytes, or to `null` if aborted. An abort or failure can leave a partial file. */
  downloadFile(request: DownloadRequest): Promise<number | null>;
  /** Resolves to `null` if the file does not exist. */
  getFileUri(fileName: string): Promise<string | null>;
  listFileNames(): Promise<string[]>;
  /** Does nothing if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Also aborts the downloads in progress. */
  deleteAllFiles(): void;
}

const transfers = createTransferGroup();

function getDirectory(): Directory {
  return new Directory(Paths.document, DOWNLOAD_DIRECTORY_NAME);
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

function listFiles(): (File | Directory)[] {
  const directory = getDirectory();
  return directory.exists ? directory.list() : [];
}

export const expoDownloadStorage: DownloadStorage = {
  getAvailableBytes: () => Paths.availableDiskSpace,
  downloadFile: ({ url, fileName, signal, onProgress }) =>
    transfers.runTransfer(signal, async (transferSignal) => {
      getDirectory().create({ idempotent: true });
      const file = await File.downloadFileAsync(url, getFile(fileName), {
        signal: transferSignal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return file.size;
    }),
  async getFileUri(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.uri : null;
  },
  listFileNames: async () => listFiles().map((file) => file.name),
  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
  deleteAllFiles() {
    transfers.abortAll();
    // The directory itself stays, because it carries the exclusion from iCloud backup.
    listFiles().forEach((file) => file.delete());
  },
};
