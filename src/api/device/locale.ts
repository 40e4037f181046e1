import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { LocaleSettings } from '@/data/format/date-formatter';

export function getLocaleSettings(): LocaleSettings {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  // expo-localization counts weekdays from Sunday, the app from Monday.
  const weekday = firstWeekday ?? Weekday.MONDAY;
  return {
    languageTag,
    regionCode,
    firstWeekday: weekday === Weekday.SUNDAY ? 7 : weekday - 1,
    uses24HourClock: uses24hourClock ?? true,
  };
}
