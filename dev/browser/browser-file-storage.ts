import type { FileStorage } from '@/api/device/file-storage';

export function createBrowserFileStorage(): FileStorage {
  return { writeExport: (fileName, text) => `${URL.createObjectURL(new Blob([text]))}#${fileName}` };
}
