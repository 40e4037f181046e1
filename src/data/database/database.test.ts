import { openSqlJsConnection } from '@dev/stand-ins/sql-js-connection';
import { createDatabase, type Sql } from './database';

async function createCounterDatabase() {
  const connection = await openSqlJsConnection();
  await connection.execAsync('CREATE TABLE counter (value INTEGER); INSERT INTO counter VALUES (0)');
  return createDatabase(connection);
}

async function getCounter(sql: Sql) {
  const [row] = await sql.getAllAsync('SELECT value FROM counter', []);
  return row.value;
}

async function incrementCounter(sql: Sql) {
  await sql.runAsync('UPDATE counter SET value = ?', [(await getCounter(sql)) + 1]);
}

async function incrementCounterAndFail(sql: Sql) {
  await incrementCounter(sql);
  throw new Error('task failed');
}

test('concurrent writes run one after another', async () => {
  const database = await createCounterDatabase();

  await Promise.all([database.write(incrementCounter), database.write(incrementCounter)]);

  expect(await database.read(getCounter)).toBe(2);
});

test('a concurrent read sees nothing of a write that fails', async () => {
  const database = await createCounterDatabase();

  const [, read] = await Promise.allSettled([database.write(incrementCounterAndFail), database.read(getCounter)]);

  expect(read).toEqual({ status: 'fulfilled', value: 0 });
});

test('a write rejects with its own error when SQLite has already rolled back', async () => {
  const database = await createCounterDatabase();

  const write = database.write(async (sql) => {
    await sql.execAsync('ROLLBACK');
    throw new Error('database or disk is full');
  });

  await expect(write).rejects.toThrow('database or disk is full');
});

test('listeners are told only of committed writes', async () => {
  const database = await createCounterDatabase();
  const listener = jest.fn();
  database.subscribeToWrites(listener);

  await Promise.allSettled([database.write(incrementCounterAndFail), database.write(incrementCounter)]);

  expect(listener).toHaveBeenCalledTimes(1);
});
