import { z } from 'zod';
import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION, type RecordKind } from '@/constants/backup';
import { HOURS_FORMATS, LIPEDEMA_STATUSES } from '@/constants/vocabulary';
import { careEntrySchema } from '../care/care-entry';
import { symptomEntrySchema } from '../check-ins/symptom-entry';
import type { Day } from '../dates/days';
import { instantSchema } from '../field-schemas';
import { flareSchema } from '../flares/flare';
import { garmentSchema } from '../garments/garment';
import { reminderSchema } from '../reminders/reminder';
import { reportConfigSchema } from '../report/report-config';
import { wearTimerSchema } from '../wear-timer/wear-timer';

const preferencesSchema = z
  .object({
    status: z.enum(LIPEDEMA_STATUSES).nullable(),
    hoursFormat: z.enum(HOURS_FORMATS),
    spokenCues: z.boolean(),
  })
  .partial();

export type Preferences = z.infer<typeof preferencesSchema>;

/** Described in docs/backup.md. */
export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  // No clock reads before the epoch, and a year of under four digits would not convert to a `Day`.
  exportedAt: instantSchema.refine((instant) => Date.parse(instant) >= 0),
  symptomEntries: z.array(symptomEntrySchema),
  flares: z.array(flareSchema),
  careEntries: z.array(careEntrySchema),
  garments: z.array(garmentSchema).default([]),
  reminders: z.array(reminderSchema).default([]),
  reportConfigs: z.array(reportConfigSchema).default([]),
  wearTimers: z.array(wearTimerSchema).default([]),
  preferences: preferencesSchema.default({}),
});

export type Backup = z.infer<typeof backupSchema>;

export type BackupRecords = Pick<Backup, RecordKind>;

export function getBackupFileName(today: Day): string {
  return `Lulltide-backup-${today}.json`;
}
