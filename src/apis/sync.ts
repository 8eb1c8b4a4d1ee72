import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import type { RealtimeConnection } from '@/services/core/types';

import { invalidateAllResources, refetchFailedResources } from './queryClient';

const syncSchema = z.object({ revision: z.string() });
const revisionChangeSchema = syncSchema.extend({ previous_revision: z.string() });

/**
 * Refetches what a connection may have missed. `getRevision` returns the server's revision up to
 * which every change has invalidated its queries; a tablet that presents it is spared the refetch.
 */
export function subscribeToSync(
  connection: RealtimeConnection,
  queryClient: QueryClient,
): { getRevision(): string | undefined } {
  let revision: string | undefined;
  let isSynced = false;

  // One of the next two follows each connection. The server paces `sync:due` after a restart.
  connection.subscribe('sync:due', (payload) => {
    revision = syncSchema.safeParse(payload).data?.revision;
    isSynced = true;
    void invalidateAllResources(queryClient);
  });
  connection.subscribe('sync:current', () => {
    isSynced = true;
    void refetchFailedResources(queryClient);
  });
  connection.subscribe('sync:revision', (payload) => {
    const change = revisionChangeSchema.safeParse(payload).data;
    // Before the sync, the change events that this one follows may have gone to the old socket.
    if (!change || !isSynced) return;
    const hasMissedChange = change.previous_revision !== revision;
    if (hasMissedChange) void invalidateAllResources(queryClient);
    revision = change.revision;
  });
  connection.subscribe('disconnect', () => {
    isSynced = false;
  });

  return { getRevision: () => revision };
}
