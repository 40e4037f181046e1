import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GRID_MAX_FONT_SCALE, RADII } from '@/constants/theme';
import { getDayOfMonth, type Day } from '@/data/dates/days';
import type { DayMarks } from '@/data/history/day-marks';
import { useDateFormatter } from '@/store/formatting';
import { useToday } from '@/store/now';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { DayDots, describeDayMarks } from './day-dots';

export const WEEK_HEIGHT = 47;

interface CalendarWeekProps {
  week: (DayMarks | null)[];
  selectedDay: Day | null;
  onPressDay: (day: Day) => void;
}

export function CalendarWeek({ week, selectedDay, onPressDay }: CalendarWeekProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const formatter = useDateFormatter();
  return (
    <View style={styles.week}>
      {week.map((marks, index) => {
        if (!marks) return <View key={index} style={styles.day} />;
        const isSelected = marks.day === selectedDay;
        const idleColor = marks.day > today ? 'textSecondary' : 'text';
        return (
          <Touchable
            key={index}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${formatter.formatLongDay(marks.day)}: ${describeDayMarks(marks)}`}
            onPress={() => onPressDay(marks.day)}
            style={[
              styles.day,
              marks.hasFlare && styles.band,
              !week[index - 1]?.hasFlare && styles.bandStart,
              !week[index + 1]?.hasFlare && styles.bandEnd,
            ]}
          >
            <View style={[styles.number, marks.day === today && styles.today, isSelected && styles.selected]}>
              <Text
                variant={isSelected || marks.day === today ? 'bodyStrong' : 'body'}
                color={isSelected ? 'onPrimary' : idleColor}
                maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
              >
                {getDayOfMonth(marks.day)}
              </Text>
            </View>
            <DayDots marks={marks} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  week: { height: WEEK_HEIGHT, flexDirection: 'row', paddingTop: 2 },
  day: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 2 },
  band: { backgroundColor: colors.flareTint },
  bandStart: { borderTopLeftRadius: RADII.field, borderBottomLeftRadius: RADII.field },
  bandEnd: { borderTopRightRadius: RADII.field, borderBottomRightRadius: RADII.field },
  number: {
    minWidth: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
}));
