import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { deviceClock } from '@/api/device/clock';
import type { InlinePickerProps } from '@/api/device/date-time-picker';
import { FONTS } from '@/constants/theme';
import { getDay, getTime, joinDayAndTime, toInstant, toLocalDateTime } from '@/data/dates/local-time';

export function BrowserDateTimePicker({
  mode,
  value,
  maximumDate,
  accentColor,
  onChange,
}: InlinePickerProps): ReactNode {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const timeZone = deviceClock.getTimeZone();
  const localValue = toLocalDateTime(value, timeZone);

  function handleChange(input: HTMLInputElement): void {
    if (!input.validity.valid) return;
    const [day, time] = mode === 'date' ? [input.value, getTime(localValue)] : [getDay(localValue), input.value];
    onChange(toInstant(joinDayAndTime(day, time), timeZone));
  }

  return (
    <input
      type={mode}
      aria-label={mode === 'date' ? 'Date' : 'Time'}
      required
      defaultValue={mode === 'date' ? getDay(localValue) : getTime(localValue)}
      min={mode === 'date' ? '1900-01-01' : undefined}
      max={maximumDate && getDay(toLocalDateTime(maximumDate, timeZone))}
      onChange={(event) => handleChange(event.target)}
      style={{
        colorScheme,
        color: accentColor,
        font: `24px ${FONTS.regular}`,
        border: 0,
        background: 'none',
        padding: 12,
      }}
    />
  );
}
