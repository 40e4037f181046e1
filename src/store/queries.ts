import {
  keepPreviousData,
  usePrefetchQuery,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import type { SqlTask } from '@/data/database/database';
import { useDatabase } from './database';

/** The first element of the key of every query that a write invalidates. */
export const DATABASE_QUERY_SCOPE = 'database';

/**
 * Runs `task` now and after every write. `key` must name the query and hold every value that `task`
 * uses. When `key` changes, the previous data stays on screen until the new data has loaded.
 */
export function useDatabaseQuery<Result>(key: QueryKey, task: SqlTask<Result>): UseQueryResult<Result> {
  const database = useDatabase();
  return useQuery({
    queryKey: [DATABASE_QUERY_SCOPE, ...key],
    queryFn: () => database.read(task),
    placeholderData: keepPreviousData,
    meta: { reportsErrors: true },
  });
}

/** Returns a function that lists the results of the queries whose key starts with `key`, except those that a write outdates. */
export function useListCachedResults(): <Result>(key: QueryKey) => Result[] {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return <Result>(key: QueryKey) => {
    if (database.hasPendingWrite()) return [];
    return queryClient
      .getQueriesData<Result>({
        queryKey: [DATABASE_QUERY_SCOPE, ...key],
        predicate: ({ state }) => !state.isInvalidated,
      })
      .flatMap(([, result]) => (result === undefined ? [] : [result]));
  };
}

/**
 * Runs `task` once per mount, for an editor's initial values. Neither later writes nor new route parameters change
 * the result. If `getInitialData` returns one, `task` does not run, and the editor's first frame has its content.
 */
export function useDatabaseSnapshot<Result>(
  key: QueryKey,
  task: SqlTask<Result>,
  getInitialData?: () => Result | undefined,
): UseQueryResult<Result> {
  const database = useDatabase();
  const mountId = useId();
  const options = {
    queryKey: ['snapshot', mountId, ...key],
    queryFn: () => database.read(task),
    initialData: getInitialData,
    gcTime: 0,
    meta: { reportsErrors: true },
  };
  // This starts the read during the first render, where `useQuery` would wait for its effect.
  usePrefetchQuery(options);
  return useQuery(options);
}

/** After each write, reloads the open queries and drops the closed ones, so no screen shows stale data. */
export function useQueryInvalidation(): void {
  const database = useDatabase();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      database.subscribeToWrites(() => {
        const queryKey = [DATABASE_QUERY_SCOPE];
        queryClient.removeQueries({ queryKey, type: 'inactive' });
        // A query on its first load is not restarted by invalidation, and may have read before the write.
        void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
      }),
    [database, queryClient],
  );
  // The recovery screen can replace the database while the caller is unmounted.
  useEffect(() => () => queryClient.removeQueries({ queryKey: [DATABASE_QUERY_SCOPE] }), [queryClient]);
}
