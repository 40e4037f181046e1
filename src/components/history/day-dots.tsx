import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, type Tone } from '@/constants/theme';
import type { DayMarks } from '@/data/history/day-marks';
import { useColors } from '../ui/theme';

const DOT_SIZE = 6;

const DOTS: { mark: Exclude<keyof DayMarks, 'day'>; tone: Tone; label: string }[] = [
  { mark: 'hasCheckIn', tone: 'primary', label: 'check-in' },
  { mark: 'hasFlare', tone: 'flare', label: 'flare' },
  { mark: 'hasCare', tone: 'care', label: 'care' },
];

/** Says what the dots show, for the label of the day's button. */
export function describeDayMarks(marks: DayMarks): string {
  const labels = DOTS.filter(({ mark }) => marks[mark]).map(({ label }) => label);
  return labels.join(', ') || 'nothing logged';
}

export function DayDots({ marks }: { marks: DayMarks }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.dots}>
      {DOTS.filter(({ mark }) => marks[mark]).map(({ tone }) => (
        <View key={tone} style={[styles.dot, { backgroundColor: colors[tone] }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: 3 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADII.full },
});
