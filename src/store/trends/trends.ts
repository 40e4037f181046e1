import type { UseQueryResult } from '@tanstack/react-query';
import { loadTrends } from '@/data/trends/load-trends';
import type { Trends } from '@/data/trends/trends';
import { useToday } from '../now';
import { useDatabaseQuery } from '../queries';

export function useTrends(dayCount: number): UseQueryResult<Trends> {
  const today = useToday();
  return useDatabaseQuery(['trends', today, dayCount], (sql) => loadTrends(sql, today, dayCount));
}
