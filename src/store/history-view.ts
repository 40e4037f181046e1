import { isDayInRange, type Day } from '@/data/dates/days';
import { getFlareRange, type Flare } from '@/data/flares/flare';
import type { HistoryFilter } from '@/data/history/history-repository';
import { defineStore } from './define-store';

/** Without a `month`, the calendar follows today. */
interface Selection {
  month?: Day;
  day?: Day;
}

interface HistoryViewState {
  filter: HistoryFilter;
  selection: Selection;
  setFilter: (filter: HistoryFilter) => void;
  setSelection: (selection: Selection) => void;
  /** Shows the month that `flare` started in, unless it covers the selected day, and drops a filter that hides it. */
  revealFlare: (flare: Flare, today: Day) => void;
}

export const useHistoryViewStore = defineStore<HistoryViewState>(() => (set) => ({
  filter: 'all',
  selection: {},
  setFilter: (filter) => set({ filter }),
  setSelection: (selection) => set({ selection }),
  revealFlare: (flare, today) =>
    set(({ filter, selection }) => {
      const isDayCovered = selection.day !== undefined && isDayInRange(selection.day, getFlareRange(flare, today));
      return {
        filter: filter === 'flares' ? filter : 'all',
        selection: isDayCovered ? selection : { month: flare.startDate },
      };
    }),
}));
