import { useState } from 'react';

import { useInvalidateResources } from './useInvalidateResources';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Returns the list props with which a pull refetches `resources`. */
export function usePullToRefresh(...resources: string[]): RefreshProps {
  const invalidateResources = useInvalidateResources();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void invalidateResources(...resources).finally(() => setIsRefreshing(false));
    },
  };
}
