import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { getLocaleSettings } from './locale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

function getSettingsForCalendar(calendar: object) {
  jest.mocked(getLocales).mockReturnValue([{ languageTag: 'en-US', regionCode: 'US' }, { languageTag: 'de-DE' }]);
  jest.mocked(getCalendars).mockReturnValue([{ firstWeekday: null, uses24hourClock: null, ...calendar }]);
  return getLocaleSettings();
}

test('the settings come from the first locale and calendar', () => {
  expect(getSettingsForCalendar({ uses24hourClock: false })).toMatchObject({
    languageTag: 'en-US',
    regionCode: 'US',
    uses24HourClock: false,
  });
});

test.each([
  ['MONDAY', 1],
  ['SATURDAY', 6],
  ['SUNDAY', 7],
])('%s is weekday %i', (name, expected) => {
  expect(getSettingsForCalendar({ firstWeekday: Weekday[name] }).firstWeekday).toBe(expected);
});

test('the defaults are Monday and a 24-hour clock', () => {
  expect(getSettingsForCalendar({})).toMatchObject({ firstWeekday: 1, uses24HourClock: true });
});
