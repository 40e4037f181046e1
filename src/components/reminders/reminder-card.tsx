import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { REMINDER_TYPE_LABELS } from '@/constants/reminders';
import { SPACING } from '@/constants/theme';
import type { Reminder } from '@/data/reminders/reminder';
import { describeReminder } from '@/data/reminders/reminder-descriptions';
import { useAction } from '@/store/actions';
import { useDateFormatter } from '@/store/formatting';
import { useNamedWeekdays, useSaveReminder } from '@/store/reminders/reminders';
import { Card } from '../ui/card';
import { IconTile } from '../ui/icon-tile';
import { Text } from '../ui/text';
import { Toggle } from '../ui/toggle';
import { Touchable } from '../ui/touchable';
import { REMINDER_TYPE_ICONS } from './reminder-icons';

interface ReminderCardProps {
  reminder: Reminder;
  isOverLimit: boolean;
}

export function ReminderCard({ reminder, isOverLimit }: ReminderCardProps): ReactNode {
  const time = useDateFormatter().formatTime(reminder.time);
  const namedWeekdays = useNamedWeekdays();
  const saveReminder = useSaveReminder();
  const toggling = useAction((enabled: boolean) => saveReminder({ ...reminder, enabled }));
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint="Edits this reminder"
        onPress={() => router.navigate({ pathname: '/reminder', params: { id: reminder.id } })}
        style={styles.button}
      >
        <IconTile icon={REMINDER_TYPE_ICONS[reminder.type]} tone={reminder.type === 'checkin' ? 'primary' : 'care'} />
        <View style={styles.texts}>
          <Text variant="figure">{time}</Text>
          <Text variant="secondary">{describeReminder(reminder, namedWeekdays)}</Text>
          {isOverLimit && (
            <Text variant="secondaryStrong" color="premium">
              Not scheduled
            </Text>
          )}
        </View>
      </Touchable>
      <Toggle
        label={`${REMINDER_TYPE_LABELS[reminder.type]} at ${time}`}
        isOn={reminder.enabled}
        onChange={toggling.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: 0 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  texts: { flex: 1 },
});
