import fc from 'fast-check';
import {
  addDays,
  addMonths,
  countDays,
  getDayDifference,
  getIsoWeekday,
  getMonthRange,
  getRangeEndingOn,
  listDays,
} from './days';

const PARAMETERS = { seed: 2027 };
const dayArbitrary = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2060-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

test('a 7-day range across the start of daylight saving is 9 to 15 March', () => {
  expect(getRangeEndingOn('2027-03-15', 7)).toEqual({ start: '2027-03-09', end: '2027-03-15' });
});

test('subtracting a day lands on the 23-hour day that starts daylight saving in the US', () => {
  expect(addDays('2027-03-15', -1)).toBe('2027-03-14');
});

test('adding a month to the 31st gives the last day of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('February has 29 days in a leap year', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ start: '2028-02-01', end: '2028-02-29' });
});

test.each([
  ['2027-01-11', 1],
  ['2027-01-17', 7],
])('%s is ISO weekday %i', (day, expectedWeekday) => {
  expect(getIsoWeekday(day)).toBe(expectedWeekday);
});

test('a reversed range has no days', () => {
  expect(listDays({ start: '2027-01-02', end: '2027-01-01' })).toEqual([]);
});

test('getDayDifference is the inverse of addDays', () => {
  fc.assert(
    fc.property(dayArbitrary, fc.integer({ min: -4000, max: 4000 }), (day, dayCount) => {
      expect(getDayDifference(day, addDays(day, dayCount))).toBe(dayCount);
    }),
    PARAMETERS,
  );
});

test('a range lists each of its days once', () => {
  fc.assert(
    fc.property(dayArbitrary, fc.integer({ min: 1, max: 400 }), (day, dayCount) => {
      const range = getRangeEndingOn(day, dayCount);
      expect([new Set(listDays(range)).size, countDays(range)]).toEqual([dayCount, dayCount]);
    }),
    PARAMETERS,
  );
});
