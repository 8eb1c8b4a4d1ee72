import { focusManager, QueryClient, type Query } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { z } from 'zod';

import { MINUTE_MS } from '@/domain/time';

const generatedQueryKeySchema = z.object({
  tags: z.array(z.string()),
  path: z.object({ tablet_id: z.string().optional() }).optional(),
});

/** Stale queries refetch on a return to the foreground, as a suspended app receives no events. */
function subscribeToAppFocus(setFocused: (isFocused: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state !== 'background'),
  );
  return () => subscription.remove();
}

export function createQueryClient(): QueryClient {
  focusManager.setEventListener(subscribeToAppFocus);
  // The HTTP client retries, and socket events report changes. Without a network a request fails
  // with a message instead of pausing behind a spinner.
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', staleTime: MINUTE_MS },
      mutations: { networkMode: 'always' },
    },
  });
}

async function refetchQueries(
  queryClient: QueryClient,
  predicate?: (query: Query) => boolean,
): Promise<void> {
  // Invalidation alone reuses a first request still in flight, whose reply may predate the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

export function invalidateAllResources(queryClient: QueryClient): Promise<void> {
  return refetchQueries(queryClient);
}

export function refetchFailedResources(queryClient: QueryClient): Promise<void> {
  return refetchQueries(queryClient, (query) => query.state.status === 'error');
}

/** Refetches the queries with the OpenAPI tag `resource`, except those of another tablet. */
export function invalidateResource(
  queryClient: QueryClient,
  resource: string,
  tabletId?: string | null,
): Promise<void> {
  return refetchQueries(queryClient, (query) => {
    const key = generatedQueryKeySchema.safeParse(query.queryKey[0]).data;
    const queryTabletId = key?.path?.tablet_id;
    const isOtherTablet = Boolean(tabletId && queryTabletId && tabletId !== queryTabletId);
    return key !== undefined && key.tags.includes(resource) && !isOtherTablet;
  });
}
