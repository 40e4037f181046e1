import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, type ColorName, type Tone } from '@/constants/theme';
import { Text } from '../ui/text';
import { useColors } from '../ui/theme';

const BAR_HEIGHT = 10;

interface BarProps {
  /** From 0 to 1. */
  fraction: number;
  tone: Tone;
  trackColor?: ColorName;
}

export function Bar({ fraction, tone, trackColor = 'surfaceMuted' }: BarProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      <View style={[styles.track, { width: `${fraction * 100}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

interface CountRowProps {
  label: string;
  count: number;
  /** The count that fills the bar. */
  total: number;
  tone: Tone;
  accessibilityLabel: string;
}

export function CountRow({ label, count, total, tone, accessibilityLabel }: CountRowProps): ReactNode {
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.bar}>
        <Bar fraction={count / total} tone={tone} />
      </View>
      <Text variant="bodyStrong" style={styles.count}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: RADII.full, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { minWidth: '32%', flexShrink: 1 },
  bar: { flex: 1, minWidth: SPACING.lg },
  count: { minWidth: 24, textAlign: 'right' },
});
