import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useExportSuggestion } from '@/store/backup/export';
import { Notice } from '../ui/notice';
import { ExportSheet } from './export-sheet';

export function ExportSuggestion(): ReactNode {
  const { isShown, dismissal } = useExportSuggestion();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {isShown && (
        <Notice
          icon={Share}
          title="Keep a copy of your entries"
          message="Your recent entries are only on this phone."
          actions={[
            { label: 'Export a copy', onPress: () => setIsSheetOpen(true) },
            { label: 'Not now', onPress: dismissal.run },
          ]}
        />
      )}
      {isSheetOpen && <ExportSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
