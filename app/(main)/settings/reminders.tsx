import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ReminderList } from '@/components/reminders/reminder-list';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useReminderSourcesQuery } from '@/store/reminders/reminders';

function openNewReminder(): void {
  router.navigate('/reminder');
}

export default function RemindersScreen(): ReactNode {
  const query = useReminderSourcesQuery();
  const addButton = <IconButton icon={Plus} label="Add reminder" onPress={openNewReminder} />;
  return (
    <Screen header={<Header title="Reminders" trailing={addButton} />}>
      <QueryView query={query}>
        {({ reminders }) => <ReminderList reminders={reminders} onAdd={openNewReminder} />}
      </QueryView>
    </Screen>
  );
}
