import { useState } from 'react';
import type { Backup } from '@/data/backup/backup';
import { BackupError, type BackupProblem } from '@/data/backup/backup-error';
import { planRestore, type RestorePlan } from '@/data/backup/plan-restore';
import { readBackup } from '@/data/backup/read-backup';
import { previewRestore, restoreBackup } from '@/data/backup/restore-backup';
import { EMPTY_STORED_STATE } from '@/data/backup/stored-state';
import { updateSettings } from '@/data/settings/settings-repository';
import { useAction, type Action } from '../actions';
import { useAppLockStore } from '../app-lock/lock-store';
import { useDatabaseStore } from '../database';
import { runIndependentSteps } from '../independent-steps';
import { useServices } from '../services';
import { useRunWithSystemUi } from '../system-ui';
import { useShowToast } from '../toast';

const READ_FAILED_MESSAGE = 'That file couldn’t be opened. If it’s in cloud storage, download it first.';
const RESTORE_FAILED_MESSAGE =
  'The restore didn’t finish, and nothing was changed. Check that your phone has free space, then try again.';

/** `merge` adds to the open database. `replace` is for a database that will not open, and archives it. */
export type RestoreMode = 'merge' | 'replace';

type RestoreStep =
  | { name: 'choose' }
  | { name: 'refused'; problem: BackupProblem }
  | { name: 'preview'; backup: Backup; plan: RestorePlan };

interface RestoreFlow {
  step: RestoreStep;
  fileChoice: Action<[]>;
  restoration: Action<[Backup]>;
}

export function useRestoreFlow(mode: RestoreMode, onRestored: () => void): RestoreFlow {
  const { clock, crashReporter, fileStorage, haptics } = useServices();
  const connection = useDatabaseStore((state) => state.connection);
  const replaceDatabase = useDatabaseStore((state) => state.replaceDatabase);
  const isLockEnabled = useAppLockStore((state) => state.isEnabled);
  const runWithSystemUi = useRunWithSystemUi();
  const showToast = useShowToast();
  const [step, setStep] = useState<RestoreStep>({ name: 'choose' });
  const database = mode === 'merge' && connection.status === 'open' ? connection.database : null;

  const fileChoice = useAction(async () => {
    const file = await runWithSystemUi(() => fileStorage.pickFile());
    if (!file) return;
    try {
      const backup = await readBackup(file);
      const plan = database
        ? await database.read((sql) => previewRestore(sql, backup, clock.getTimeZone()))
        : planRestore(backup, EMPTY_STORED_STATE, clock.getTimeZone());
      setStep({ name: 'preview', backup, plan });
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      setStep({ name: 'refused', problem: error.problem });
    } finally {
      await runIndependentSteps(crashReporter, [() => file.deleteTemporaryCopy()]);
    }
  }, READ_FAILED_MESSAGE);

  const restoration = useAction(async (backup: Backup) => {
    if (database) {
      await database.write((sql) => restoreBackup(sql, backup, clock.getTimeZone()));
    } else {
      await replaceDatabase(async (sql) => {
        await restoreBackup(sql, backup, clock.getTimeZone());
        // The archived database held one copy of the lock flag, and secure storage can lose the other.
        await updateSettings(sql, { appLock: isLockEnabled });
      });
    }
    haptics.playSuccess();
    onRestored();
    showToast({ message: 'Your backup is restored' });
  }, RESTORE_FAILED_MESSAGE);

  return { step, fileChoice, restoration };
}
