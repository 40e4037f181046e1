import type { Day } from './days';

/** A wall-clock time as `HH:mm`. */
export type Time = string;

/** A wall-clock day and time as `YYYY-MM-DDTHH:mm`, without a time zone. */
export type LocalDateTime = string;

export interface Clock {
  getNow(): Date;
  /** Returns the phone's current IANA time zone. */
  getTimeZone(): string;
}

/** One reading of the clock, in the forms that records store. */
export interface Now {
  /** The UTC instant in ISO 8601. */
  instant: string;
  timeZone: string;
  localDateTime: LocalDateTime;
  today: Day;
}

export function getDay(localDateTime: LocalDateTime): Day {
  return localDateTime.slice(0, 10);
}

export function getTime(localDateTime: LocalDateTime): Time {
  return localDateTime.slice(11);
}

export function getStartOfHour(localDateTime: LocalDateTime): LocalDateTime {
  return `${localDateTime.slice(0, -2)}00`;
}

export function joinDayAndTime(day: Day, time: Time): LocalDateTime {
  return `${day}T${time}`;
}

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function createWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  // Hermes rejects a `timeZone` that the platform does not list, even the phone's own. The default zone is not validated.
  const isDefaultZone = timeZone === new Intl.DateTimeFormat().resolvedOptions().timeZone;
  return new Intl.DateTimeFormat('en-US', {
    ...(!isDefaultZone && { timeZone }),
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
}

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const format = formatsByTimeZone.get(timeZone) ?? createWallClockFormat(timeZone);
  formatsByTimeZone.set(timeZone, format);
  return format;
}

/** Uses Intl because Hermes keeps `Date` in the launch time zone until the app restarts. */
export function toLocalDateTime(instant: Date, timeZone: string): LocalDateTime {
  const [month, day, year, hour, minute] = getWallClockFormat(timeZone).format(instant).match(/\d+/g) ?? [];
  // Hermes on Android treats `h23` as `h24`, so the first hour of a day is 24.
  return `${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}`;
}

/** `instant` is in ISO 8601. */
export function toLocalDay(instant: string, timeZone: string): Day {
  return getDay(toLocalDateTime(new Date(instant), timeZone));
}

export function toInstant(localDateTime: LocalDateTime, timeZone: string): Date {
  const wallClockMs = Date.parse(`${localDateTime}Z`);
  const getOffsetMs = (instantMs: number): number =>
    Date.parse(`${toLocalDateTime(new Date(instantMs), timeZone)}Z`) - instantMs;
  // The second lookup corrects an estimate that lies across a daylight saving change.
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs);
  return new Date(wallClockMs - getOffsetMs(estimateMs));
}

export function readClock(clock: Clock): Now {
  const date = clock.getNow();
  const timeZone = clock.getTimeZone();
  const localDateTime = toLocalDateTime(date, timeZone);
  return { instant: date.toISOString(), timeZone, localDateTime, today: getDay(localDateTime) };
}
