import type { UseQueryResult } from '@tanstack/react-query';
import { getStartOfHour, type Now } from '@/data/dates/local-time';
import { loadToday, type TodayData } from '@/data/today/load-today';
import { useCurrentHour } from './now';
import { useGetCachedResult, useDatabaseQuery } from './queries';

const QUERY_NAME = 'today';

export function useTodayData(): UseQueryResult<TodayData> {
  const hour = useCurrentHour();
  return useDatabaseQuery([QUERY_NAME, hour], (sql) => loadToday(sql, hour));
}

/** Returns a function that gives the data of Today at `now`, if that is loaded and current. */
export function useGetCachedTodayData(): (now: Now) => TodayData | undefined {
  const getCachedResult = useGetCachedResult<TodayData>();
  return (now) => getCachedResult([QUERY_NAME, getStartOfHour(now.localDateTime)]);
}
