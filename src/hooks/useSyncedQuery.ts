import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSetAtom, type WritableAtom } from 'jotai';
import { useEffect } from 'react';

import { HOUR_MS, SECOND_MS } from '@/domain/time';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Copies a server resource into `cacheAtom` at start, on each change event and hourly. */
export function useSyncedQuery<Data, Failure, Key extends QueryKey>(
  options: UseQueryOptions<Data, Failure, Data, Key>,
  cacheAtom: WritableAtom<unknown, [NoInfer<Data>], unknown>,
): UseQueryResult<Data, Failure> {
  const writeCache = useSetAtom(cacheAtom);
  const query = useQuery({
    refetchInterval: ({ state }) => (state.status === 'error' ? RETRY_INTERVAL_MS : HOUR_MS),
    refetchIntervalInBackground: true,
    ...options,
  });

  useEffect(() => {
    if (query.data !== undefined) writeCache(query.data);
  }, [query.data, writeCache]);

  return query;
}
