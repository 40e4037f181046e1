import { MAX_BACKUP_MEGABYTES, RECORD_KIND_LABELS } from '@/constants/backup';
import { daySchema } from '../field-schemas';
import type { DateFormatter } from '../format/date-formatter';
import { formatInteger } from '../format/numbers';
import type { BackupProblem, InvalidRecord } from './backup-error';

interface ProblemDescription {
  title: string;
  message: string;
}

const MAX_QUOTED_DATE_LENGTH = 30;
const OTHER_FILE_ADVICE = 'Choose the original file or another backup.';

function describeRecord({ kind, index, dateText }: InvalidRecord, formatter: DateFormatter): string {
  const { singular } = RECORD_KIND_LABELS[kind];
  if (!dateText) return `${singular} number ${formatInteger(index + 1)}`;
  const day = daySchema.safeParse(dateText.slice(0, 'YYYY-MM-DD'.length)).data;
  const dateLabel = day ? formatter.formatLongDate(day) : `“${dateText.slice(0, MAX_QUOTED_DATE_LENGTH)}”`;
  return `the ${singular} dated ${dateLabel}`;
}

export function describeBackupProblem(problem: BackupProblem, formatter: DateFormatter): ProblemDescription {
  switch (problem.reason) {
    case 'tooLarge':
      return {
        title: 'This file is too large',
        message: `Lulltide restores files of up to ${MAX_BACKUP_MEGABYTES} MB. Check that you chose your backup.`,
      };
    case 'notBackup':
      return {
        title: 'This isn’t a Lulltide backup',
        message: 'Look for a file whose name starts with “Lulltide-backup” and ends in “.json”.',
      };
    case 'damaged':
      return {
        title: 'This backup is damaged or cut short',
        message: problem.field
          ? `Lulltide can’t read its “${problem.field}”. ${OTHER_FILE_ADVICE}`
          : 'Download or copy it again. If another app has edited it, choose the original file.',
      };
    case 'newerVersion':
      return {
        title: 'This backup is from a newer Lulltide',
        message: 'Update the app, then choose the file again.',
      };
    case 'invalidRecord':
      return {
        title: 'Part of this backup isn’t valid',
        message: `Lulltide can’t read ${problem.field ? `“${problem.field}” in ` : ''}${describeRecord(problem, formatter)}. ${OTHER_FILE_ADVICE}`,
      };
  }
}
