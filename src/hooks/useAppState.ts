import { useEffect, useState } from 'react';

import { createAppState, type AppState } from '@/createAppState';
import type { Services } from '@/services/types';
import { hasSessionEndedAtom, isTabletModeAtom, sessionAtom } from '@/stores/session';

/** Loads the app's state, and replaces it with an empty one when the session ends. */
export function useAppState(services: Services): AppState | null {
  const [appState, setAppState] = useState<AppState | null>(null);

  useEffect(() => {
    if (appState === null) {
      void createAppState(services).then(setAppState);
      return;
    }
    const { store, queryClient } = appState;
    const unsubscribe = store.sub(hasSessionEndedAtom, async () => {
      const nextState = await createAppState(services);
      await nextState.store.set(isTabletModeAtom, store.get(sessionAtom)?.kind === 'device');
      setAppState(nextState);
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [appState, services]);

  return appState;
}
