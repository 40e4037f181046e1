import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { formatCount } from '@/data/format/numbers';
import { describeStep, formatSeconds } from '@/data/routines/routine-text';
import type { TimelinePoint } from '@/data/routines/timeline';
import { Text } from '../ui/text';

export function StepGuide({ point: { step, period, remainingSec, setup } }: { point: TimelinePoint }): ReactNode {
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

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
  countdown: { fontVariant: ['tabular-nums'] },
  // Larger than body text, because the phone is at arm's length or further.
  cue: { fontSize: 19, lineHeight: 26 },
});
