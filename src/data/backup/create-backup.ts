import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION } from '@/constants/backup';
import type { Sql } from '../database/database';
import { selectRecords } from '../database/table';
import { getSettings } from '../settings/settings-repository';
import type { Backup } from './backup';
import { BACKUP_TABLES } from './backup-tables';

/** Reads everything that the user made. The lock flag, the entitlement and downloads stay with the phone. */
export async function createBackup(sql: Sql, exportedAt: string): Promise<Backup> {
  const { status, hoursFormat, spokenCues } = await getSettings(sql);
  return {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt,
    symptomEntries: await selectRecords(sql, BACKUP_TABLES.symptomEntries, 'ORDER BY date'),
    flares: await selectRecords(sql, BACKUP_TABLES.flares, 'ORDER BY startDate, id'),
    careEntries: await selectRecords(sql, BACKUP_TABLES.careEntries, 'ORDER BY date, id'),
    garments: await selectRecords(sql, BACKUP_TABLES.garments, 'ORDER BY firstWornOn, id'),
    reminders: await selectRecords(sql, BACKUP_TABLES.reminders, 'ORDER BY time, id'),
    reportConfigs: await selectRecords(sql, BACKUP_TABLES.reportConfigs, 'ORDER BY createdAt, rowid'),
    wearTimers: await selectRecords(sql, BACKUP_TABLES.wearTimers),
    preferences: { status, hoursFormat, spokenCues },
  };
}
