import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import type { Day } from '@/data/dates/days';
import { filterHistoryDay, type HistoryDay, type HistoryFilter } from '@/data/history/history-repository';
import { useHistoryDay } from '@/store/history';
import { useToday } from '@/store/now';
import { Button } from '../ui/button';
import { QueryView } from '../ui/query-view';
import { DaySection } from './day-section';

function AddButtons({ historyDay: { day, checkIns, flares } }: { historyDay: HistoryDay }): ReactNode {
  const isFuture = day > useToday();
  const buttons = [
    {
      label: 'Check-in',
      tone: 'primary',
      pathname: '/check-in',
      params: { day },
      isShown: !isFuture && checkIns.length === 0,
    },
    { label: 'Flare', tone: 'flare', pathname: '/flare', params: { day }, isShown: !isFuture && flares.length === 0 },
    { label: 'Care', tone: 'care', pathname: '/care', params: { day }, isShown: !isFuture },
    { label: 'Appointment', tone: 'care', pathname: '/care', params: { day, type: 'appointment' }, isShown: isFuture },
  ] as const;
  return (
    <View style={styles.buttons}>
      {buttons
        .filter(({ isShown }) => isShown)
        .map(({ label, tone, pathname, params }) => (
          <Button
            key={label}
            label={label}
            accessibilityLabel={`Add ${label.toLowerCase()}`}
            icon={Plus}
            variant="tinted"
            tone={tone}
            isCompact
            onPress={() => router.navigate({ pathname, params })}
          />
        ))}
    </View>
  );
}

/** The entries of one day, with the ways to fill it in. */
export function SelectedDay({
  day,
  filter,
  onClear,
}: {
  day: Day;
  filter: HistoryFilter;
  onClear: () => void;
}): ReactNode {
  return (
    <QueryView query={useHistoryDay(day)}>
      {(historyDay) => (
        <>
          <DaySection historyDay={filterHistoryDay(historyDay, filter)} />
          <AddButtons historyDay={historyDay} />
          <Button label="Show all days" variant="text" isCompact onPress={onClear} />
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm } });
