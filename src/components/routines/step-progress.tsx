import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import type { Routine } from '@/data/routines/routine';
import type { TimelinePoint } from '@/data/routines/timeline';
import { createThemedStyles } from '../ui/theme';

const SEGMENT_HEIGHT = 5;

function getFillFraction(index: number, { stepIndex, stepProgress }: TimelinePoint): number {
  if (index === stepIndex) return stepProgress;
  return index < stepIndex ? 1 : 0;
}

/** Decorative: the header states the step number. */
export function StepProgress({ routine, point }: { routine: Routine; point: TimelinePoint }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.segments}>
      {routine.steps.map((step, index) => (
        <View key={step.startSec} style={styles.segment}>
          <View style={[styles.segmentFill, { width: `${getFillFraction(index, point) * 100}%` }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segments: { flexDirection: 'row', gap: SPACING.xs, marginVertical: SPACING.xs },
  segment: { flex: 1, borderRadius: RADII.full, backgroundColor: colors.border, overflow: 'hidden' },
  segmentFill: { height: SEGMENT_HEIGHT, backgroundColor: colors.primary },
}));
