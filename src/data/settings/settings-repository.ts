import type { HoursFormat, LipedemaStatus } from '@/constants/vocabulary';
import type { Sql } from '../database/database';
import { selectFirstRecord, upsertRecords, type Table } from '../database/table';

export interface Settings {
  id: 1;
  disclaimerAcceptedAt: string | null;
  onboardingCompletedAt: string | null;
  status: LipedemaStatus | null;
  hoursFormat: HoursFormat;
  spokenCues: boolean;
  /** Mirrors the flag in secure storage, which Android can lose. */
  appLock: boolean;
  lastPlayedRoutineId: string | null;
  lastExportedAt: string | null;
}

export type SettingsChanges = Partial<Omit<Settings, 'id'>>;

const settingsTable: Table<Settings> = {
  name: 'settings',
  columns: [
    'id',
    'disclaimerAcceptedAt',
    'onboardingCompletedAt',
    'status',
    'hoursFormat',
    'spokenCues',
    'appLock',
    'lastPlayedRoutineId',
    'lastExportedAt',
  ],
  booleanColumns: ['spokenCues', 'appLock'],
};

export async function getSettings(sql: Sql): Promise<Settings> {
  const settings = await selectFirstRecord(sql, settingsTable);
  if (!settings) throw new Error('Table settings has no row');
  return settings;
}

export async function updateSettings(sql: Sql, changes: SettingsChanges): Promise<void> {
  await upsertRecords(sql, settingsTable, [{ ...(await getSettings(sql)), ...changes }]);
}
