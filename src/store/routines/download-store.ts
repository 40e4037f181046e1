import type { Database } from '@/data/database/database';
import type { Routine } from '@/data/routines/routine';
import { listDownloadFileNames, listDownloads, saveDownload } from '@/data/routines/routine-repository';
import { defineStore } from '../define-store';
import { downloadRoutineFiles, type TransferResult } from './download-files';

export type DownloadResult = TransferResult | 'insufficientSpace';

/** Holds only the downloads in progress. A finished download is a row in the database. */
interface DownloadState {
  percentById: Record<string, number | undefined>;
  /** Rejects if the database write fails. */
  downloadRoutine: (database: Database, routine: Routine) => Promise<DownloadResult>;
  cancelDownload: (routineId: string) => void;
  deleteOrphanFiles: (database: Database) => Promise<void>;
}

export const useDownloadStore = defineStore<DownloadState>(
  ({ downloadStorage, generateId, crashReporter }) =>
    (set) => {
      const activeDownloads = new Map<string, { controller: AbortController; fileNames: string[] }>();

      function setPercent(routineId: string, percent: number | undefined): void {
        set(({ percentById }) => ({ percentById: { ...percentById, [routineId]: percent } }));
      }

      async function deleteFiles(fileNames: string[]): Promise<void> {
        await Promise.all(fileNames.map((name) => downloadStorage.deleteFile(name))).catch(crashReporter.reportError);
      }

      return {
        percentById: {},
        async downloadRoutine(database, routine) {
          const { id } = routine;
          if (activeDownloads.has(id)) return 'aborted';
          if (downloadStorage.getAvailableBytes() <= routine.sizeBytes) return 'insufficientSpace';

          // Each attempt has new file names, and its row is written last, so no row refers to a partial file.
          const fileStem = generateId();
          const download = { id, routine, videoFileName: `${fileStem}.mp4`, thumbnailFileName: `${fileStem}.jpg` };
          const fileNames = listDownloadFileNames(download);
          const controller = new AbortController();
          activeDownloads.set(id, { controller, fileNames });
          setPercent(id, 0);
          let isSaved = false;
          try {
            const onProgress = (percent: number): void => setPercent(id, percent);
            const result = await downloadRoutineFiles(downloadStorage, download, { controller, onProgress });
            if (result === 'completed') {
              await database.write((sql) => saveDownload(sql, download));
              isSaved = true;
            }
            return result;
          } finally {
            if (!isSaved) await deleteFiles(fileNames);
            activeDownloads.delete(id);
            setPercent(id, undefined);
          }
        },
        cancelDownload: (routineId) => activeDownloads.get(routineId)?.controller.abort(),
        // The whole task holds the database's queue, so no download is saved between the read and the deletion.
        deleteOrphanFiles: (database) =>
          database.read(async (sql) => {
            const storedFileNames = await downloadStorage.listFileNames();
            const referencedFileNames = new Set([
              ...[...activeDownloads.values()].flatMap(({ fileNames }) => fileNames),
              ...(await listDownloads(sql)).flatMap(listDownloadFileNames),
            ]);
            await deleteFiles(storedFileNames.filter((name) => !referencedFileNames.has(name)));
          }),
      };
    },
);
