/** Restores a backup into an in-memory database and prints its trend summary. See docs/backup.md. */
import { readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { MAX_REPORT_DAY_COUNT } from '@/constants/limits';
import { REPORT_SECTIONS } from '@/constants/vocabulary';
import { BackupError } from '@/data/backup/backup-error';
import { describeBackupProblem } from '@/data/backup/describe-problem';
import { describeEndedFlares, describeSkippedRecords } from '@/data/backup/describe-restore';
import { readBackup } from '@/data/backup/read-backup';
import { restoreBackup } from '@/data/backup/restore-backup';
import { openDatabase } from '@/data/database/open-database';
import { getRangeEndingOn } from '@/data/dates/days';
import { createDateFormatter } from '@/data/format/date-formatter';
import { createReportHtml } from '@/data/report/create-report-html';
import { loadTrends } from '@/data/trends/load-trends';
import { BRITISH_LOCALE } from '../stand-ins/fake-locale';
import { openSqlJsConnection } from '../stand-ins/sql-js-connection';
import { summarizeTrends } from './trend-summary';

const USAGE = 'Usage: npm run -s inspect-backup -- FILE --today YYYY-MM-DD --days N [--report FILE.html]';
const MAX_DAY_COUNT = 36_500;
const DAYS_MESSAGE = `--days must be an integer from 1 to ${MAX_DAY_COUNT}`;

// A fixed zone and locale make the output the same on every machine.
const TIME_ZONE = 'UTC';
const formatter = createDateFormatter(BRITISH_LOCALE);

/** npm runs a script in the package root, and puts the caller's directory in INIT_CWD. */
const pathSchema = z.string().transform((file) => path.resolve(process.env.INIT_CWD ?? '', file));

const optionsSchema = z
  .object({
    files: z.tuple([pathSchema], 'Give exactly one FILE'),
    today: z.iso.date('--today must be a date as YYYY-MM-DD'),
    days: z.coerce.number(DAYS_MESSAGE).int(DAYS_MESSAGE).min(1, DAYS_MESSAGE).max(MAX_DAY_COUNT, DAYS_MESSAGE),
    report: pathSchema.optional(),
  })
  .refine(
    ({ days, report }) => report === undefined || days <= MAX_REPORT_DAY_COUNT,
    `--report needs --days of at most ${MAX_REPORT_DAY_COUNT}`,
  );

function parseOptions(): z.infer<typeof optionsSchema> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { today: { type: 'string' }, days: { type: 'string' }, report: { type: 'string' } },
  });
  const result = optionsSchema.safeParse({ ...values, files: positionals });
  if (!result.success) throw new Error(`${result.error.issues[0]?.message}\n${USAGE}`);
  return result.data;
}

async function inspectBackup(): Promise<void> {
  const { files, today, days, report } = parseOptions();
  const [file] = files;
  const backup = await readBackup({ sizeBytes: (await stat(file)).size, readBytes: () => readFile(file) });
  const database = await openDatabase(await openSqlJsConnection());
  const plan = await database.write((sql) => restoreBackup(sql, backup, TIME_ZONE));
  for (const line of describeSkippedRecords(plan)) console.error(`Skipped: ${line}`);
  const endedFlaresMessage = describeEndedFlares(plan, formatter);
  if (endedFlaresMessage !== null) console.error(endedFlaresMessage);

  if (report !== undefined) {
    const config = { ...getRangeEndingOn(today, days), sections: [...REPORT_SECTIONS] };
    await writeFile(
      report,
      await database.read((sql) => createReportHtml(sql, config, { today, locale: BRITISH_LOCALE })),
    );
  }
  const trends = await database.read((sql) => loadTrends(sql, today, days));
  console.log(JSON.stringify(summarizeTrends(trends), null, 2));
}

function describeError(error: Error): string {
  if (!(error instanceof BackupError)) return error.message;
  const { title, message } = describeBackupProblem(error.problem, formatter);
  return `${title}. ${message}`;
}

inspectBackup().catch((error: Error) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
