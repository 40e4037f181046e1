import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getMonthRange, type Day } from '@/data/dates/days';
import { listMonthMarks, type DayMarks } from '@/data/history/day-marks';
import {
  getHistoryDay,
  getHistoryPage,
  hasEntries,
  type HistoryDay,
  type HistoryPage,
  type HistoryPageRequest,
} from '@/data/history/history-repository';
import { useDatabase } from './database';
import { useToday } from './now';
import { DATABASE_QUERY_SCOPE, useDatabaseQuery, useListCachedResults } from './queries';

function joinPages({ pages }: { pages: HistoryPage[] }): HistoryDay[] {
  return pages.flatMap((page) => page.days);
}

/** `month` is any day of the month. */
export function useMonthMarks(month: Day): UseQueryResult<DayMarks[]> {
  const today = useToday();
  return useDatabaseQuery(['monthMarks', getMonthRange(month), today], (sql) => listMonthMarks(sql, month, today));
}

export function useHistoryDay(day: Day): UseQueryResult<HistoryDay> {
  const today = useToday();
  return useDatabaseQuery(['historyDay', day, today], (sql) => getHistoryDay(sql, day, today));
}

export function useHasEntries(): UseQueryResult<boolean> {
  return useDatabaseQuery(['hasEntries'], hasEntries);
}

export function useHistoryDays(request: HistoryPageRequest): UseInfiniteQueryResult<HistoryDay[]> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: [DATABASE_QUERY_SCOPE, 'history', request],
    queryFn: ({ pageParam }) => database.read((sql) => getHistoryPage(sql, { ...request, lastDay: pageParam })),
    initialPageParam: request.lastDay,
    getNextPageParam: (page) => page.nextLastDay,
    select: joinPages,
    placeholderData: keepPreviousData,
    meta: { reportsErrors: true },
  });
}

/** Returns a function that lists the days that History has loaded and no write outdates. A day can lack entries that a filter hides. */
export function useListCachedDays(): () => HistoryDay[] {
  const listCachedResults = useListCachedResults();
  return () => [
    ...listCachedResults<HistoryDay>(['historyDay']),
    ...listCachedResults<{ pages: HistoryPage[] }>(['history']).flatMap(joinPages),
  ];
}

/** Returns a function that lists the marks of the months that History has loaded and no write outdates. */
export function useListCachedMarks(): () => DayMarks[] {
  const listCachedResults = useListCachedResults();
  return () => listCachedResults<DayMarks[]>(['monthMarks']).flat();
}
