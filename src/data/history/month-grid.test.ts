import { getMonthRange, listDays } from '../dates/days';
import { arrangeInWeeks } from './month-grid';

// 1 January 2027 is a Friday.
const january = listDays(getMonthRange('2027-01-01')).map((day) => ({ day }));

test.each([
  [1, 4],
  [7, 5],
  [6, 6],
])('with weekday %i first, 1 January is in column %i', (firstWeekday, expectedIndex) => {
  expect(arrangeInWeeks(january, firstWeekday)[0].indexOf(january[0])).toBe(expectedIndex);
});

test('the weeks hold every day in order', () => {
  expect(arrangeInWeeks(january, 7).flat().filter(Boolean)).toEqual(january);
});
