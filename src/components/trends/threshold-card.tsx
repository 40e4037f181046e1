import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { MIN_TREND_CHECK_IN_COUNT } from '@/constants/trends';
import type { Trends } from '@/data/trends/trends';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';

/** Takes the place of the charts while the range has too few check-ins. */
export function ThresholdCard({ trends: { checkInCount, logs } }: { trends: Trends }): ReactNode {
  const styles = useStyles();
  const latestEmptyDay = logs.findLast((log) => !log.checkIn)?.day;
  return (
    <EmptyState title={`Log at least ${MIN_TREND_CHECK_IN_COUNT} days to see trends`}>
      <View aria-hidden style={styles.steps}>
        {Array.from({ length: MIN_TREND_CHECK_IN_COUNT }, (_step, index) => (
          <View key={index} style={[styles.step, index < checkInCount && styles.completedStep]}>
            {index < checkInCount && <Icon source={Check} color="onPrimary" size={SIZES.iconSmall} />}
          </View>
        ))}
      </View>
      <Text variant="secondary" isCentered>
        {checkInCount} of {MIN_TREND_CHECK_IN_COUNT} days in this range. You can fill in an earlier day, too.
      </Text>
      <Button
        label="Add a check-in"
        onPress={() => router.navigate({ pathname: '/check-in', params: { day: latestEmptyDay } })}
      />
    </EmptyState>
  );
}

const useStyles = createThemedStyles((colors) => ({
  steps: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  step: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.surfaceMuted,
  },
  completedStep: { backgroundColor: colors.primary },
}));
