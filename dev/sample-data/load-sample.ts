import type { Services } from '@/api/services';
import { recordExport } from '@/data/backup/last-export';
import { openDatabase } from '@/data/database/open-database';
import { readClock } from '@/data/dates/local-time';
import { updateSettings, type SettingsChanges } from '@/data/settings/settings-repository';
import { insertRecords, type Records } from './insert-records';
import { generateSampleRecords } from './sample-records';

export const SAMPLES = {
  'first-launch': { label: 'First launch', dayCount: 0 },
  none: { label: 'No entries', dayCount: 0 },
  'four-months': { label: 'Four months', dayCount: 122 },
  'one-year': { label: 'One year', dayCount: 365 },
  'ten-years': { label: 'Ten years', dayCount: 3653 },
};

export type SampleName = keyof typeof SAMPLES;

export interface SampleRequest {
  sample: SampleName;
  /** Added to the sample. */
  records?: Records;
  settings?: SettingsChanges;
  /** A sample with entries counts as exported, unless this is false. */
  isExported?: boolean;
}

/** Replaces everything in the database. The app must be relaunched afterwards. */
export async function loadSample(
  services: Services,
  { sample, records = {}, settings, isExported = true }: SampleRequest,
): Promise<void> {
  const connection = await services.databaseStorage.openConnection();
  const tables = await connection.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  await connection.execAsync(`${tables.map(({ name }) => `DROP TABLE ${name};`).join('')} PRAGMA user_version = 0`);
  await services.secureStorage.deleteItem('appLock');
  const database = await openDatabase(connection);
  if (sample === 'first-launch') return;

  const { instant, today } = readClock(services.clock);
  const { dayCount } = SAMPLES[sample];
  await database.write(async (sql) => {
    if (dayCount > 0) await insertRecords(sql, generateSampleRecords(today, dayCount));
    await insertRecords(sql, records);
    if (dayCount > 0 && isExported) await recordExport(sql, instant);
    await updateSettings(sql, {
      disclaimerAcceptedAt: instant,
      onboardingCompletedAt: instant,
      status: 'diagnosed',
      ...settings,
    });
  });
}
