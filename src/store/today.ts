import type { UseQueryResult } from '@tanstack/react-query';
import { getStartOfHour, type Now } from '@/data/dates/local-time';
import { loadToday, type TodayData } from '@/data/today/load-today';
import { useCurrentHour } from './now';
import { useDatabaseQuery, useListCachedResults } from './queries';

const QUERY_NAME = 'today';

export function useTodayData(): UseQueryResult<TodayData> {
  const hour = useCurrentHour();
  return useDatabaseQuery([QUERY_NAME, hour], (sql) => loadToday(sql, hour));
}

/** Returns a function that gives the data of Today at `now`, if that is loaded and current. */
export function useGetCachedTodayData(): (now: Now) => TodayData | undefined {
  const listCachedResults = useListCachedResults();
  return (now) => listCachedResults<TodayData>([QUERY_NAME, getStartOfHour(now.localDateTime)])[0];
}
