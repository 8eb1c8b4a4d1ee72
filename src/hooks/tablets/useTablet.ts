import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TabletRead } from '@/apis/generated';
import { getTabletOptions } from '@/apis/generated/@tanstack/react-query.gen';
import { MINUTE_MS } from '@/domain/time';

/** One tablet, as the signed-in account sees it. A failed refetch keeps the last known tier. */
export function useTablet(tabletId: string): UseQueryResult<TabletRead, unknown> {
  // Battery levels and tier expiry change without a socket event.
  return useQuery({
    ...getTabletOptions({ path: { tablet_id: tabletId } }),
    refetchInterval: MINUTE_MS,
  });
}
