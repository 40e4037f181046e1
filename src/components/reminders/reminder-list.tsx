import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { MAX_NOTIFICATION_COUNT } from '@/constants/reminders';
import type { Reminder } from '@/data/reminders/reminder';
import { useNotificationPlan } from '@/store/reminders/reminders';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Notice } from '../ui/notice';
import { DeliveryNotice } from './delivery-notice';
import { ReminderCard } from './reminder-card';

interface ReminderListProps {
  reminders: readonly Reminder[];
  onAdd: () => void;
}

export function ReminderList({ reminders, onAdd }: ReminderListProps): ReactNode {
  const skippedReminderIds = useNotificationPlan()?.skippedReminderIds ?? [];
  return (
    <>
      <DeliveryNotice hasEnabledReminder={reminders.some(({ enabled }) => enabled)} />
      {skippedReminderIds.length > 0 && (
        <Notice
          icon={CircleAlert}
          title="Some reminders aren’t scheduled"
          message={`Your phone holds up to ${MAX_NOTIFICATION_COUNT} notifications. Turn some reminders off to make room.`}
        />
      )}
      {reminders.map((reminder) => (
        <ReminderCard key={reminder.id} reminder={reminder} isOverLimit={skippedReminderIds.includes(reminder.id)} />
      ))}
      {reminders.length === 0 && (
        <EmptyState
          title="No reminders yet"
          message="A gentle nudge for check-ins, compression, elevation or the day before an appointment."
        >
          <Button label="Set a reminder" onPress={onAdd} />
        </EmptyState>
      )}
    </>
  );
}
