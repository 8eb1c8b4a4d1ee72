import { useMutation } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useEffect, useRef } from 'react';

import { getRetryDelayMs } from '@/domain/backoff';
import { isSocketConnectedAtom } from '@/stores/connection';

/**
 * Runs `task` for as long as `hasWork`, one run at a time. A failed run is retried with
 * backoff, or at once when the socket has reconnected since it started.
 */
export function useRetriedTask(hasWork: boolean, task: () => Promise<unknown>): void {
  const isSocketConnected = useAtomValue(isSocketConnectedAtom);
  const hasReconnectedRef = useRef(false);
  const failureCountRef = useRef(0);
  const {
    mutate: runTask,
    status,
    submittedAt,
  } = useMutation({
    mutationFn: () => task(),
    onSuccess: () => void (failureCountRef.current = 0),
    onError: () => void (failureCountRef.current += 1),
  });

  useEffect(() => {
    hasReconnectedRef.current = isSocketConnected;
  }, [isSocketConnected]);

  useEffect(() => {
    if (!hasWork || status === 'pending') return;
    const shouldBackOff = status === 'error' && !hasReconnectedRef.current;
    const delayMs = shouldBackOff ? getRetryDelayMs(failureCountRef.current, Math.random()) : 0;
    const timeoutId = setTimeout(() => {
      hasReconnectedRef.current = false;
      runTask();
    }, delayMs);
    return () => clearTimeout(timeoutId);
  }, [hasWork, status, submittedAt, isSocketConnected, runTask]);
}
