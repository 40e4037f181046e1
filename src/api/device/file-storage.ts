import { File } from 'expo-file-system';
import { ensureExportDirectory } from './export-directory';

export interface FileStorage {
  /** Returns the URI of the written file. */
  writeExport(fileName: string, text: string): string;
}

export const expoFileStorage: FileStorage = {
  writeExport(fileName, text) {
    const file = new File(ensureExportDirectory(), fileName);
    file.write(text);
    return file.uri;
  },
};
