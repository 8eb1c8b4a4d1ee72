import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'jotai';

import { configureHttpClient } from '@/apis/httpClient';
import { createQueryClient } from '@/apis/queryClient';
import type { Services } from '@/services/types';
import { recordServerTimeAtom, tickClockAtom } from '@/stores/clock';
import { loadStorageAtom } from '@/stores/persistence';
import { servicesAtom } from '@/stores/services';
import { endSessionAtom, loadAuthTokenAtom } from '@/stores/session';

/** Everything that the app holds in memory for one session. */
export interface AppState {
  id: string;
  store: ReturnType<typeof createStore>;
  queryClient: QueryClient;
}

/** Loads the stored state. It needs no network, so a tablet starts from its cache. */
export async function createAppState(services: Services): Promise<AppState> {
  const store = createStore();
  store.set(servicesAtom, services);
  await store.set(loadStorageAtom);
  // After a failed read, each request tries the secure store again.
  await store.set(loadAuthTokenAtom).catch(services.crashReporter.reportError);
  store.set(tickClockAtom);

  configureHttpClient({
    apiUrl: services.apiUrl,
    loadToken: () => store.set(loadAuthTokenAtom),
    onServerTime: (serverTime) => void store.set(recordServerTimeAtom, serverTime),
    onUnauthorized: () => void store.set(endSessionAtom),
  });
  return { id: services.createId(), store, queryClient: createQueryClient() };
}
