import type { UseQueryResult } from '@tanstack/react-query';
import { loadToday, type TodayData } from '@/data/today/load-today';
import { useCurrentHour } from './now';
import { useDatabaseQuery } from './queries';

export function useTodayData(): UseQueryResult<TodayData> {
  const hour = useCurrentHour();
  return useDatabaseQuery(['today', hour], (sql) => loadToday(sql, hour));
}
