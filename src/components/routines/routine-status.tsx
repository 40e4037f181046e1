import type { ReactNode } from 'react';
import { CONNECT_MESSAGE } from '@/constants/routines';
import type { LibraryItem } from '@/data/routines/library';
import { useDownloadPercent } from '@/store/routines/downloads';
import { Text } from '../ui/text';

const DOWNLOAD_STATUS_LABELS = { none: null, current: 'Downloaded', stale: 'Update available' };

/** One line on whether the routine can play without a connection. */
export function RoutineStatus({ item, isReachable }: { item: LibraryItem; isReachable: boolean }): ReactNode {
  const percent = useDownloadPercent(item.routine.id);
  const label = percent === undefined ? DOWNLOAD_STATUS_LABELS[item.downloadStatus] : `Downloading, ${percent}%`;
  if (label === null) return !isReachable && <Text variant="caption">{CONNECT_MESSAGE}</Text>;
  return (
    <Text variant="captionStrong" color="primary">
      {label}
    </Text>
  );
}
