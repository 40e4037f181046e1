import { TODAY, TOMORROW } from '@dev/testing/records';
import { A4_PAPER, LETTER_PAPER } from '@/constants/report';
import { findOptionErrors, getPaper, getRangeSinceVisit, type ReportOptions } from './report-options';

test.each<[Partial<ReportOptions>, object]>([
  [{}, {}],
  [{ start: '2026-01-13' }, {}],
  [{ start: '2026-01-12' }, { start: 'A report covers up to 365 days.' }],
  [{ end: '2027-01-11' }, { end: 'The end date can’t be before the start date.' }],
  [{ end: TOMORROW }, { end: 'The end date can’t be in the future.' }],
  [{ sections: [] }, { sections: 'Choose at least one section.' }],
])('a report of today changed by %j has errors %j', (changes, expected) => {
  expect(findOptionErrors({ start: TODAY, end: TODAY, sections: ['notes'], ...changes }, TODAY)).toEqual(expected);
});

test.each([
  ['2026-11-26', '2026-11-26'],
  ['2026-01-13', '2026-01-13'],
  ['2026-01-12', '2026-01-13'],
  [null, '2026-12-14'],
])('the range since a visit on %s starts on %s', (visitDay, start) => {
  expect(getRangeSinceVisit(visitDay, TODAY)).toEqual({ start, end: TODAY });
});

test.each([
  ['US', LETTER_PAPER],
  ['CA', LETTER_PAPER],
  ['DE', A4_PAPER],
  [null, A4_PAPER],
])('region %s has paper %j', (regionCode, expected) => {
  expect(getPaper(regionCode)).toBe(expected);
});
