import { formatCount, formatDecimal, formatHours, parseTypedNumber } from './numbers';

test.each([
  ['7.5', 7.5],
  ['7,5', 7.5],
  [' 7 ', 7],
  ['7.', 7],
  [',5', 0.5],
  ['0', 0],
  ['', null],
])('parseTypedNumber reads %j as %j', (text, expectedNumber) => {
  expect(parseTypedNumber(text)).toBe(expectedNumber);
});

test.each(['seven', '1,000', '-1', '1e3', '7.5.1', '.'])('parseTypedNumber refuses %j', (text) => {
  expect(parseTypedNumber(text)).toBeNaN();
});

test.each([
  [7.5, 'decimal', '7.5 h'],
  [7, 'decimal', '7 h'],
  [7.5, 'hoursAndMinutes', '7 h 30 min'],
  [7, 'hoursAndMinutes', '7 h'],
  [0.5, 'hoursAndMinutes', '30 min'],
  [6.999, 'hoursAndMinutes', '7 h'],
])('%d hours in the %s format is %s', (hours, hoursFormat, expectedText) => {
  expect(formatHours(hours, hoursFormat)).toBe(expectedText);
});

test('formatDecimal drops a trailing zero', () => {
  expect(formatDecimal(2.04)).toBe('2');
});

test.each([
  [1, '1 day'],
  [1200, '1,200 days'],
])('a count of %i reads %s', (count, expectedText) => {
  expect(formatCount(count, 'day')).toBe(expectedText);
});
