import { COMPRESSION_THRESHOLD_HOURS, type Metric } from '@/constants/trends';
import type { CareEntry } from '../care/care-entry';
import type { SymptomEntry } from '../check-ins/symptom-entry';
import { isDayInRange, listDays, type Day, type DayRange } from '../dates/days';
import { getDay } from '../dates/local-time';
import { getFlareRange, type Flare } from '../flares/flare';
import { sumValues } from './statistics';

export interface TrendRecords {
  checkIns: readonly SymptomEntry[];
  flares: readonly Flare[];
  careEntries: readonly CareEntry[];
}

/** Everything recorded for one calendar day. */
export interface DayLog {
  day: Day;
  checkIn: SymptomEntry | null;
  /** The flares that cover the day. */
  flares: Flare[];
  careEntries: CareEntry[];
  compressionHours: number;
}

export function sumHoursWorn(entries: readonly CareEntry[]): number {
  return sumValues(entries.map((entry) => entry.hoursWorn ?? 0));
}

/** Returns one log for each day of `range`, days without records included. */
export function createDayLogs(records: TrendRecords, range: DayRange, today: Day): DayLog[] {
  const checkInsByDay = new Map(records.checkIns.map((checkIn) => [checkIn.date, checkIn]));
  const careEntriesByDay = new Map<Day, CareEntry[]>();
  for (const entry of records.careEntries) {
    const day = getDay(entry.date);
    careEntriesByDay.set(day, [...(careEntriesByDay.get(day) ?? []), entry]);
  }
  return listDays(range).map((day) => {
    const careEntries = careEntriesByDay.get(day) ?? [];
    return {
      day,
      checkIn: checkInsByDay.get(day) ?? null,
      flares: records.flares.filter((flare) => isDayInRange(day, getFlareRange(flare, today))),
      careEntries,
      compressionHours: sumHoursWorn(careEntries),
    };
  });
}

export function listValues(logs: readonly DayLog[], metric: Metric): (number | null)[] {
  return logs.map((log) => log.checkIn?.[metric] ?? null);
}

export function isFlareDay(log: DayLog): boolean {
  return log.flares.length > 0;
}

export function reachesCompressionThreshold(log: DayLog): boolean {
  return log.compressionHours >= COMPRESSION_THRESHOLD_HOURS;
}
