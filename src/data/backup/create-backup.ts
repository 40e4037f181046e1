import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION, RECORD_KINDS, type RecordKind } from '@/constants/backup';
import type { Sql } from '../database/database';
import { selectRecordsAsJson } from '../database/table';
import { getSettings } from '../settings/settings-repository';
import type { BackupRecords, Preferences } from './backup';
import { BACKUP_TABLES } from './backup-tables';

const SORT_COLUMNS: Record<RecordKind, string> = {
  symptomEntries: 'date',
  flares: 'startDate, id',
  // `day` is indexed, so SQLite sorts only within each day.
  careEntries: 'day, date, id',
  garments: 'firstWornOn, id',
  reminders: 'time, id',
  reportConfigs: 'createdAt, rowid',
  wearTimers: 'id',
};

function selectJsonOfKind<Kind extends RecordKind>(sql: Sql, kind: Kind): Promise<string> {
  return selectRecordsAsJson<BackupRecords[Kind][number]>(sql, BACKUP_TABLES[kind], `ORDER BY ${SORT_COLUMNS[kind]}`);
}

/** Returns the text of a backup file. The lock flag, the entitlement and downloads stay with the phone. */
export async function createBackupJson(sql: Sql, exportedAt: string): Promise<string> {
  const { status, hoursFormat, spokenCues } = await getSettings(sql);
  const preferences: Preferences = { status, hoursFormat, spokenCues };
  const members = [
    `"format":"${BACKUP_FORMAT}"`,
    `"formatVersion":${BACKUP_FORMAT_VERSION}`,
    `"exportedAt":${JSON.stringify(exportedAt)}`,
    `"preferences":${JSON.stringify(preferences)}`,
  ];
  // The records stay as the text that SQLite wrote: parsing and serializing them would double the time.
  for (const kind of RECORD_KINDS) members.push(`"${kind}":${await selectJsonOfKind(sql, kind)}`);
  return `{${members.join(',')}}`;
}
