import { toInstant, type Clock, type LocalDateTime } from '@/data/dates/local-time';

export interface FakeClock extends Clock {
  /** Sets the wall-clock time in the current time zone. */
  setLocalTime(localDateTime: LocalDateTime): void;
  /** Changes the zone and keeps the instant, as travel does. */
  setTimeZone(timeZone: string): void;
  advanceTime(durationMs: number): void;
}

export function createFakeClock(initialTime: LocalDateTime, initialTimeZone = 'Europe/London'): FakeClock {
  let timeZone = initialTimeZone;
  let now = toInstant(initialTime, timeZone);
  return {
    getNow: () => now,
    getTimeZone: () => timeZone,
    setLocalTime(localDateTime) {
      now = toInstant(localDateTime, timeZone);
    },
    setTimeZone(newTimeZone) {
      timeZone = newTimeZone;
    },
    advanceTime(durationMs) {
      now = new Date(now.getTime() + durationMs);
    },
  };
}
