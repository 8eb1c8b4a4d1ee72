import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { deleteMessage, type MessagePage, type MessageRead } from '@/apis/generated';
import {
  listMessagesInfiniteOptions,
  listMessagesInfiniteQueryKey,
} from '@/apis/generated/@tanstack/react-query.gen';

import { flattenPages } from '../flattenPages';
import { useInvalidateResources } from '../useInvalidateResources';

type ThreadPages = InfiniteData<MessagePage>;

function updateThread(
  queryClient: QueryClient,
  tabletId: string,
  update: (thread: ThreadPages) => ThreadPages,
): void {
  const queryKey = listMessagesInfiniteQueryKey({ path: { tablet_id: tabletId } });
  queryClient.setQueryData<ThreadPages>(queryKey, (thread) => thread && update(thread));
}

/** The loaded messages, newest first. `fetchNextPage` loads older ones. */
export function useMessageThread(tabletId: string): UseInfiniteQueryResult<MessageRead[], unknown> {
  const queryClient = useQueryClient();

  // A refetch reloads every cached page, so older pages are dropped when the thread closes.
  useEffect(
    () => () =>
      updateThread(queryClient, tabletId, ({ pages, pageParams }) => ({
        pages: pages.slice(0, 1),
        pageParams: pageParams.slice(0, 1),
      })),
    [queryClient, tabletId],
  );

  return useInfiniteQuery({
    ...listMessagesInfiniteOptions({ path: { tablet_id: tabletId } }),
    initialPageParam: { path: { tablet_id: tabletId } },
    getNextPageParam: (page) => page.next_cursor,
    select: flattenPages,
    refetchOnMount: 'always',
  });
}

/** Returns a function that shows an accepted message without waiting for a refetch. */
export function useCacheSentMessage(): (tabletId: string, message: MessageRead) => void {
  const queryClient = useQueryClient();
  return (tabletId, message) =>
    updateThread(queryClient, tabletId, (thread) => {
      const [firstPage, ...olderPages] = thread.pages;
      if (!firstPage || firstPage.items.some(({ id }) => id === message.id)) return thread;
      const items = [message, ...firstPage.items];
      return { ...thread, pages: [{ ...firstPage, items }, ...olderPages] };
    });
}

export function useDeleteMessage(tabletId: string): (messageId: string) => Promise<void> {
  const invalidateResources = useInvalidateResources();
  return async (messageId) => {
    await deleteMessage({
      path: { tablet_id: tabletId, message_id: messageId },
      throwOnError: true,
    });
    await invalidateResources('messages');
  };
}
