import type { UseQueryResult } from '@tanstack/react-query';
import type { DownloadStorage } from '@/api/device/download-storage';
import type { Sql } from '@/data/database/database';
import { buildLibrary, type LibraryItem, type RoutineMedia } from '@/data/routines/library';
import type { Routine } from '@/data/routines/routine';
import { listCachedRoutines, listDownloads } from '@/data/routines/routine-repository';
import { useDatabaseQuery } from '../queries';
import { useServices } from '../services';

export interface StoredRoutines {
  cachedRoutines: Routine[];
  downloads: RoutineMedia[];
}

/** Omits a download whose video is missing: a phone-to-phone transfer copies the database without the files. */
async function listDownloadedMedia(sql: Sql, downloadStorage: DownloadStorage): Promise<RoutineMedia[]> {
  const downloads: RoutineMedia[] = [];
  for (const { routine, videoFileName, thumbnailFileName } of await listDownloads(sql)) {
    const videoUri = await downloadStorage.getFileUri(videoFileName);
    const thumbnailUri = (await downloadStorage.getFileUri(thumbnailFileName)) ?? routine.thumbUrl;
    if (videoUri !== null) downloads.push({ routine, videoUri, thumbnailUri });
  }
  return downloads;
}

export function useStoredRoutines(): UseQueryResult<StoredRoutines> {
  const { downloadStorage } = useServices();
  return useDatabaseQuery(['storedRoutines'], async (sql) => ({
    cachedRoutines: await listCachedRoutines(sql),
    downloads: await listDownloadedMedia(sql, downloadStorage),
  }));
}

/** The cached catalog applies until the server has replied. */
export function listLibraryItems(remoteRoutines: Routine[] | undefined, stored: StoredRoutines): LibraryItem[] {
  return buildLibrary(remoteRoutines ?? stored.cachedRoutines, stored.downloads);
}
