import { useStore } from 'jotai';
import { useEffect, useEffectEvent } from 'react';

import { nowAtom } from '@/stores/clock';

/** Calls `onTimeout` once, when the app's clock has moved `durationMs` since the mount. */
export function useClockTimeout(onTimeout: () => void, durationMs: number): void {
  const store = useStore();
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    const startedAt = store.get(nowAtom);
    const unsubscribe = store.sub(nowAtom, () => {
      if (Math.abs(store.get(nowAtom) - startedAt) < durationMs) return;
      unsubscribe();
      handleTimeout();
    });
    return unsubscribe;
  }, [store, durationMs]);
}
