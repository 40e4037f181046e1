import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FLARE_FOLLOW_UP_DAY } from '@/constants/limits';
import { SIZES, SPACING } from '@/constants/theme';
import { countDays } from '@/data/dates/days';
import { getFlareRange, type Flare } from '@/data/flares/flare';
import { describeFlare } from '@/data/format/descriptions';
import { useAction } from '@/store/actions';
import { useConfirm } from '@/store/confirmation';
import { useEaseFlare } from '@/store/flares';
import { useDateFormatter } from '@/store/formatting';
import { useToday } from '@/store/now';
import { useDayPicker } from '../form/use-day-picker';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { FLARE_ICON } from '../ui/entry-icons';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';

function FollowUp({ flare }: { flare: Flare }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const easing = useEaseFlare(flare);
  const { openPicker, pickerSheet } = useDayPicker({
    title: 'The day it eased',
    day: today,
    maximumDay: today,
    onPick: easing.run,
  });
  return (
    <View style={styles.row}>
      <Text variant="secondary" color="text" style={styles.texts}>
        Is it still going? If so, there’s nothing to do.
      </Text>
      <Button label="It eased earlier" variant="surface" tone="flare" isCompact onPress={openPicker} />
      {pickerSheet}
    </View>
  );
}

export function ActiveFlareCard({ flare }: { flare: Flare }): ReactNode {
  const styles = useStyles();
  const formatter = useDateFormatter();
  const confirm = useConfirm();
  const easing = useEaseFlare(flare);
  const dayNumber = countDays(getFlareRange(flare, useToday()));

  const restarting = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Close the current flare first?',
      message: `The flare that started on ${formatter.formatLongDay(flare.startDate)} is still going. It will end today, once you save the new one.`,
      confirmLabel: 'Close it and start a new one',
      cancelLabel: 'Keep it going',
    });
    if (isConfirmed) router.navigate({ pathname: '/flare', params: { replaces: flare.id } });
  });

  return (
    <Card tone="flare" style={styles.card}>
      <View style={styles.row}>
        <Touchable
          accessibilityHint="Opens the flare"
          onPress={() => router.navigate({ pathname: '/flare', params: { id: flare.id } })}
          style={styles.texts}
        >
          <Text variant="headline" color="flare">
            Flare, day {dayNumber}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {describeFlare(flare)}
          </Text>
        </Touchable>
        <Button label="It has eased" variant="surface" tone="flare" isCompact onPress={() => easing.run()} />
      </View>
      {dayNumber >= FLARE_FOLLOW_UP_DAY && <FollowUp flare={flare} />}
      <View style={styles.footer}>
        <Button
          label="I’m having a flare"
          icon={FLARE_ICON}
          variant="text"
          tone="flare"
          isCompact
          onPress={restarting.run}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  texts: { flexGrow: 1, flexBasis: 110, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  footer: { alignItems: 'flex-start', borderTopWidth: 1, borderTopColor: `${colors.flare}33` },
}));
