import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GRID_MAX_FONT_SCALE, RADII, SPACING } from '@/constants/theme';
import { getDayOfMonth } from '@/data/dates/days';
import type { DayMarks } from '@/data/history/day-marks';
import { useDateFormatter } from '@/store/formatting';
import { DayDots, describeDayMarks } from '../history/day-dots';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';

/** `week` ends with today. */
export function WeekStrip({ week }: { week: DayMarks[] }): ReactNode {
  const styles = useStyles();
  const formatter = useDateFormatter();
  return (
    <View style={styles.strip}>
      {week.map((marks) => (
        <Touchable
          key={marks.day}
          aria-label={`${formatter.formatLongDay(marks.day)}: ${describeDayMarks(marks)}`}
          accessibilityHint="Opens this day’s check-in"
          onPress={() => router.navigate({ pathname: '/check-in', params: { day: marks.day } })}
          style={[styles.day, marks === week.at(-1) && styles.today]}
        >
          <Text variant="caption" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
            {formatter.formatWeekdayInitial(marks.day)}
          </Text>
          <Text variant="bodyStrong" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
            {getDayOfMonth(marks.day)}
          </Text>
          <DayDots marks={marks} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: 1, paddingTop: 6, paddingBottom: SPACING.sm, borderRadius: RADII.field },
  today: { backgroundColor: colors.surface },
}));
