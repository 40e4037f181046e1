import type { RecordKind } from '@/constants/backup';

export interface InvalidRecord {
  reason: 'invalidRecord';
  kind: RecordKind;
  index: number;
  /** `null` when the record is not an object. */
  field: string | null;
  /** The record's date as the file spells it, which may itself be the invalid value. */
  dateText: string | null;
}

export type BackupProblem =
  | { reason: 'tooLarge' | 'notBackup' | 'newerVersion' }
  /** `field` is the invalid top-level key of a file that is valid JSON. */
  | { reason: 'damaged'; field?: string }
  | InvalidRecord;

/** A file that cannot be restored. `message` holds nothing from the file. */
export class BackupError extends Error {
  override name = 'BackupError';
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`Backup file was refused with reason ${problem.reason}`);
    this.problem = problem;
  }
}
