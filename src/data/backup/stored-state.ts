import { RECORD_KINDS, type RecordKind } from '@/constants/backup';
import type { Sql } from '../database/database';
import type { Day } from '../dates/days';
import type { LocalDateTime } from '../dates/local-time';
import { getActiveFlare } from '../flares/flare-repository';
import { getSettings } from '../settings/settings-repository';
import type { Preferences } from './backup';
import { BACKUP_TABLES } from './backup-tables';

/** The facts about the phone's data that decide what a restore adds. */
export interface StoredState {
  ids: Partial<Record<RecordKind, readonly string[]>>;
  checkInDays: readonly Day[];
  compressionDays: readonly { day: Day; hours: number; latestDate: LocalDateTime }[];
  hasActiveFlare: boolean;
  preferences: Preferences;
}

export const EMPTY_STORED_STATE: StoredState = {
  ids: {},
  checkInDays: [],
  compressionDays: [],
  hasActiveFlare: false,
  preferences: {},
};

async function selectColumn(sql: Sql, tableName: string, column: string): Promise<string[]> {
  const rows = await sql.getAllAsync<{ value: string }>(`SELECT ${column} AS value FROM ${tableName}`, []);
  return rows.map((row) => row.value);
}

export async function loadStoredState(sql: Sql): Promise<StoredState> {
  const ids: StoredState['ids'] = {};
  for (const kind of RECORD_KINDS) ids[kind] = await selectColumn(sql, BACKUP_TABLES[kind].name, 'id');
  return {
    ids,
    checkInDays: await selectColumn(sql, BACKUP_TABLES.symptomEntries.name, 'date'),
    compressionDays: await sql.getAllAsync(
      `SELECT day, total(hoursWorn) AS hours, max(date) AS latestDate FROM care_entries
       WHERE type = 'compression' GROUP BY day`,
      [],
    ),
    hasActiveFlare: (await getActiveFlare(sql)) !== null,
    preferences: await getSettings(sql),
  };
}
