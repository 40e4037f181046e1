import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { BackupFile } from '@/data/backup/read-backup';
import { ensureExportDirectory } from './export-directory';

export interface PickedFile extends BackupFile {
  /** Deletes the copy that the picker made, if it made one. The user's own file stays. */
  deleteTemporaryCopy(): void;
}

export interface FileStorage {
  /** Returns the URI of the written file. */
  writeExport(fileName: string, text: string): string;
  /** Deletes every report and backup in the export directory. */
  deleteExports(): void;
  /** Opens the system's file picker. Resolves to `null` if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export const expoFileStorage: FileStorage = {
  writeExport(fileName, text) {
    const file = new File(ensureExportDirectory(), fileName);
    file.write(text);
    return file.uri;
  },
  deleteExports: () => ensureExportDirectory().delete(),
  async pickFile() {
    // Android providers label JSON inconsistently, so a narrower filter would disable valid files.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (!file) return null;
    return {
      sizeBytes: file.size,
      readBytes: () => file.bytes(),
      deleteTemporaryCopy() {
        // On Android, `file` is the user's own document.
        if (Platform.OS === 'ios') file.delete();
      },
    };
  },
};
