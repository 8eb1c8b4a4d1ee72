import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { CallRead } from '@/apis/generated';
import { listCallsInfiniteOptions } from '@/apis/generated/@tanstack/react-query.gen';

import { flattenPages } from '../flattenPages';

export function useCallLog(tabletId: string): UseInfiniteQueryResult<CallRead[], unknown> {
  return useInfiniteQuery({
    ...listCallsInfiniteOptions({ path: { tablet_id: tabletId } }),
    initialPageParam: { path: { tablet_id: tabletId } },
    getNextPageParam: (page) => page.next_cursor,
    select: flattenPages,
  });
}
