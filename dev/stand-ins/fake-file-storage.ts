import type { FileStorage } from '@/api/device/file-storage';

export function createFakeFileStorage(): FileStorage {
  return { writeExport: (fileName) => fileName };
}
