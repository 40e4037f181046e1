import { buildWearTimer, NOW } from '@dev/testing/records';
import { needsEndTime, resolveWearEnd, splitWearByDay } from './wear-hours';

function splitHours(startedAt: string, endedAt: string, timeZone = 'Europe/London') {
  return splitWearByDay(buildWearTimer({ startedAt }), endedAt, timeZone).map(({ hours }) => hours);
}

test.each([
  ['08:14', 0],
  ['08:15', 0.5],
  ['15:44', 7.5],
  ['15:45', 8],
])('wear from 08:00 to %s rounds to %d hours', (time, expectedHours) => {
  expect(splitHours('2027-01-12T08:00:00Z', `2027-01-12T${time}:00Z`)).toEqual([expectedHours]);
});

test('midnight is that of the phone’s time zone', () => {
  expect(splitHours('2027-01-12T06:00:00Z', '2027-01-12T15:30:00Z', 'America/Los_Angeles')).toEqual([2, 7.5]);
});

test('the night that daylight saving starts is an hour shorter', () => {
  // 22:00 to 07:30 on the wall clock.
  expect(splitHours('2027-03-14T03:00:00Z', '2027-03-14T11:30:00Z', 'America/New_York')).toEqual([2, 6.5]);
});

test('the days add up to the rounded total', () => {
  expect(splitHours('2027-01-11T22:15:00Z', '2027-01-12T07:15:00Z')).toEqual([2, 7]);
});

test('a clock that was set back gives no negative hours', () => {
  expect(splitHours('2027-01-12T08:00:00Z', '2027-01-10T08:00:00Z')).toEqual([0]);
});

test.each([
  ['2027-01-13T08:00:00Z', false],
  ['2027-01-13T08:01:00Z', true],
])('at %s, a timer from 08:00 the day before needs an end time: %s', (instant, isNeeded) => {
  expect(needsEndTime(buildWearTimer({ startedAt: '2027-01-12T08:00:00Z' }), instant)).toBe(isNeeded);
});

test('an end in the future is refused', () => {
  const timer = buildWearTimer({ startedAt: '2027-01-09T08:00:00Z' });

  expect(() => resolveWearEnd(timer, '2027-01-12T10:00', NOW)).toThrow('hasn’t come yet');
});
