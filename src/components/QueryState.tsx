import { useAtomValue } from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorCode, getErrorMessage } from '@/common/errors';
import { hasNetworkAtom } from '@/stores/connection';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LIST_CONTENT_STYLE } from './PhonePage';
import { SkeletonList } from './Skeleton';
import type { CachedQuery } from './StaleDataNotice';

const REVOCATION_CODES = ['not_found', 'forbidden'];

interface QueryStateProps<TData> {
  query: CachedQuery<TData>;
  children: (data: TData) => ReactNode;
  skeleton?: ReactNode;
  /** Applies the page margins to the placeholder states, on a page that does not scroll. */
  isInset?: boolean;
}

/** Renders `children` once the query has data, and its loading, offline or error state before. */
export function QueryState<TData>({
  query,
  children,
  skeleton = <SkeletonList />,
  isInset = false,
}: QueryStateProps<TData>): ReactElement {
  const hasNetwork = useAtomValue(hasNetworkAtom);
  // Cached data outlives a failed refetch, unless the API says that access to it has ended.
  const isRevoked = REVOCATION_CODES.includes(getErrorCode(query.error) ?? '');
  if (query.data !== undefined && !isRevoked) return <>{children(query.data)}</>;

  let placeholder = skeleton;
  if (isRevoked) {
    placeholder = (
      <EmptyState icon={Lock} iconColor="orange" message={getErrorMessage(query.error)} />
    );
  } else if (query.error && !hasNetwork) {
    placeholder = (
      <EmptyState
        icon={WifiOff}
        iconColor="orange"
        title="You're offline"
        message="This will load when your phone is back online."
      />
    );
  } else if (query.error) {
    placeholder = (
      <ErrorState
        error={query.error}
        onRetry={() => void query.refetch()}
        isRetrying={query.fetchStatus === 'fetching'}
      />
    );
  }
  return <View style={isInset && LIST_CONTENT_STYLE}>{placeholder}</View>;
}
