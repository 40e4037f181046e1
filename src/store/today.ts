import type { UseQueryResult } from '@tanstack/react-query';
import { loadToday, type TodayData } from '@/data/today/load-today';
import { useToday } from './now';
import { useDatabaseQuery } from './queries';

export function useTodayData(): UseQueryResult<TodayData> {
  const today = useToday();
  return useDatabaseQuery(['today', today], (sql) => loadToday(sql, today));
}
