import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useLastExportDescription } from '@/store/backup/export';
import { Notice } from '../ui/notice';
import { ExportSheet } from './export-sheet';

/** Offers an export before deletion. Finishing the export starts nothing else. */
export function ExportOffer(): ReactNode {
  const lastExport = useLastExportDescription();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Notice
        icon={Share}
        title="Want to keep a copy?"
        message={`Last export: ${lastExport.toLowerCase()}`}
        actions={[{ label: 'Export first', onPress: () => setIsSheetOpen(true) }]}
      />
      {isSheetOpen && <ExportSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
