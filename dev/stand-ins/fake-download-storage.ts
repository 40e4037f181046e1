import type { DownloadStorage } from '@/api/device/download-storage';

export function createFakeDownloadStorage(): DownloadStorage {
  return { getAvailableBytes: () => Infinity, deleteAllFiles: () => undefined };
}
