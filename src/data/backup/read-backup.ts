import { z } from 'zod';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  MAX_BACKUP_BYTES,
  RECORD_KINDS,
  type RecordKind,
} from '@/constants/backup';
import { backupSchema, type Backup } from './backup';
import { BackupError, type BackupProblem } from './backup-error';

export interface BackupFile {
  /** 0 or `null` when the file's provider does not report a size. */
  sizeBytes: number | null;
  readBytes(): Promise<Uint8Array>;
}

const SIGNATURE_BYTE_COUNT = 4096;
const EXPORT_PREFIX = `{"format":"${BACKUP_FORMAT}"`;
// A tool that reorders keys can move `format` past the point where the file is cut.
const SIGNATURE_PATTERN = new RegExp(`"(${BACKUP_FORMAT}|symptomEntries|flares|careEntries)"`);

const DATE_FIELDS: Record<RecordKind, string | null> = {
  symptomEntries: 'date',
  flares: 'startDate',
  careEntries: 'date',
  garments: 'firstWornOn',
  reminders: null,
  reportConfigs: 'start',
  wearTimers: 'startedAt',
};

const headerSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT) });

/** Tells a broken backup from another kind of file, by the printable ASCII at the start of `bytes`. */
function hasBackupSignature(bytes: Uint8Array): boolean {
  const leadingText = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT)).replace(/[^!-~]/g, '');
  // The second condition matches an export that is empty, or truncated within its first key.
  return SIGNATURE_PATTERN.test(leadingText) || EXPORT_PREFIX.startsWith(leadingText);
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    // Without `fatal`, text in another encoding would be restored with characters replaced.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new BackupError({ reason: hasBackupSignature(bytes) ? 'damaged' : 'notBackup' });
  }
}

function identifyProblem(document: Record<string, unknown>, [key, index, field]: PropertyKey[]): BackupProblem {
  const kind = RECORD_KINDS.find((candidate) => candidate === key);
  if (kind === undefined || typeof index !== 'number') return { reason: 'damaged', field: String(key) };
  const record = (document[kind] as (Record<string, unknown> | null)[])[index];
  const dateField = DATE_FIELDS[kind];
  const date = dateField && record?.[dateField];
  return {
    reason: 'invalidRecord',
    kind,
    index,
    field: typeof field === 'string' ? field : null,
    dateText: typeof date === 'string' ? date : null,
  };
}

function checkSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) throw new BackupError({ reason: 'tooLarge' });
}

/** Validates the whole of `file`, or throws a `BackupError`. It is not read if `sizeBytes` is over the limit. */
export async function readBackup(file: BackupFile): Promise<Backup> {
  checkSize(file.sizeBytes ?? 0);
  const bytes = await file.readBytes();
  checkSize(bytes.length);

  const document = headerSchema.safeParse(parseJson(bytes)).data;
  if (!document) throw new BackupError({ reason: 'notBackup' });
  if (typeof document.formatVersion === 'number' && document.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupError({ reason: 'newerVersion' });
  }

  const result = backupSchema.safeParse(document);
  if (!result.success) throw new BackupError(identifyProblem(document, result.error.issues[0]?.path ?? []));
  return result.data;
}
