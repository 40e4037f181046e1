import { insertRecords } from '@dev/sample-data/insert-records';
import { openSqlJsConnection } from '@dev/stand-ins/sql-js-connection';
import { buildCheckIn, TODAY } from '@dev/testing/records';
import { getRangeEndingOn, listDays } from '../dates/days';
import type { Sql } from './database';
import { NewerDatabaseError } from './errors';
import { MIGRATIONS } from './migrations';
import { openDatabase } from './open-database';

const FAILING_MIGRATION = `DELETE FROM symptom_entries WHERE date < '2026-07-01'; SELECT * FROM missing_table;`;

async function openConnectionWith400Entries() {
  const connection = await openSqlJsConnection();
  const symptomEntries = listDays(getRangeEndingOn(TODAY, 400)).map((date) => buildCheckIn({ date }));
  await (await openDatabase(connection)).write((sql) => insertRecords(sql, { symptomEntries }));
  return connection;
}

async function readState(sql: Sql) {
  const [state] = await sql.getAllAsync(
    'SELECT user_version AS version, (SELECT count(*) FROM symptom_entries) AS entryCount FROM pragma_user_version',
    [],
  );
  return state;
}

test('a new database gets every migration', async () => {
  const database = await openDatabase(await openSqlJsConnection());

  expect(await database.read(readState)).toEqual({ version: MIGRATIONS.length, entryCount: 0 });
});

test('an update applies only the pending migration and keeps the entries', async () => {
  const connection = await openConnectionWith400Entries();

  await openDatabase(connection, [...MIGRATIONS, 'ALTER TABLE symptom_entries ADD COLUMN extra TEXT']);

  expect(await readState(connection)).toEqual({ version: MIGRATIONS.length + 1, entryCount: 400 });
});

test('a migration that throws halfway is rolled back', async () => {
  const connection = await openConnectionWith400Entries();

  await expect(openDatabase(connection, [...MIGRATIONS, FAILING_MIGRATION])).rejects.toThrow('missing_table');

  expect(await readState(connection)).toEqual({ version: MIGRATIONS.length, entryCount: 400 });
});

test('a database from a newer version is refused and not changed', async () => {
  const connection = await openConnectionWith400Entries();
  await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const bytesBefore = Buffer.from(connection.exportBytes());

  await expect(openDatabase(connection)).rejects.toThrow(NewerDatabaseError);

  expect(bytesBefore.equals(connection.exportBytes())).toBe(true);
});

test('a file that is not a database is refused on every attempt, and never started afresh', async () => {
  const connection = await openSqlJsConnection(new Uint8Array(4096).fill(7));

  await expect(openDatabase(connection)).rejects.toThrow('file is not a database');
  await expect(openDatabase(connection)).rejects.toThrow('file is not a database');
});

test('the journal, which holds deleted text, is limited to 0 bytes between transactions', async () => {
  const database = await openDatabase(await openSqlJsConnection());

  const rows = await database.read((sql) => sql.getAllAsync('PRAGMA journal_size_limit', []));

  expect(rows).toEqual([{ journal_size_limit: 0 }]);
});
