import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TabletOverviewRead } from '@/apis/generated';
import { getTabletOverviewOptions } from '@/apis/generated/@tanstack/react-query.gen';
import { MINUTE_MS } from '@/domain/time';

export function useTabletOverview(tabletId: string): UseQueryResult<TabletOverviewRead, unknown> {
  // The next reminder and meeting change with time alone.
  return useQuery({
    ...getTabletOverviewOptions({ path: { tablet_id: tabletId } }),
    refetchInterval: MINUTE_MS,
  });
}
