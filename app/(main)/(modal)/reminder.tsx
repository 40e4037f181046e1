import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditorLoader } from '@/components/form/editor-loader';
import { ReminderEditor } from '@/components/reminders/reminder-editor';
import { useInitialReminder } from '@/store/reminders/reminders';

export default function ReminderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useInitialReminder(id);
  const isNew = id === undefined;
  const title = isNew ? 'New reminder' : 'Edit reminder';
  return (
    <EditorLoader title={title} query={query}>
      {(reminder) => <ReminderEditor key={reminder.id} title={title} reminder={reminder} isNew={isNew} />}
    </EditorLoader>
  );
}
