import { useStore } from 'jotai';
import { useAtomCallback } from 'jotai/utils';
import { useEffect } from 'react';

import { SECOND_MS } from '@/domain/time';
import { getCurrentTime, nowAtom, tickClockAtom } from '@/stores/clock';

/** Returns a function that reads the exact corrected time, for event handlers. */
export function useGetCurrentTime(): () => number {
  return useAtomCallback(getCurrentTime);
}

/** Advances `nowAtom` at the start of each second. */
export function useClockTicker(): void {
  const store = useStore();

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;
    function tickClock(): void {
      store.set(tickClockAtom);
      timeoutId = setTimeout(tickClock, SECOND_MS - (store.get(nowAtom) % SECOND_MS));
    }
    tickClock();
    return () => clearTimeout(timeoutId);
  }, [store]);
}
