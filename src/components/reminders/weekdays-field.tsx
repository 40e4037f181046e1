import type { ReactNode } from 'react';
import { ISO_WEEKDAYS } from '@/constants/reminders';
import { useNamedWeekdays } from '@/store/reminders/reminders';
import { FieldError } from '../form/field-error';
import { useField } from '../form/use-field';
import { Card } from '../ui/card';
import { Chip, ChipGroup } from '../ui/chip';

export function WeekdaysField(): ReactNode {
  const { value: weekdays, setValue, error } = useField<number[]>('weekdays');
  const namedWeekdays = useNamedWeekdays();
  const isEveryDay = weekdays.length === ISO_WEEKDAYS.length;

  function toggleWeekday(toggledWeekday: number): void {
    setValue(ISO_WEEKDAYS.filter((weekday) => weekdays.includes(weekday) !== (weekday === toggledWeekday)));
  }

  return (
    <Card title="Days">
      <ChipGroup label="Days">
        <Chip label="Every day" isSelected={isEveryDay} onPress={() => setValue(isEveryDay ? [] : [...ISO_WEEKDAYS])} />
        {namedWeekdays.map(({ weekday, shortName }) => (
          <Chip
            key={weekday}
            label={shortName}
            isSelected={weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipGroup>
      <FieldError message={error} />
    </Card>
  );
}
