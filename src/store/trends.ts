import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { DEFAULT_PLUS_TREND_DAY_COUNT, FREE_TREND_DAY_COUNT } from '@/constants/trends';
import { loadTrends } from '@/data/trends/load-trends';
import type { Trends } from '@/data/trends/trends';
import { useToday } from './now';
import { useDatabaseQuery } from './queries';
import { useHasPlus } from './subscription/entitlement';

/** The chosen range applies only with Plus, so a lapsed subscription falls back to the free range at once. */
export function useTrendDayCount(): [dayCount: number, setDayCount: (dayCount: number) => void] {
  const [chosenDayCount, setChosenDayCount] = useState(DEFAULT_PLUS_TREND_DAY_COUNT);
  return [useHasPlus() ? chosenDayCount : FREE_TREND_DAY_COUNT, setChosenDayCount];
}

export function useTrends(dayCount: number): UseQueryResult<Trends> {
  const today = useToday();
  return useDatabaseQuery(['trends', today, dayCount], (sql) => loadTrends(sql, today, dayCount));
}
