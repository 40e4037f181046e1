import { Directory, Paths } from 'expo-file-system';

export const DOWNLOAD_DIRECTORY_NAME = 'routines';

export interface DownloadStorage {
  getAvailableBytes(): number;
  deleteAllFiles(): void;
}

export const expoDownloadStorage: DownloadStorage = {
  getAvailableBytes: () => Paths.availableDiskSpace,
  deleteAllFiles() {
    const directory = new Directory(Paths.document, DOWNLOAD_DIRECTORY_NAME);
    // The directory itself stays, because it carries the exclusion from iCloud backup.
    if (directory.exists) directory.list().forEach((file) => file.delete());
  },
};
