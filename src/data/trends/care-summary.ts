import { SESSION_TYPES, type SessionType } from '@/constants/trends';
import { reachesCompressionThreshold, type DayLog } from './day-log';
import { computeAverage, countMatches, listCountedKeys, buildRecord, type Average } from './statistics';

export interface CareSummary {
  /** Over the days with more than 0 hours, so `count` is the number of days of compression. */
  compressionHours: Average | null;
  /** Over the compression entries. */
  comfort: Average | null;
  /** The days with at least `COMPRESSION_THRESHOLD_HOURS`. */
  thresholdDayCount: number;
  sessionCounts: Record<SessionType, number>;
}

export function summarizeCare(logs: readonly DayLog[]): CareSummary {
  const entries = logs.flatMap((log) => log.careEntries);
  return {
    compressionHours: computeAverage(logs.map((log) => log.compressionHours).filter((hours) => hours > 0)),
    comfort: computeAverage(entries.filter((entry) => entry.type === 'compression').map((entry) => entry.comfort)),
    thresholdDayCount: countMatches(logs, reachesCompressionThreshold),
    sessionCounts: buildRecord(SESSION_TYPES, (type) => countMatches(entries, (entry) => entry.type === type)),
  };
}

/** Returns the care types that have a session, the most frequent first. */
export function listLoggedSessionTypes({ sessionCounts }: CareSummary): SessionType[] {
  return listCountedKeys(SESSION_TYPES, sessionCounts);
}
