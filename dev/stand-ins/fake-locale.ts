import type { LocaleSettings } from '@/data/format/date-formatter';

/** For tests and scripts, whose output must be the same on every machine. */
export const BRITISH_LOCALE: Readonly<LocaleSettings> = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  firstWeekday: 1,
  uses24HourClock: true,
};
