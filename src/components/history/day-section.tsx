import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { addDays, type Day } from '@/data/dates/days';
import type { DateFormatter } from '@/data/format/date-formatter';
import { describeLongDay } from '@/data/format/descriptions';
import type { HistoryDay } from '@/data/history/history-repository';
import { useDateFormatter } from '@/store/formatting';
import { useToday } from '@/store/now';
import { ListCard } from '../ui/card';
import { SectionHeading } from '../ui/section-heading';
import { Text } from '../ui/text';
import { CareRow, CheckInRow, FlareRow } from './entry-rows';

function describeDay(day: Day, today: Day, formatter: DateFormatter): string {
  if (day === today) return 'Today';
  if (day === addDays(today, -1)) return 'Yesterday';
  const label = describeLongDay(day, today, formatter);
  return day > today ? `${label} · Coming up` : label;
}

interface DaySectionProps {
  historyDay: HistoryDay;
  searchText?: string;
}

export const DaySection = memo(function DaySection({ historyDay, searchText = '' }: DaySectionProps): ReactNode {
  const today = useToday();
  const formatter = useDateFormatter();
  const rows = [
    ...historyDay.checkIns.map((entry) => (
      <CheckInRow key={`check-in-${entry.id}`} entry={entry} searchText={searchText} />
    )),
    ...historyDay.flares.map((flare) => <FlareRow key={`flare-${flare.id}`} flare={flare} searchText={searchText} />),
    ...historyDay.careEntries.map((entry) => (
      <CareRow key={`care-${entry.id}`} entry={entry} searchText={searchText} />
    )),
  ];
  return (
    <View style={styles.section}>
      <SectionHeading>{describeDay(historyDay.day, today, formatter)}</SectionHeading>
      {rows.length > 0 ? <ListCard>{rows}</ListCard> : <Text variant="secondary">Nothing here for this day.</Text>}
    </View>
  );
});

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
