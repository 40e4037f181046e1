import type { ReactNode } from 'react';
import { ISO_WEEKDAYS } from '@/constants/reminders';
import { DAYS_PER_WEEK } from '@/constants/units';
import { useNamedWeekdays } from '@/store/reminders/reminders';
import { FieldError } from '../form/field-error';
import { toggleItem } from '../form/toggle-item';
import { useField } from '../form/use-field';
import { Card } from '../ui/card';
import { Chip, ChipGroup } from '../ui/chip';

export function WeekdaysField(): ReactNode {
  const { value: weekdays, setValue, error } = useField<number[]>('weekdays');
  const namedWeekdays = useNamedWeekdays();
  const isEveryDay = weekdays.length === DAYS_PER_WEEK;

  return (
    <Card title="Days">
      <ChipGroup label="Days">
        <Chip label="Every day" isSelected={isEveryDay} onPress={() => setValue(isEveryDay ? [] : [...ISO_WEEKDAYS])} />
        {namedWeekdays.map(({ weekday, shortName }) => (
          <Chip
            key={weekday}
            label={shortName}
            isSelected={weekdays.includes(weekday)}
            onPress={() => setValue(toggleItem(weekdays, weekday, ISO_WEEKDAYS))}
          />
        ))}
      </ChipGroup>
      <FieldError message={error} />
    </Card>
  );
}
