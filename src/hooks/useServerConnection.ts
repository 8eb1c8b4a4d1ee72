import { useQueryClient } from '@tanstack/react-query';
import { useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';

import { invalidateAllResources } from '@/apis/queryClient';
import { subscribeToSync } from '@/apis/sync';
import { SECOND_MS } from '@/domain/time';
import {
  hasNetworkAtom,
  isServerUnreachableAtom,
  isSocketConnectedAtom,
  realtimeConnectionAtom,
} from '@/stores/connection';
import { loadAuthTokenAtom } from '@/stores/session';

import { useResourceChanges } from './useResourceChanges';
import { useServices } from './useServices';

const UNREACHABLE_DELAY_MS = 15 * SECOND_MS;

/** Keeps the session's socket open and its queries current. Mounted once per session. */
export function useServerConnection(): void {
  const store = useStore();
  const queryClient = useQueryClient();
  const { connectRealtime, network } = useServices();
  const isSocketConnected = useAtomValue(isSocketConnectedAtom);

  useEffect(() => {
    const connection = connectRealtime(async () => ({
      token: await store.set(loadAuthTokenAtom),
      revision: sync.getRevision(),
    }));
    const sync = subscribeToSync(connection, queryClient);
    connection.subscribe('connect', () => store.set(isSocketConnectedAtom, true));
    connection.subscribe('connect_error', (error) => {
      // The token was revoked while offline; the next request's 401 ends the session.
      const isUnauthorized = error instanceof Error && error.message === 'unauthorized';
      if (isUnauthorized) void invalidateAllResources(queryClient);
    });
    connection.subscribe('disconnect', (reason) => {
      store.set(isSocketConnectedAtom, false);
      // The server closes the sockets of a revoked token; the next request's 401 ends the session.
      if (reason === 'io server disconnect') void invalidateAllResources(queryClient);
    });
    store.set(realtimeConnectionAtom, connection);
    return () => connection.close();
  }, [connectRealtime, queryClient, store]);

  useEffect(
    () => network.subscribe((isConnected) => store.set(hasNetworkAtom, isConnected)),
    [network, store],
  );

  useEffect(() => {
    store.set(isServerUnreachableAtom, false);
    if (isSocketConnected) return;
    const timeoutId = setTimeout(
      () => store.set(isServerUnreachableAtom, true),
      UNREACHABLE_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isSocketConnected, store]);

  useResourceChanges();
}
