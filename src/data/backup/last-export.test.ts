import { TODAY } from '@dev/testing/records';
import { describeLastExport } from './last-export';

test.each([
  [null, 'Europe/London', 'Not yet'],
  ['2027-01-12T00:30:00.000Z', 'Europe/London', 'Today'],
  ['2027-01-12T00:30:00.000Z', 'America/Los_Angeles', 'Yesterday'],
  ['2026-12-31T12:00:00.000Z', 'Europe/London', '12 days ago'],
  ['2027-01-13T12:00:00.000Z', 'Europe/London', 'Today'],
])('an export at %s reads in %s as "%s"', (lastExportedAt, timeZone, expected) => {
  expect(describeLastExport(lastExportedAt, { today: TODAY, timeZone })).toBe(expected);
});
