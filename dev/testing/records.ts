import { createCareEntry, type CareEntry } from '@/data/care/care-entry';
import { EMPTY_CHECK_IN, type SymptomEntry } from '@/data/check-ins/symptom-entry';
import type { Database } from '@/data/database/database';
import { openDatabase } from '@/data/database/open-database';
import { readClock, type Now } from '@/data/dates/local-time';
import type { Flare } from '@/data/flares/flare';
import type { Garment } from '@/data/garments/garment';
import type { Reminder } from '@/data/reminders/reminder';
import type { WearTimer } from '@/data/wear-timer/wear-timer';
import { insertRecords, type Records } from '../sample-data/insert-records';
import { createFakeClock } from '../stand-ins/fake-clock';
import { openSqlJsConnection } from '../stand-ins/sql-js-connection';

/** Tests run on Tuesday 12 January 2027 at 09:41 in London, unless they set the clock. */
export const TODAY = '2027-01-12';
export const YESTERDAY = '2027-01-11';
export const TOMORROW = '2027-01-13';
export const NOW: Now = readClock(createFakeClock(`${TODAY}T09:41`));

let recordCount = 0;

function generateRecordId() {
  recordCount += 1;
  return `record-${String(recordCount).padStart(6, '0')}`;
}

export function buildCheckIn(overrides: Partial<SymptomEntry> = {}): SymptomEntry {
  const timestamps = { createdAt: NOW.instant, updatedAt: NOW.instant };
  return { ...EMPTY_CHECK_IN, id: generateRecordId(), date: TODAY, pain: 4, ...timestamps, ...overrides };
}

/** The flare is active unless `overrides` has an `endDate`. */
export function buildFlare(overrides: Partial<Flare> = {}): Flare {
  return {
    id: generateRecordId(),
    startDate: TODAY,
    endDate: null,
    intensity: 3,
    areas: [],
    triggers: [],
    otherTrigger: null,
    careSteps: [],
    note: '',
    updatedAt: NOW.instant,
    ...overrides,
  };
}

export function buildCareEntry(overrides: Partial<CareEntry> = {}): CareEntry {
  return { ...createCareEntry(generateRecordId(), 'elevation', `${TODAY}T08:00`), ...overrides };
}

export function buildCompression(overrides: Partial<CareEntry> = {}): CareEntry {
  const wear = { garment: 'Flat-knit tights', area: 'calves', hoursWorn: 8, comfort: 4 } as const;
  return buildCareEntry({ type: 'compression', ...wear, ...overrides });
}

export function buildAppointment(overrides: Partial<CareEntry> = {}): CareEntry {
  return buildCareEntry({ type: 'appointment', date: '2027-01-14T10:30', ...overrides });
}

export function buildGarment(overrides: Partial<Garment> = {}): Garment {
  return {
    id: generateRecordId(),
    name: 'Flat-knit tights',
    area: 'calves',
    compressionClass: null,
    firstWornOn: '2026-12-01',
    replacementMonths: 6,
    retired: false,
    dismissedDueDate: null,
    ...overrides,
  };
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return { id: generateRecordId(), type: 'checkin', time: '20:00', weekdays: [1], enabled: true, ...overrides };
}

export function buildWearTimer(overrides: Partial<WearTimer> = {}): WearTimer {
  const garment = { garmentId: 'timed-garment', garment: 'Flat-knit tights', area: 'calves' } as const;
  return { id: generateRecordId(), startedAt: NOW.instant, ...garment, ...overrides };
}

/** Opens a migrated in-memory database that holds `records`. */
export async function openTestDatabase(records: Records = {}): Promise<Database> {
  const database = await openDatabase(await openSqlJsConnection());
  await database.write((sql) => insertRecords(sql, records));
  return database;
}
