import type { ReactNode } from 'react';
import type { LibraryItem } from '@/data/routines/library';
import { formatFileSize } from '@/data/routines/routine-text';
import { useDownloadActions } from '@/store/routines/downloads';
import { Button } from '../ui/button';
import { ListCard } from '../ui/card';
import { ListRow } from '../ui/list-row';

export function DownloadCard({ item }: { item: LibraryItem }): ReactNode {
  const { removal } = useDownloadActions(item.routine);
  return (
    <ListCard>
      <ListRow
        title="On this phone"
        subtitle={formatFileSize(item.media.routine.sizeBytes)}
        control={<Button label="Remove download" variant="text" tone="danger" isCompact onPress={removal.run} />}
      />
    </ListCard>
  );
}
