import type { FileStorage, PickedFile } from '@/api/device/file-storage';

export interface FakeFileStorage extends FileStorage {
  /** The text of each export by its URI, which is its file name. */
  exportedFiles: Map<string, string>;
  /** What the picker returns. `null` is a cancelled picker. */
  pickedFile: PickedFile | null;
}

export function createFakePickedFile(content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { sizeBytes: bytes.length, readBytes: async () => bytes, deleteTemporaryCopy: () => undefined };
}

export function createFakeFileStorage(): FakeFileStorage {
  const storage: FakeFileStorage = {
    exportedFiles: new Map(),
    pickedFile: null,
    writeExport(fileName, text) {
      storage.exportedFiles.set(fileName, text);
      return fileName;
    },
    deleteExports: () => storage.exportedFiles.clear(),
    pickFile: async () => storage.pickedFile,
  };
  return storage;
}
