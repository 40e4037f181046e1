import { createTaskQueue } from '../task-queue';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's connection that repositories use. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
}

export type SqlTask<Result> = (sql: Sql) => Promise<Result>;

/** Tasks run one at a time, so a task must use its `sql` argument and never call the database. */
export interface Database {
  /** Runs `task` outside a transaction. */
  read<Result>(task: SqlTask<Result>): Promise<Result>;
  /** Runs `task` in a transaction, which is rolled back if `task` throws. */
  write<Result>(task: SqlTask<Result>): Promise<Result>;
  /** Whether a write is queued or running, and may outdate a result that was read earlier. */
  hasPendingWrite(): boolean;
  /** Calls `listener` after each committed write. Returns the function that unsubscribes. */
  subscribeToWrites(listener: () => void): () => void;
}

async function runTransaction<Result>(sql: Sql, task: SqlTask<Result>): Promise<Result> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK fails. `error` is the cause.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Queues all use of `sql`: on one connection, a concurrent query would join an open transaction. */
export function createDatabase(sql: Sql): Database {
  const writeListeners = new Set<() => void>();
  const enqueueTask = createTaskQueue();
  let pendingWriteCount = 0;

  return {
    read: (task) => enqueueTask(() => task(sql)),
    async write(task) {
      pendingWriteCount += 1;
      const result = await enqueueTask(() => runTransaction(sql, task)).finally(() => (pendingWriteCount -= 1));
      writeListeners.forEach((listener) => listener());
      return result;
    },
    hasPendingWrite: () => pendingWriteCount > 0,
    subscribeToWrites(listener) {
      writeListeners.add(listener);
      return () => writeListeners.delete(listener);
    },
  };
}
