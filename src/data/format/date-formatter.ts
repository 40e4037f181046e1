import type { Day } from '../dates/days';
import type { Time } from '../dates/local-time';

export interface LocaleSettings {
  /** A BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  regionCode: string | null;
  /** 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
}

/** The examples are for `en-GB`. */
export interface DateFormatter {
  /** Tuesday 14 September */
  formatLongDay(day: Day): string;
  /** Tue 14 Sept */
  formatShortDay(day: Day): string;
  /** 14 Sept */
  formatDayAndMonth(day: Day): string;
  /** 14 Sept 2027 */
  formatDate(day: Day): string;
  /** 14 September 2027 */
  formatLongDate(day: Day): string;
  /** September 2027 */
  formatMonth(day: Day): string;
  /** Tuesday */
  formatWeekday(day: Day): string;
  /** Tue */
  formatShortWeekday(day: Day): string;
  /** T */
  formatWeekdayInitial(day: Day): string;
  /** 18:00 */
  formatTime(time: Time): string;
}

export function createDateFormatter(locale: LocaleSettings): DateFormatter {
  // Days and times have no zone, so they are parsed and formatted as UTC.
  function createFormat(options: Intl.DateTimeFormatOptions): (isoText: string) => string {
    let format: Intl.DateTimeFormat | undefined;
    return (isoText) => {
      // Constructing a format is slow on Hermes, so each is constructed on first use.
      format ??= new Intl.DateTimeFormat(locale.languageTag, { ...options, timeZone: 'UTC' });
      return format.format(new Date(isoText));
    };
  }

  const format12HourTime = createFormat({ hour: 'numeric', minute: '2-digit', hourCycle: 'h12' });

  return {
    formatLongDay: createFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatShortDay: createFormat({ weekday: 'short', day: 'numeric', month: 'short' }),
    formatDayAndMonth: createFormat({ day: 'numeric', month: 'short' }),
    formatDate: createFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
    formatLongDate: createFormat({ day: 'numeric', month: 'long', year: 'numeric' }),
    formatMonth: createFormat({ month: 'long', year: 'numeric' }),
    formatWeekday: createFormat({ weekday: 'long' }),
    formatShortWeekday: createFormat({ weekday: 'short' }),
    formatWeekdayInitial: createFormat({ weekday: 'narrow' }),
    // Hermes on Android formats 00:30 as 24:30 with `h23`, so a 24-hour time is shown as stored.
    formatTime: (time) => (locale.uses24HourClock ? time : format12HourTime(`2000-01-01T${time}Z`)),
  };
}
