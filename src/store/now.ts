import { useEffect } from 'react';
import { MINUTE_MS } from '@/constants/units';
import type { Day } from '@/data/dates/days';
import { getStartOfHour, readClock, type LocalDateTime, type Now } from '@/data/dates/local-time';
import { useOnForeground } from './app-lifecycle';
import { defineStore } from './define-store';

interface NowState {
  now: Now;
  refreshNow: () => void;
}

const useNowStore = defineStore<NowState>(({ clock }) => (set) => ({
  now: readClock(clock),
  refreshNow: () => set({ now: readClock(clock) }),
}));

/** Re-renders every minute. Prefer `useToday` where the day is enough. */
export function useNow(): Now {
  return useNowStore((state) => state.now);
}

export function useToday(): Day {
  return useNowStore((state) => state.now.today);
}

/** The start of the current hour, for a query that depends on the time of day. */
export function useCurrentHour(): LocalDateTime {
  return useNowStore((state) => getStartOfHour(state.now.localDateTime));
}

/** Reads the clock at the start of each minute, which includes midnight, and on return to the foreground. */
export function useClockUpdates(): void {
  const now = useNow();
  const refreshNow = useNowStore((state) => state.refreshNow);
  useOnForeground(refreshNow);
  useEffect(() => {
    const timeout = setTimeout(refreshNow, MINUTE_MS - (Date.parse(now.instant) % MINUTE_MS));
    return () => clearTimeout(timeout);
  }, [now, refreshNow]);
}
