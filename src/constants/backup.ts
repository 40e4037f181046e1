import { BYTES_PER_MEGABYTE } from './units';

export const BACKUP_FORMAT = 'lulltide-backup';
export const BACKUP_FORMAT_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE;

/** From this many days with entries that no export holds, Today suggests an export. */
export const EXPORT_SUGGESTION_DAY_COUNT = 30;

export const DELETE_CONFIRMATION_WORD = 'DELETE';

/** The keys of a backup that hold lists of records. */
export const RECORD_KINDS = [
  'symptomEntries',
  'flares',
  'careEntries',
  'garments',
  'reminders',
  'reportConfigs',
  'wearTimers',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const RECORD_KIND_LABELS: Record<RecordKind, { singular: string; plural: string }> = {
  symptomEntries: { singular: 'check-in', plural: 'check-ins' },
  flares: { singular: 'flare', plural: 'flares' },
  careEntries: { singular: 'care entry', plural: 'care entries' },
  garments: { singular: 'garment', plural: 'garments' },
  reminders: { singular: 'reminder', plural: 'reminders' },
  reportConfigs: { singular: 'report setting', plural: 'report settings' },
  wearTimers: { singular: 'running wear timer', plural: 'running wear timers' },
};
