import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { FilterChips } from '@/components/history/filter-chips';
import { HistoryEmptyState } from '@/components/history/history-empty-state';
import { HistoryList } from '@/components/history/history-list';
import { MonthCalendar } from '@/components/history/month-calendar';
import { SelectedDay } from '@/components/history/selected-day';
import { TabTitle } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { getMonthRange, isDayInRange, MAX_DAY } from '@/data/dates/days';
import { useHistoryViewStore } from '@/store/history-view';
import { useToday } from '@/store/now';

export default function HistoryScreen(): ReactNode {
  const today = useToday();
  const { filter, setFilter, selection, setSelection } = useHistoryViewStore((state) => state);
  const { month = today, day } = selection;
  const monthRange = getMonthRange(month);
  const isCurrentMonth = isDayInRange(today, monthRange);

  function showEverything(): void {
    setFilter('all');
    setSelection({});
  }

  const header = (
    <>
      <TabTitle
        title="History"
        trailing={
          <>
            {!isCurrentMonth && (
              <IconButton
                icon={CalendarCheck}
                label="Back to this month"
                variant="tinted"
                tone="primary"
                onPress={() => setSelection({})}
              />
            )}
            <IconButton icon={Search} label="Search notes" onPress={() => router.navigate('/search')} />
          </>
        }
      />
      <MonthCalendar
        month={month}
        selectedDay={day ?? null}
        onChangeMonth={(newMonth) => setSelection({ month: newMonth })}
        onSelectDay={(newDay) => setSelection(newDay ? { month: newDay, day: newDay } : { month })}
      />
      <FilterChips filter={filter} onChange={setFilter} />
    </>
  );

  return (
    <Screen isTab isScrollable={false}>
      <HistoryList
        // The current month's list begins with the appointments that are coming up.
        request={{ lastDay: isCurrentMonth ? MAX_DAY : monthRange.end, filter, searchText: '' }}
        header={header}
        emptyState={<HistoryEmptyState onShowEverything={showEverything} />}
        replacement={day && <SelectedDay day={day} filter={filter} onClear={() => setSelection({ month })} />}
      />
    </Screen>
  );
}
