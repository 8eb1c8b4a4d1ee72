import { useMutation } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useEffect, useRef } from 'react';

import { SECOND_MS } from '@/domain/time';
import { isSocketConnectedAtom } from '@/stores/connection';

const RETRY_DELAY_MS = 10 * SECOND_MS;

/**
 * Runs `task` for as long as `hasWork`, one run at a time. A failed run is retried after
 * `RETRY_DELAY_MS`, or at once when the socket has reconnected since it started.
 */
export function useRetriedTask(hasWork: boolean, task: () => Promise<unknown>): void {
  const isSocketConnected = useAtomValue(isSocketConnectedAtom);
  const hasReconnectedRef = useRef(false);
  const { mutate: runTask, status, submittedAt } = useMutation({ mutationFn: () => task() });

  useEffect(() => {
    hasReconnectedRef.current = isSocketConnected;
  }, [isSocketConnected]);

  useEffect(() => {
    if (!hasWork || status === 'pending') return;
    const delayMs = status === 'error' && !hasReconnectedRef.current ? RETRY_DELAY_MS : 0;
    const timeoutId = setTimeout(() => {
      hasReconnectedRef.current = false;
      runTask();
    }, delayMs);
    return () => clearTimeout(timeoutId);
  }, [hasWork, status, submittedAt, isSocketConnected, runTask]);
}
