import type { Day } from '@/data/dates/days';
import { getDay, joinDayAndTime, type Time } from '@/data/dates/local-time';
import { useDateTimePicker } from './use-date-time-picker';

/** A daylight saving change never skips this time, so the picker opens on the intended day. */
const PICKER_TIME: Time = '12:00';

interface DayPickerOptions {
  title: string;
  day: Day;
  maximumDay?: Day;
  onPick: (day: Day) => void;
}

/** Opens the platform's date picker on `day`. The caller renders `pickerSheet`. */
export function useDayPicker({
  title,
  day,
  maximumDay,
  onPick,
}: DayPickerOptions): ReturnType<typeof useDateTimePicker> {
  return useDateTimePicker({
    title,
    mode: 'date',
    value: joinDayAndTime(day, PICKER_TIME),
    maximumDay,
    onPick: (picked) => onPick(getDay(picked)),
  });
}
