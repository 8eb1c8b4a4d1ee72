import type { UseQueryResult } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { isOfflineAtom } from '@/stores/connection';

import { ActionButton } from './ActionButton';
import { Notice } from './Notice';

export type CachedQuery<TData = unknown> = Pick<
  UseQueryResult<TData, unknown>,
  'data' | 'error' | 'fetchStatus'
> & {
  refetch: () => unknown;
};

/** Whether `query` has cached data that may be outdated: offline, or after a failed refetch. */
export function useIsDataStale(query: CachedQuery): boolean {
  const isOffline = useAtomValue(isOfflineAtom);
  return query.data !== undefined && (isOffline || Boolean(query.error));
}

interface StaleDataNoticeProps {
  query: CachedQuery;
  className?: string;
}

export function StaleDataNotice({ query, className }: StaleDataNoticeProps): ReactNode {
  const isOffline = useAtomValue(isOfflineAtom);
  if (!useIsDataStale(query)) return null;
  return (
    <Notice
      tone="unknown"
      icon={WifiOff}
      message="This phone can't reach Kinlight, so what you see may be out of date."
      className={className}
    >
      {/* Reconnecting refetches every query, so only a failure while online needs the button. */}
      {!isOffline && (
        <ActionButton
          label="Retry"
          variant="secondary"
          isCompact
          isLoading={query.fetchStatus === 'fetching'}
          onPress={() => void query.refetch()}
        />
      )}
    </Notice>
  );
}
