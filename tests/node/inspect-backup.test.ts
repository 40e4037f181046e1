import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FOUR_MONTHS_PATH } from '@dev/testing/backups';
import { extractHeadings } from '@dev/testing/report';

const RANGE_ARGUMENTS = ['--today', '2026-12-20', '--days', '30'];
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'inspect-backup-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function runInspection(args: string[], timeZone = 'UTC') {
  return spawnSync('npm', ['run', '-s', 'inspect-backup', '--', ...args], {
    encoding: 'utf8',
    env: { ...process.env, TZ: timeZone },
  });
}

test.each([
  [7, 'Pacific/Auckland'],
  [30, 'America/Los_Angeles'],
  [90, 'Asia/Kolkata'],
])('the summary of %i days in %s equals the independently computed one', (dayCount, timeZone) => {
  const expectedPath = FOUR_MONTHS_PATH.replace('backup.json', `${dayCount}-days.expected.json`);

  const { stdout } = runInspection([FOUR_MONTHS_PATH, '--today', '2026-12-20', '--days', String(dayCount)], timeZone);

  expect(JSON.parse(stdout)).toEqual(JSON.parse(readFileSync(expectedPath, 'utf8')));
});

test('--report writes the report with the optional sections', () => {
  const reportPath = path.join(temporaryDirectory, 'report.html');

  runInspection([FOUR_MONTHS_PATH, ...RANGE_ARGUMENTS, '--report', reportPath]);

  expect(extractHeadings(readFileSync(reportPath, 'utf8'))).toEqual(expect.arrayContaining(['Care record', 'Notes']));
});

test('a 60 MB file prints the message for the user and exits 1', () => {
  const filePath = path.join(temporaryDirectory, 'large.json');
  writeFileSync(filePath, '');
  truncateSync(filePath, 60_000_000);

  const result = runInspection([filePath, ...RANGE_ARGUMENTS]);

  expect(result).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining('This file is too large.') });
});

test('an invalid --today is named in the message and exits 1', () => {
  const result = runInspection([FOUR_MONTHS_PATH, '--today', '20/12/2026', '--days', '30']);

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('--today must be a date') });
});
