import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useLastExportDescription } from '@/store/backup/export';
import { ListCard } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { ExportSheet } from './export-sheet';
import { RestoreSheet } from './restore-sheet';

export function DataSettingsCard(): ReactNode {
  const lastExport = useLastExportDescription();
  const [openSheet, setOpenSheet] = useState<'export' | 'restore' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ListCard>
        <ListRow icon={Share} title="Export all data" value={lastExport} onPress={() => setOpenSheet('export')} />
        <ListRow icon={ArchiveRestore} title="Restore from a backup" onPress={() => setOpenSheet('restore')} />
        <ListRow
          icon={Trash}
          title="Delete all data"
          isDestructive
          onPress={() => router.navigate('/settings/delete-data')}
        />
      </ListCard>
      {openSheet === 'export' && <ExportSheet onClose={closeSheet} />}
      {openSheet === 'restore' && <RestoreSheet mode="merge" onClose={closeSheet} />}
    </>
  );
}
