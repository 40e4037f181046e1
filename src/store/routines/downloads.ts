import { useCallback } from 'react';
import type { Database } from '@/data/database/database';
import type { Routine } from '@/data/routines/routine';
import { deleteDownload, listDownloadFileNames, listDownloads, saveDownload } from '@/data/routines/routine-repository';
import { formatFileSize } from '@/data/routines/routine-text';
import { SAVE_FAILED_MESSAGE, useAction, type Action } from '../actions';
import { useConfirm } from '../confirmation';
import { useDatabase } from '../database';
import { defineStore } from '../define-store';
import { useServices } from '../services';
import { useShowToast } from '../toast';
import { downloadRoutineFiles, type TransferResult } from './download-files';

type DownloadResult = TransferResult | 'insufficientSpace';

/** Holds only the downloads in progress. A finished download is a row in the database. */
interface DownloadState {
  percentById: Record<string, number | undefined>;
  /** Rejects if the database write fails. */
  downloadRoutine: (database: Database, routine: Routine) => Promise<DownloadResult>;
  cancelDownload: (routineId: string) => void;
  deleteOrphanFiles: (database: Database) => Promise<void>;
}

const useDownloadStore = defineStore<DownloadState>(({ downloadStorage, generateId, crashReporter }) => (set) => {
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
});

/** Returns a function that deletes the files of removed, replaced and interrupted downloads. */
export function useDeleteOrphanFiles(): () => void {
  const { crashReporter } = useServices();
  const database = useDatabase();
  const deleteOrphanFiles = useDownloadStore((state) => state.deleteOrphanFiles);
  return useCallback(
    () => void deleteOrphanFiles(database).catch(crashReporter.reportError),
    [crashReporter, database, deleteOrphanFiles],
  );
}

/** Returns `undefined` unless the routine is downloading. */
export function useDownloadPercent(routineId: string): number | undefined {
  return useDownloadStore((state) => state.percentById[routineId]);
}

interface DownloadActions {
  startDownload: () => void;
  cancelDownload: () => void;
  removeDownload: Action<[]>;
}

/** A download continues after the component that started it unmounts. */
export function useDownloadActions(routine: Routine): DownloadActions {
  const { crashReporter } = useServices();
  const database = useDatabase();
  const showToast = useShowToast();
  const confirm = useConfirm();
  const deleteOrphanFiles = useDeleteOrphanFiles();
  const downloadRoutine = useDownloadStore((state) => state.downloadRoutine);
  const cancelDownload = useDownloadStore((state) => state.cancelDownload);

  function showDownloadResult(result: DownloadResult): void {
    if (result === 'insufficientSpace') {
      const size = formatFileSize(routine.sizeBytes);
      showToast({ message: `This routine needs ${size}. Free up some space, then try again.`, isError: true });
    } else if (result === 'failed') {
      showToast({
        message: `“${routine.title}” didn’t download. Check your connection and free space.`,
        isError: true,
        action: { label: 'Try again', run: startDownload },
      });
    }
  }

  // The store ignores a second start while the routine is downloading.
  function startDownload(): void {
    downloadRoutine(database, routine).then(showDownloadResult, (error: unknown) => {
      crashReporter.reportError(error);
      showToast({ message: SAVE_FAILED_MESSAGE, isError: true });
    });
  }

  const removeDownload = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Remove this download?',
      message: `You’ll need a connection to play “${routine.title}”.`,
      confirmLabel: 'Remove',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await database.write((sql) => deleteDownload(sql, routine.id));
    deleteOrphanFiles();
  }, 'The download wasn’t removed. Please try again.');

  return { startDownload, cancelDownload: () => cancelDownload(routine.id), removeDownload };
}
