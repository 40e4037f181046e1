import type { ReactNode } from 'react';
import { isSameYear, type Day } from '@/data/dates/days';
import { getTime, joinDayAndTime, type Time } from '@/data/dates/local-time';
import { useDateFormatter } from '@/store/formatting';
import { useToday } from '@/store/now';
import { PickerRow } from './picker-row';
import { useDateTimePicker } from './use-date-time-picker';
import { useDayPicker } from './use-day-picker';

/** No time zone changes its offset on this day, so every time exists. */
const PICKER_DAY: Day = '2001-01-10';

interface DateRowProps {
  label: string;
  value: Day | null;
  onChange: (day: Day) => void;
  maximumDay?: Day;
  /** Shown while `value` is `null`. */
  placeholder?: string;
  onClear?: () => void;
  /** By default the year is shown only when it is not the current one. */
  alwaysShowsYear?: boolean;
  error?: string;
}

export function DateRow({
  label,
  value,
  onChange,
  maximumDay,
  placeholder = 'Choose',
  onClear,
  alwaysShowsYear,
  error,
}: DateRowProps): ReactNode {
  const today = useToday();
  const formatter = useDateFormatter();
  const { openPicker, pickerSheet } = useDayPicker({
    title: label,
    day: value ?? today,
    maximumDay,
    onPick: onChange,
  });
  const formatDay = (day: Day): string =>
    alwaysShowsYear || !isSameYear(day, today) ? formatter.formatDate(day) : formatter.formatShortDay(day);
  return (
    <>
      <PickerRow
        label={label}
        valueLabel={value === null ? placeholder : formatDay(value)}
        onPress={openPicker}
        onClear={value === null ? undefined : onClear}
        error={error}
      />
      {pickerSheet}
    </>
  );
}

interface TimeRowProps {
  label: string;
  value: Time;
  onChange: (time: Time) => void;
  error?: string;
}

export function TimeRow({ label, value, onChange, error }: TimeRowProps): ReactNode {
  const formatter = useDateFormatter();
  const { openPicker, pickerSheet } = useDateTimePicker({
    title: label,
    mode: 'time',
    value: joinDayAndTime(PICKER_DAY, value),
    onPick: (picked) => onChange(getTime(picked)),
  });
  return (
    <>
      <PickerRow label={label} valueLabel={formatter.formatTime(value)} onPress={openPicker} error={error} />
      {pickerSheet}
    </>
  );
}
