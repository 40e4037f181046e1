import { useState } from 'react';
import { getBackupFileName } from '@/data/backup/backup';
import { clearChangedDays, needsExportSuggestion } from '@/data/backup/changed-days';
import { createBackupJson } from '@/data/backup/create-backup';
import { describeLastExport, recordExport } from '@/data/backup/last-export';
import { readClock } from '@/data/dates/local-time';
import { useAction, type Action } from '../actions';
import { useDatabase } from '../database';
import { useNow, useToday } from '../now';
import { useDatabaseQuery } from '../queries';
import { useServices } from '../services';
import { useSettings } from '../settings';
import { useShareFile } from '../sharing';
import { useShowToast } from '../toast';

const EXPORT_FAILED_MESSAGE = 'The export didn’t finish. Check that your phone has free space, then try again.';

interface ExportFlow {
  /** Set once the share sheet has closed, which does not tell whether the file was saved. */
  sharedFileName: string | null;
  sharing: Action<[]>;
  /** Records the shared file as the last export. */
  confirmation: Action<[]>;
}

export function useExportFlow(onConfirmed: () => void): ExportFlow {
  const { clock, fileStorage, haptics } = useServices();
  const database = useDatabase();
  const shareFile = useShareFile();
  const showToast = useShowToast();
  const [sharedFile, setSharedFile] = useState<{ name: string; exportedAt: string } | null>(null);

  const sharing = useAction(async () => {
    const { instant, today } = readClock(clock);
    const name = getBackupFileName(today);
    const json = await database.read((sql) => createBackupJson(sql, instant));
    const uri = fileStorage.writeExport(name, json);
    await shareFile(uri, 'json');
    setSharedFile({ name, exportedAt: instant });
  }, EXPORT_FAILED_MESSAGE);

  const confirmation = useAction(async () => {
    if (!sharedFile) return;
    await database.write((sql) => recordExport(sql, sharedFile.exportedAt));
    haptics.playSuccess();
    onConfirmed();
    showToast({ message: 'Export complete' });
  });

  return { sharedFileName: sharedFile?.name ?? null, sharing, confirmation };
}

export function useLastExportDescription(): string {
  return describeLastExport(useSettings().lastExportedAt, useNow());
}

export function useExportSuggestion(): { isShown: boolean; dismissal: Action<[]> } {
  const database = useDatabase();
  const today = useToday();
  const { data: isShown = false } = useDatabaseQuery(['exportSuggestion', today], (sql) =>
    needsExportSuggestion(sql, today),
  );
  return { isShown, dismissal: useAction(() => database.write(clearChangedDays)) };
}
