import { useCallback } from 'react';
import type { Routine } from '@/data/routines/routine';
import { deleteDownload } from '@/data/routines/routine-repository';
import { formatFileSize } from '@/data/routines/routine-text';
import { SAVE_FAILED_MESSAGE, useAction, type Action } from '../actions';
import { useConfirm } from '../confirmation';
import { useDatabase } from '../database';
import { useServices } from '../services';
import { useShowToast } from '../toast';
import { useDownloadStore, type DownloadResult } from './download-store';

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
  removal: Action<[]>;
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

  const removal = useAction(async () => {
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

  return { startDownload, cancelDownload: () => cancelDownload(routine.id), removal };
}
