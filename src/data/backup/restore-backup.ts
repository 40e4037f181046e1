import { RECORD_KINDS, type RecordKind } from '@/constants/backup';
import type { Sql } from '../database/database';
import { upsertRecords } from '../database/table';
import { updateSettings } from '../settings/settings-repository';
import type { Backup, BackupRecords } from './backup';
import { BACKUP_TABLES } from './backup-tables';
import { recordExport } from './last-export';
import { planRestore, type RestorePlan } from './plan-restore';
import { loadStoredState } from './stored-state';

function insertRecordsOfKind<Kind extends RecordKind>(sql: Sql, records: BackupRecords, kind: Kind): Promise<void> {
  return upsertRecords<BackupRecords[Kind][number]>(sql, BACKUP_TABLES[kind], records[kind]);
}

export async function previewRestore(sql: Sql, backup: Backup, timeZone: string): Promise<RestorePlan> {
  return planRestore(backup, await loadStoredState(sql), timeZone);
}

/** Merges `backup` into the database and returns what it did. Run it in a transaction. */
export async function restoreBackup(sql: Sql, backup: Backup, timeZone: string): Promise<RestorePlan> {
  const plan = await previewRestore(sql, backup, timeZone);
  for (const kind of RECORD_KINDS) await insertRecordsOfKind(sql, plan.additions, kind);
  if (!plan.hasStoredEntries) {
    await updateSettings(sql, plan.preferences);
    await recordExport(sql, backup.exportedAt);
  }
  return plan;
}
