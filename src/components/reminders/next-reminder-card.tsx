import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { describeNextReminder } from '@/data/reminders/reminder-descriptions';
import { useDateFormatter } from '@/store/formatting';
import { useToday } from '@/store/now';
import { useDeliveryProblem } from '@/store/reminders/notifications';
import { useNextReminder } from '@/store/reminders/reminders';
import { ListCard } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';

/** Renders nothing while no reminder is coming up. */
export function NextReminderCard(): ReactNode {
  const nextReminder = useNextReminder();
  const problem = useDeliveryProblem();
  const today = useToday();
  const formatter = useDateFormatter();
  if (!nextReminder) return null;
  return (
    <ListCard>
      <ListRow
        icon={problem ? BellOff : Bell}
        tone={problem ? 'premium' : 'primary'}
        title="Next reminder"
        subtitle={describeNextReminder(nextReminder, today, formatter)}
        onPress={() => router.navigate('/settings/reminders')}
      >
        {problem && (
          <Text variant="secondary" color="premium">
            {problem === 'schedulingFailed' ? 'This may not arrive' : 'Notifications are off'}
          </Text>
        )}
      </ListRow>
    </ListCard>
  );
}
