import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TabletListItemRead } from '@/apis/generated';
import { listTabletsOptions } from '@/apis/generated/@tanstack/react-query.gen';
import { MINUTE_MS } from '@/domain/time';

export function useTabletList(): UseQueryResult<TabletListItemRead[], unknown> {
  // Battery levels and tier expiry change without a socket event.
  return useQuery({ ...listTabletsOptions(), refetchInterval: MINUTE_MS });
}
