import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { CallPage, CallRead } from '@/apis/generated';
import { listCallsInfiniteOptions } from '@/apis/generated/@tanstack/react-query.gen';

function flattenPages({ pages }: InfiniteData<CallPage>): CallRead[] {
  return pages.flatMap((page) => page.items);
}

export function useCallLog(tabletId: string): UseInfiniteQueryResult<CallRead[], unknown> {
  return useInfiniteQuery({
    ...listCallsInfiniteOptions({ path: { tablet_id: tabletId } }),
    initialPageParam: { path: { tablet_id: tabletId } },
    getNextPageParam: (page) => page.next_cursor,
    select: flattenPages,
  });
}
