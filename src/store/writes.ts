import { useCallback } from 'react';
import type { Sql } from '@/data/database/database';
import { readClock, type Now } from '@/data/dates/local-time';
import { useDatabase } from './database';
import { useServices } from './services';

type Write = <Result>(task: (sql: Sql, now: Now) => Promise<Result>) => Promise<Result>;

/** Returns a function that runs `task` in a transaction with the current time. It rejects if the write fails. */
export function useWrite(): Write {
  const database = useDatabase();
  const { clock } = useServices();
  return useCallback((task) => database.write((sql) => task(sql, readClock(clock))), [database, clock]);
}
