import type { Sql } from '../database/database';
import { deleteRecord, selectFirstRecord, selectRecords, upsertRecords, type Table } from '../database/table';
import type { Routine } from './routine';

export interface RoutineDownload {
  id: string;
  /** The routine as it was when downloaded, so that a stale video plays with its own cues. */
  routine: Routine;
  /** File names, not paths: the iOS container's path changes with each update of the app. */
  videoFileName: string;
  thumbnailFileName: string;
}

const catalogTable: Table<{ id: 1; routines: Routine[] }> = {
  name: 'routine_catalog',
  columns: ['id', 'routines'],
  jsonColumns: ['routines'],
};

const downloadTable: Table<RoutineDownload> = {
  name: 'routine_downloads',
  columns: ['id', 'routine', 'videoFileName', 'thumbnailFileName'],
  jsonColumns: ['routine'],
};

export async function listCachedRoutines(sql: Sql): Promise<Routine[]> {
  return (await selectFirstRecord(sql, catalogTable))?.routines ?? [];
}

export function saveCachedRoutines(sql: Sql, routines: Routine[]): Promise<void> {
  return upsertRecords(sql, catalogTable, [{ id: 1, routines }]);
}

export function listDownloads(sql: Sql): Promise<RoutineDownload[]> {
  return selectRecords(sql, downloadTable, 'ORDER BY id');
}

export function saveDownload(sql: Sql, download: RoutineDownload): Promise<void> {
  return upsertRecords(sql, downloadTable, [download]);
}

export function deleteDownload(sql: Sql, id: string): Promise<void> {
  return deleteRecord(sql, downloadTable, id);
}

export function listDownloadFileNames(download: RoutineDownload): string[] {
  return [download.videoFileName, download.thumbnailFileName];
}
