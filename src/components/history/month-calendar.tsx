import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRID_MAX_FONT_SCALE, SIZES, SPACING } from '@/constants/theme';
import { addMonths, getMonthRange, listDays, type Day } from '@/data/dates/days';
import { arrangeInWeeks } from '@/data/history/month-grid';
import { useDateFormatter } from '@/store/formatting';
import { useMonthMarks } from '@/store/history';
import { useServices } from '@/store/services';
import { useDayPicker } from '../form/use-day-picker';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { CalendarWeek, WEEK_HEIGHT } from './calendar-week';

const NO_MARKS = { hasCheckIn: false, hasFlare: false, hasCare: false };

interface MonthCalendarProps {
  /** Any day of the month. */
  month: Day;
  selectedDay: Day | null;
  onChangeMonth: (month: Day) => void;
  /** `null` clears the selection. */
  onSelectDay: (day: Day | null) => void;
}

export function MonthCalendar({ month, selectedDay, onChangeMonth, onSelectDay }: MonthCalendarProps): ReactNode {
  const { locale } = useServices();
  const formatter = useDateFormatter();
  const marksQuery = useMonthMarks(month);
  const { openPicker, pickerSheet } = useDayPicker({
    title: 'Go to a day',
    day: selectedDay ?? month,
    onPick: onSelectDay,
  });

  // Without its marks the grid would be drawn twice, so it waits for them unless they fail to load.
  const blankDays = listDays(getMonthRange(month)).map((day) => ({ day, ...NO_MARKS }));
  const weeks = arrangeInWeeks(marksQuery.data ?? blankDays, locale.firstWeekday);
  // The second week of a month has all seven days.
  const weekdayInitials = (weeks[1] ?? []).map((marks) => marks && formatter.formatWeekdayInitial(marks.day));

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable onPress={openPicker} accessibilityHint="Goes to a day that you pick" style={styles.title}>
          <Text variant="headline" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE} style={styles.titleText}>
            {formatter.formatMonth(month)}
          </Text>
          <Icon source={ChevronDown} color="control" size={SIZES.iconSmall} />
        </Touchable>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          variant="text"
          onPress={() => onChangeMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          variant="text"
          onPress={() => onChangeMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weekdayInitials.map((initial, index) => (
          <Text
            key={index}
            variant="caption"
            isCentered
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {initial}
          </Text>
        ))}
      </View>
      {marksQuery.isPending && <View style={{ height: weeks.length * WEEK_HEIGHT }} />}
      {!marksQuery.isPending &&
        weeks.map((week, index) => (
          <CalendarWeek
            key={index}
            week={week}
            selectedDay={selectedDay}
            onPressDay={(day) => onSelectDay(day === selectedDay ? null : day)}
          />
        ))}
      {pickerSheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
  titleText: { flexShrink: 1 },
  weekday: { flex: 1, marginBottom: SPACING.xs },
});
