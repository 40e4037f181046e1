import { describeUpcomingDay } from './upcoming-day';

test.each([
  ['2027-01-12', 'today'],
  ['2027-01-13', 'tomorrow'],
  ['2027-01-18', 'on weekday'],
  ['2027-01-19', 'on date'],
])('on 2027-01-12, %s is described as "%s"', (day, expected) => {
  const formats = { formatWeekday: () => 'weekday', formatDate: () => 'date', prefix: 'on ' };
  expect(describeUpcomingDay(day, '2027-01-12', formats)).toBe(expected);
});
