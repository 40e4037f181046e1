import type { ReactNode } from 'react';
import { DEFAULT_REMINDER_TIMES, REMINDER_TYPE_LABELS } from '@/constants/reminders';
import { REMINDER_TYPES, type ReminderType } from '@/constants/vocabulary';
import type { Time } from '@/data/dates/local-time';
import type { Reminder } from '@/data/reminders/reminder';
import { useDeleteReminder, useSaveReminder } from '@/store/reminders/reminders';
import { TimeRow } from '../form/date-time-rows';
import { Editor } from '../form/editor';
import { TypeChips } from '../form/type-chips';
import { useField } from '../form/use-field';
import { Card, ListCard } from '../ui/card';
import { SectionHeading } from '../ui/section-heading';
import { Text } from '../ui/text';
import { ToggleRow } from '../ui/toggle';
import { NotificationPreview } from './notification-preview';
import { REMINDER_TYPE_ICONS } from './reminder-icons';
import { WeekdaysField } from './weekdays-field';

function ReminderFields({ isNew }: { isNew: boolean }): ReactNode {
  const type = useField<ReminderType>('type');
  const time = useField<Time>('time');
  const enabled = useField<boolean>('enabled');

  function changeType(newType: ReminderType): void {
    if (isNew && time.value === DEFAULT_REMINDER_TIMES[type.value]) time.setValue(DEFAULT_REMINDER_TIMES[newType]);
    type.setValue(newType);
  }

  return (
    <>
      <SectionHeading>Remind me about</SectionHeading>
      <TypeChips
        label="Remind me about"
        types={REMINDER_TYPES}
        labels={REMINDER_TYPE_LABELS}
        icons={REMINDER_TYPE_ICONS}
        value={type.value}
        onChange={changeType}
      />
      <ListCard>
        <TimeRow label="Time" value={time.value} onChange={time.setValue} error={time.error} />
        {!isNew && <ToggleRow label="Reminder on" isOn={enabled.value} onChange={enabled.setValue} />}
      </ListCard>
      {type.value === 'appointment_prep' ? (
        <Card title="Days">
          <Text variant="secondary">The day before each appointment that you add.</Text>
        </Card>
      ) : (
        <WeekdaysField />
      )}
      <NotificationPreview reminderType={type.value} />
    </>
  );
}

interface ReminderEditorProps {
  title: string;
  reminder: Reminder;
  isNew: boolean;
}

export function ReminderEditor({ title, reminder, isNew }: ReminderEditorProps): ReactNode {
  const saveReminder = useSaveReminder();
  const deleteReminder = useDeleteReminder();
  const deletion = {
    noun: 'reminder',
    message: 'Its notifications will stop.',
    onDelete: () => deleteReminder(reminder.id),
  };
  return (
    <Editor
      title={title}
      initialDraft={reminder}
      saveLabel="Save reminder"
      onSave={saveReminder}
      deletion={isNew ? undefined : deletion}
    >
      <ReminderFields isNew={isNew} />
    </Editor>
  );
}
