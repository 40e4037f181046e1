import { RECORD_KINDS } from '@/constants/backup';
import { MAX_DAILY_COMPRESSION_HOURS } from '@/constants/limits';
import type { CareEntry } from '../care/care-entry';
import { getLaterDay, type Day } from '../dates/days';
import { getDay, toLocalDay } from '../dates/local-time';
import type { Flare } from '../flares/flare';
import { getTimerStart } from '../wear-timer/wear-hours';
import type { WearTimer } from '../wear-timer/wear-timer';
import type { Backup, BackupRecords, Preferences } from './backup';
import type { StoredState } from './stored-state';

export interface RestorePlan {
  /** The day of `exportedAt` in the phone's time zone. */
  exportDay: Day;
  /** The records to insert. Together with the stored ones they meet every constraint. */
  additions: BackupRecords;
  /** The flares among `additions` that were active in the backup and have been given an end date. */
  endedFlares: Flare[];
  /** Skipped because the phone, or an earlier record of the backup, has their id or their check-in day. */
  duplicateCount: number;
  /** Skipped because their day would exceed `MAX_DAILY_COMPRESSION_HOURS`. */
  overCapCount: number;
  hasSkippedWearTimer: boolean;
  hasStoredEntries: boolean;
  /** The preferences that change. */
  preferences: Preferences;
}

function countRecords(records: BackupRecords): number {
  return RECORD_KINDS.reduce((count, kind) => count + records[kind].length, 0);
}

export function isPlanEmpty(plan: RestorePlan): boolean {
  return countRecords(plan.additions) === 0 && Object.keys(plan.preferences).length === 0;
}

/** Keeps the first record with each value of `field` that is not among `storedValues`. */
function selectNewRecords<Field extends string, Model extends Record<Field, string>>(
  records: readonly Model[],
  field: Field,
  storedValues: readonly string[] = [],
): Model[] {
  const usedValues = new Set(storedValues);
  return records.filter((record) => {
    if (usedValues.has(record[field])) return false;
    usedValues.add(record[field]);
    return true;
  });
}

function removeDuplicates(backup: Backup, { ids, checkInDays }: StoredState): BackupRecords {
  const checkIns = selectNewRecords(backup.symptomEntries, 'id', ids.symptomEntries);
  return {
    symptomEntries: selectNewRecords(checkIns, 'date', checkInDays),
    flares: selectNewRecords(backup.flares, 'id', ids.flares),
    careEntries: selectNewRecords(backup.careEntries, 'id', ids.careEntries),
    garments: selectNewRecords(backup.garments, 'id', ids.garments),
    reminders: selectNewRecords(backup.reminders, 'id', ids.reminders),
    reportConfigs: selectNewRecords(backup.reportConfigs, 'id', ids.reportConfigs),
    wearTimers: selectNewRecords(backup.wearTimers, 'id', ids.wearTimers),
  };
}

function selectEntriesWithinCap(entries: readonly CareEntry[], stored: StoredState): CareEntry[] {
  const hoursByDay = new Map(stored.compressionDays.map(({ day, hours }) => [day, hours]));
  return entries.filter((entry) => {
    const day = getDay(entry.date);
    const totalHours = (hoursByDay.get(day) ?? 0) + (entry.hoursWorn ?? 0);
    if (totalHours > MAX_DAILY_COMPRESSION_HOURS) return false;
    hoursByDay.set(day, totalHours);
    return true;
  });
}

/** Only one flare stays active: the phone's, or else the one in `flares` that started last. */
function endExtraActiveFlares(flares: readonly Flare[], stored: StoredState, exportDay: Day): Flare[] {
  return flares
    .filter((flare) => flare.endDate === null)
    .sort((first, second) => second.startDate.localeCompare(first.startDate))
    .slice(stored.hasActiveFlare ? 0 : 1)
    .map((flare) => ({ ...flare, endDate: getLaterDay(flare.startDate, exportDay) }));
}

/** Compression logged since a timer started means that the timer was stopped, and would now count twice. */
function selectRunningTimers(timers: readonly WearTimer[], stored: StoredState, timeZone: string): WearTimer[] {
  if (stored.ids.wearTimers?.length) return [];
  return timers
    .filter((timer) => {
      const startDate = getTimerStart(timer, timeZone);
      return stored.compressionDays.every(({ latestDate }) => latestDate < startDate);
    })
    .slice(0, 1);
}

/** A `null` status was never chosen, so it replaces none. "Prefer not to say" is never replaced. */
function selectChangedPreferences(preferences: Preferences, stored: StoredState): Preferences {
  const status = stored.preferences.status === 'undisclosed' ? null : (preferences.status ?? null);
  return Object.fromEntries(
    Object.entries({ ...preferences, status }).filter(
      ([key, value]) => value !== null && value !== stored.preferences[key as keyof Preferences],
    ),
  );
}

/** Decides what a restore of `backup` adds. It never changes or removes a stored record. */
export function planRestore(backup: Backup, stored: StoredState, timeZone: string): RestorePlan {
  const exportDay = toLocalDay(backup.exportedAt, timeZone);
  const newRecords = removeDuplicates(backup, stored);
  const careEntries = selectEntriesWithinCap(newRecords.careEntries, stored);
  const wearTimers = selectRunningTimers(newRecords.wearTimers, stored, timeZone);
  const endedFlares = endExtraActiveFlares(newRecords.flares, stored, exportDay);
  const endedFlaresById = new Map(endedFlares.map((flare) => [flare.id, flare]));
  const flares = newRecords.flares.map((flare) => endedFlaresById.get(flare.id) ?? flare);
  const hasStoredEntries = [stored.ids.symptomEntries, stored.ids.flares, stored.ids.careEntries].some(
    (ids) => ids?.length,
  );
  return {
    exportDay,
    additions: { ...newRecords, flares, careEntries, wearTimers },
    endedFlares,
    duplicateCount: countRecords(backup) - countRecords(newRecords),
    overCapCount: newRecords.careEntries.length - careEntries.length,
    hasSkippedWearTimer: wearTimers.length < newRecords.wearTimers.length,
    hasStoredEntries,
    preferences: hasStoredEntries ? {} : selectChangedPreferences(backup.preferences, stored),
  };
}
