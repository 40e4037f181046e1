import { getCalendars } from 'expo-localization';
import { deviceClock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

afterEach(() => jest.useRealTimers());

test('getNow returns the system time', () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T09:41:00Z') });

  expect(deviceClock.getNow().toISOString()).toBe('2027-01-12T09:41:00.000Z');
});

test('getTimeZone follows a change of zone while the app runs', () => {
  jest.mocked(getCalendars).mockReturnValueOnce([{ timeZone: 'Europe/London' }]);
  jest.mocked(getCalendars).mockReturnValueOnce([{ timeZone: 'Asia/Tokyo' }]);

  expect([deviceClock.getTimeZone(), deviceClock.getTimeZone()]).toEqual(['Europe/London', 'Asia/Tokyo']);
});

test('getTimeZone falls back to Intl when the calendar has no zone', () => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: null }]);

  expect(deviceClock.getTimeZone()).toBe(new Intl.DateTimeFormat().resolvedOptions().timeZone);
});
