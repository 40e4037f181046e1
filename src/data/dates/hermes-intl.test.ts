import { createDateFormatter } from '../format/date-formatter';
import { toInstant, toLocalDateTime } from './local-time';

const { DateTimeFormat } = Intl;

type FormatArguments = [locale?: string, options?: Intl.DateTimeFormatOptions];

function mockDateTimeFormat(createFormat: (...args: FormatArguments) => Intl.DateTimeFormat) {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(createFormat);
}

afterEach(() => jest.restoreAllMocks());

describe('when Intl treats h23 as h24, as Hermes does on Android', () => {
  beforeEach(() =>
    mockDateTimeFormat(
      (locale, options) =>
        new DateTimeFormat(locale, options?.hourCycle === 'h23' ? { ...options, hourCycle: 'h24' } : options),
    ),
  );

  test('the first hour of a day is 00', () => {
    expect(toLocalDateTime(new Date('2027-01-11T15:30Z'), 'Asia/Tokyo')).toBe('2027-01-12T00:30');
  });

  test('a time in the first hour converts to its instant', () => {
    expect(toInstant('2027-01-12T00:30', 'Europe/Lisbon').toISOString()).toBe('2027-01-12T00:30:00.000Z');
  });

  test.each([
    [true, /^00:30$/],
    [false, /^12:30\sAM$/],
  ])('with uses24HourClock = %s, 00:30 is formatted as %s', (uses24HourClock, expected) => {
    const formatter = createDateFormatter({ languageTag: 'en-US', regionCode: 'US', firstWeekday: 7, uses24HourClock });

    expect(formatter.formatTime('00:30')).toMatch(expected);
  });
});

test('the phone’s own zone works when Intl rejects its name as an option', () => {
  mockDateTimeFormat((locale, options) => {
    if (options?.timeZone) throw new RangeError('Incorrect timeZone information provided');
    const format = new DateTimeFormat(locale, { ...options, timeZone: 'Asia/Kolkata' });
    return Object.assign(format, { resolvedOptions: () => ({ timeZone: 'GMT+05:30' }) });
  });

  expect(toLocalDateTime(new Date('2027-01-12T09:00Z'), 'GMT+05:30')).toBe('2027-01-12T14:30');
});
