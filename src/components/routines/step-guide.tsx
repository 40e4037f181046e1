import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { formatCount } from '@/data/format/numbers';
import type { Routine } from '@/data/routines/routine';
import { describeStep, formatSeconds } from '@/data/routines/routine-text';
import type { TimelinePoint } from '@/data/routines/timeline';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';

const SEGMENT_HEIGHT = 5;

/** Decorative: the header states the step number. */
export function StepProgress({ routine, point }: { routine: Routine; point: TimelinePoint }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.segments}>
      {routine.steps.map((step, index) => {
        const progress = index === point.stepIndex ? point.stepProgress : Number(index < point.stepIndex);
        return (
          <View key={step.startSec} style={styles.segment}>
            <View style={[styles.segmentFill, { width: `${progress * 100}%` }]} />
          </View>
        );
      })}
    </View>
  );
}

export function StepGuide({ point: { step, period, remainingSec, setup } }: { point: TimelinePoint }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={styles.titleRow}>
        <Text variant="figure" role="heading" style={styles.title}>
          {period === 'ready' ? 'Get ready' : step.name}
        </Text>
        <Text
          variant="figure"
          color="primary"
          role="timer"
          aria-label={`${formatCount(remainingSec, 'second')} left`}
          style={styles.countdown}
        >
          {formatSeconds(remainingSec)}
        </Text>
      </View>
      {period === 'ready' ? (
        <>
          <Text style={styles.cue}>{describeStep(step)}</Text>
          {setup !== null && <Text color="textSecondary">{setup}</Text>}
        </>
      ) : (
        <>
          <Text style={styles.cue}>{step.cue}</Text>
          <Text color="textSecondary">
            <Text variant="bodyStrong" color="textSecondary">
              Easier:
            </Text>{' '}
            {step.easierOption}
          </Text>
        </>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segments: { flexDirection: 'row', gap: SPACING.xs, marginVertical: SPACING.xs },
  segment: { flex: 1, borderRadius: RADII.full, backgroundColor: colors.border, overflow: 'hidden' },
  segmentFill: { height: SEGMENT_HEIGHT, backgroundColor: colors.primary },
  titleRow: { flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
  countdown: { fontVariant: ['tabular-nums'] },
  // Larger than body text, because the phone is at arm's length or further.
  cue: { fontSize: 19, lineHeight: 26 },
}));
