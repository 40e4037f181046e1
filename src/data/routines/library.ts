import { ROUTINE_CATEGORIES, type RoutineCategory } from '@/constants/routines';
import type { Routine } from './routine';

/** A video with the steps and thumbnail of the same version. */
export interface RoutineMedia {
  routine: Routine;
  videoUri: string;
  thumbnailUri: string;
}

export interface LibraryItem {
  /** The newest known version, which decides what a download fetches and whether Plus is required. */
  routine: Routine;
  /** What plays: the download if there is one, otherwise the stream. */
  media: RoutineMedia;
  downloadStatus: 'none' | 'current' | 'stale';
}

function createLibraryItem(routine: Routine, download: RoutineMedia | undefined): LibraryItem {
  if (download) {
    const downloadStatus = download.routine.version === routine.version ? 'current' : 'stale';
    return { routine, media: download, downloadStatus };
  }
  const media = { routine, videoUri: routine.videoUrl, thumbnailUri: routine.thumbUrl };
  return { routine, media, downloadStatus: 'none' };
}

/** A download stays in the library after its routine has left `catalog`. */
export function buildLibrary(catalog: readonly Routine[], downloads: readonly RoutineMedia[]): LibraryItem[] {
  const downloadsById = new Map(downloads.map((download) => [download.routine.id, download]));
  const unlistedRoutines = downloads
    .map((download) => download.routine)
    .filter(({ id }) => !catalog.some((routine) => routine.id === id));
  return [...catalog, ...unlistedRoutines].map((routine) => createLibraryItem(routine, downloadsById.get(routine.id)));
}

export function groupByCategory(items: readonly LibraryItem[]): { category: RoutineCategory; items: LibraryItem[] }[] {
  return ROUTINE_CATEGORIES.map((category) => ({
    category,
    items: items.filter((item) => item.routine.category === category),
  })).filter((group) => group.items.length > 0);
}

export function isPlayable(item: LibraryItem, isServerReachable: boolean): boolean {
  return isServerReachable || item.downloadStatus !== 'none';
}

/** Returns the last played of `items`, or else the shortest. */
export function selectFeaturedItem(
  items: readonly LibraryItem[],
  lastPlayedId: string | null,
): LibraryItem | undefined {
  return (
    items.find((item) => item.routine.id === lastPlayedId) ??
    [...items].sort((first, second) => first.routine.durationSec - second.routine.durationSec)[0]
  );
}
