import type { FileStorage, PickedFile } from '@/api/device/file-storage';

function toPickedFile(file: File): PickedFile {
  return {
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    deleteTemporaryCopy: () => undefined,
  };
}

export function createBrowserFileStorage(): FileStorage {
  const exportUrls: string[] = [];
  return {
    writeExport(fileName, text) {
      const url = URL.createObjectURL(new Blob([text]));
      exportUrls.push(url);
      return `${url}#${fileName}`;
    },
    deleteExports: () => exportUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
    pickFile: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.addEventListener('change', () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null));
        input.addEventListener('cancel', () => resolve(null));
        input.click();
      }),
  };
}
