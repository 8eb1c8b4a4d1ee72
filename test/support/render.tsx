import { QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'jotai';
import type { ReactNode } from 'react';

import { SheetHost } from '@/components/SheetHost';
import { ToastHost } from '@/components/ToastHost';
import { createAppState } from '@/createAppState';
import { tickClockAtom } from '@/stores/clock';
import { realtimeConnectionAtom } from '@/stores/connection';
import { startSessionAtom, type Session } from '@/stores/session';

import '../api/server';
import { createTestServices, type TestServices } from '../services';

export const TABLET_ID = '7b0c6f52-3c1e-4d7a-9f3b-2a5d8e1c4b60';
export const ACCOUNT_SESSION: Session = { kind: 'account' };
export const DEVICE_SESSION: Session = { kind: 'device', tabletId: TABLET_ID };

/** Creates the state of a started app. Pass the same `services` again to simulate a restart. */
export async function createTestApp(
  session: Session | null,
  services: TestServices = createTestServices(),
) {
  const { store, queryClient } = await createAppState(services);
  if (session) await store.set(startSessionAtom, { session, token: 'test-token' });
  store.set(realtimeConnectionAtom, services.socket);
  // The default starts a five-minute timer per query, which keeps Jest from exiting.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });

  function Providers({ children }: { children: ReactNode }) {
    return (
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          {children}
          <SheetHost />
          <ToastHost />
        </QueryClientProvider>
      </StoreProvider>
    );
  }

  return {
    services,
    store,
    queryClient,
    Providers,
    render: (element: ReactNode) => render(<>{element}</>, { wrapper: Providers }),
    setTime: (time: number | string) =>
      act(async () => {
        services.clock.setTime(time);
        store.set(tickClockAtom);
      }),
  };
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;
