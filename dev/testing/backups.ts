import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Backup } from '@/data/backup/backup';
import { createBackupJson } from '@/data/backup/create-backup';
import type { Database } from '@/data/database/database';
import { NOW } from './records';

export const FOUR_MONTHS_PATH = path.join(__dirname, '../../tests/fixtures/four-months.backup.json');
export const FOUR_MONTHS_JSON = readFileSync(FOUR_MONTHS_PATH, 'utf8');

/** The start of a PDF, with the binary comment that is not valid UTF-8. */
export const PDF_BYTES = Uint8Array.from(Buffer.from('%PDF-1.7\n%\xe2\xe3\xcf\xd3\n1 0 obj\n<<>>', 'latin1'));

/** Exported on 5 January 2027, a week before `TODAY`. */
export function buildBackup(overrides: Partial<Backup> = {}): Backup {
  return {
    format: 'lulltide-backup',
    formatVersion: 1,
    exportedAt: '2027-01-05T12:00:00.000Z',
    symptomEntries: [],
    flares: [],
    careEntries: [],
    garments: [],
    reminders: [],
    reportConfigs: [],
    wearTimers: [],
    preferences: {},
    ...overrides,
  };
}

/** Reads all of the user's data, for comparing two states of a database. */
export async function readAllData(database: Pick<Database, 'read'>): Promise<Backup> {
  return JSON.parse(await database.read((sql) => createBackupJson(sql, NOW.instant)));
}
