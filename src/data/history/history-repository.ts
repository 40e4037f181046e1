import type { CareEntry } from '../care/care-entry';
import { careEntryTable, listCareEntries } from '../care/care-repository';
import { listCheckIns, symptomEntryTable } from '../check-ins/check-in-repository';
import type { SymptomEntry } from '../check-ins/symptom-entry';
import type { Sql } from '../database/database';
import { selectRecords, type Table } from '../database/table';
import type { Day } from '../dates/days';
import { getDay } from '../dates/local-time';
import type { Flare } from '../flares/flare';
import { flareTable, listFlares } from '../flares/flare-repository';
import { toSearchPattern } from './search-pattern';

const HISTORY_PAGE_DAY_COUNT = 20;

export type HistoryFilter = 'all' | 'checkIns' | 'flares' | 'care';

export interface HistoryDay {
  day: Day;
  checkIns: SymptomEntry[];
  flares: Flare[];
  careEntries: CareEntry[];
}

export interface HistoryPageRequest {
  lastDay: Day;
  filter: HistoryFilter;
  /** Empty to list everything. */
  searchText: string;
}

export interface HistoryPage {
  /** Newest first. A flare is listed under its start day. */
  days: HistoryDay[];
  /** The `lastDay` of the next page, or `null` after the oldest entry. */
  nextLastDay: Day | null;
}

interface HistorySource<Model extends { id: string }> {
  filter: HistoryFilter;
  table: Table<Model>;
  dayColumn: string;
  /** An SQL condition in which `?3` is the search pattern. */
  searchCondition: string;
}

const CHECK_IN_SOURCE: HistorySource<SymptomEntry> = {
  filter: 'checkIns',
  table: symptomEntryTable,
  dayColumn: 'date',
  searchCondition: 'note GLOB ?3',
};

const FLARE_SOURCE: HistorySource<Flare> = {
  filter: 'flares',
  table: flareTable,
  dayColumn: 'startDate',
  searchCondition:
    'note GLOB ?3 OR otherTrigger GLOB ?3 OR EXISTS (SELECT 1 FROM json_each(careSteps) WHERE value GLOB ?3)',
};

const CARE_SOURCE: HistorySource<CareEntry> = {
  filter: 'care',
  table: careEntryTable,
  dayColumn: 'day',
  searchCondition:
    "note GLOB ?3 OR (questions <> '[]' AND EXISTS (SELECT 1 FROM json_each(questions) WHERE value GLOB ?3))",
};

function includesKind(filter: HistoryFilter, kind: HistoryFilter): boolean {
  return filter === 'all' || filter === kind;
}

/** Selects the matching records of the latest days that have one: a page of days, and one more to show that more exist. */
async function selectLatestRecords<Model extends { id: string }>(
  sql: Sql,
  { filter, table, dayColumn, searchCondition }: HistorySource<Model>,
  request: HistoryPageRequest,
): Promise<Model[]> {
  if (!includesKind(request.filter, filter)) return [];
  const searchParameters = request.searchText ? [toSearchPattern(request.searchText)] : [];
  const condition = request.searchText ? `(${searchCondition})` : 'true';
  return selectRecords(
    sql,
    table,
    `WHERE ${condition} AND ${dayColumn} IN (
       SELECT DISTINCT ${dayColumn} FROM ${table.name}
       WHERE ${dayColumn} <= ?1 AND ${condition} ORDER BY ${dayColumn} DESC LIMIT ?2
     )`,
    [request.lastDay, HISTORY_PAGE_DAY_COUNT + 1, ...searchParameters],
  );
}

export async function getHistoryPage(sql: Sql, request: HistoryPageRequest): Promise<HistoryPage> {
  const checkIns = await selectLatestRecords(sql, CHECK_IN_SOURCE, request);
  const flares = await selectLatestRecords(sql, FLARE_SOURCE, request);
  const careEntries = await selectLatestRecords(sql, CARE_SOURCE, request);
  careEntries.sort((first, second) => (first.date < second.date ? -1 : 1));

  const allDays = new Set([
    ...checkIns.map((entry) => entry.date),
    ...flares.map((flare) => flare.startDate),
    ...careEntries.map((entry) => getDay(entry.date)),
  ]);
  const sortedDays = [...allDays].sort().reverse();
  return {
    days: sortedDays.slice(0, HISTORY_PAGE_DAY_COUNT).map((day) => ({
      day,
      checkIns: checkIns.filter((entry) => entry.date === day),
      flares: flares.filter((flare) => flare.startDate === day),
      careEntries: careEntries.filter((entry) => getDay(entry.date) === day),
    })),
    nextLastDay: sortedDays[HISTORY_PAGE_DAY_COUNT] ?? null,
  };
}

/** Returns everything on `day`, with each flare that covers it. */
export async function getHistoryDay(sql: Sql, day: Day, today: Day): Promise<HistoryDay> {
  const range = { start: day, end: day };
  return {
    day,
    checkIns: await listCheckIns(sql, range),
    flares: await listFlares(sql, range, today),
    careEntries: await listCareEntries(sql, range),
  };
}

export function filterHistoryDay(historyDay: HistoryDay, filter: HistoryFilter): HistoryDay {
  return {
    day: historyDay.day,
    checkIns: includesKind(filter, 'checkIns') ? historyDay.checkIns : [],
    flares: includesKind(filter, 'flares') ? historyDay.flares : [],
    careEntries: includesKind(filter, 'care') ? historyDay.careEntries : [],
  };
}

export async function hasEntries(sql: Sql): Promise<boolean> {
  const rows = await sql.getAllAsync(
    'SELECT 1 FROM symptom_entries UNION ALL SELECT 1 FROM flares UNION ALL SELECT 1 FROM care_entries LIMIT 1',
    [],
  );
  return rows.length > 0;
}
