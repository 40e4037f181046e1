import { RECORD_KIND_LABELS, RECORD_KINDS, type RecordKind } from '@/constants/backup';
import { MAX_DAILY_COMPRESSION_HOURS } from '@/constants/limits';
import type { DateFormatter } from '../format/date-formatter';
import { formatCount } from '../format/numbers';
import type { RestorePlan } from './plan-restore';

export interface AdditionLine {
  kind: RecordKind | 'preferences';
  text: string;
}

export function describeAdditions({ additions, preferences }: RestorePlan): AdditionLine[] {
  const lines = RECORD_KINDS.filter((kind) => additions[kind].length > 0).map((kind): AdditionLine => {
    const { singular, plural } = RECORD_KIND_LABELS[kind];
    return { kind, text: formatCount(additions[kind].length, singular, plural) };
  });
  if (Object.keys(preferences).length > 0) lines.push({ kind: 'preferences', text: 'Your preferences' });
  return lines;
}

export function describeSkippedRecords({ duplicateCount, overCapCount, hasSkippedWearTimer }: RestorePlan): string[] {
  return [
    duplicateCount > 0 &&
      `${formatCount(duplicateCount, 'item')} you already have. Where they differ, this phone’s version stays.`,
    overCapCount > 0 &&
      `${formatCount(overCapCount, 'compression entry', 'compression entries')} that would take a day past ${MAX_DAILY_COMPRESSION_HOURS} hours.`,
    hasSkippedWearTimer && 'The backup’s wear timer, because this phone has its own timer or newer wear.',
  ].filter((line) => line !== false);
}

/** Returns `null` when the plan ends no flare. */
export function describeEndedFlares({ endedFlares }: RestorePlan, formatter: DateFormatter): string | null {
  const [flare] = endedFlares;
  if (!flare?.endDate) return null;
  const subject =
    endedFlares.length === 1
      ? `The backup’s flare from ${formatter.formatLongDate(flare.startDate)}`
      : `${formatCount(endedFlares.length, 'flare')} in the backup`;
  return `${subject} will be added as ended on ${formatter.formatLongDate(flare.endDate)}. You can change that in History.`;
}
