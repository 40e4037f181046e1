import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { CATALOG_STALE_TIME_MS } from '@/constants/routines';
import type { Routine } from '@/data/routines/routine';
import { saveCachedRoutines } from '@/data/routines/routine-repository';
import { useOnForeground } from '../app-lifecycle';
import { useServices } from '../services';
import { useWrite } from '../writes';

const CATALOG_QUERY_KEY = ['routineCatalog'];

export interface RemoteCatalog {
  /** The last reply of this launch. */
  routines: Routine[] | undefined;
  /** False from a failed request until a successful one. */
  isReachable: boolean;
  isFetching: boolean;
  refreshCatalog: () => void;
}

/**
 * Requests the catalog and caches it, only while `isEnabled`: when enabled and on foreground if it is stale,
 * and whenever the connection changes.
 */
export function useRemoteCatalog(isEnabled = true): RemoteCatalog {
  const { catalogClient, crashReporter, network } = useServices();
  const queryClient = useQueryClient();
  const write = useWrite();
  const { data, isError, errorUpdateCount, isFetching, isStale, refetch } = useQuery({
    queryKey: CATALOG_QUERY_KEY,
    async queryFn() {
      const routines = await catalogClient.listRoutines();
      // On a full disk the reply is still shown and streamed.
      await write((sql) => saveCachedRoutines(sql, routines)).catch(crashReporter.reportError);
      return routines;
    },
    enabled: isEnabled,
    staleTime: CATALOG_STALE_TIME_MS,
  });
  const refreshCatalog = useCallback(() => void refetch({ cancelRefetch: false }), [refetch]);

  useEffect(() => {
    const filter = { queryKey: CATALOG_QUERY_KEY };
    // A request in flight says nothing about the new connection, so it is cancelled first.
    return network.subscribe(
      () =>
        void queryClient
          .cancelQueries(filter)
          .then(() => queryClient.invalidateQueries(filter, { cancelRefetch: false })),
    );
  }, [network, queryClient]);
  useOnForeground(() => {
    if (isEnabled && (isStale || isError)) refreshCatalog();
  });

  // A query without data leaves the error state while it retries.
  const hasFailed = data === undefined ? errorUpdateCount > 0 : isError;
  return { routines: data, isReachable: !hasFailed, isFetching, refreshCatalog };
}
