import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { z } from 'zod';

import { invalidateResource } from '@/apis/queryClient';

import { useSocketEvent } from './useSocketEvent';

export const BURST_WINDOW_MS = 500;
const MAX_BURST_WINDOW_MS = 4000;

const resourceChangeSchema = z.object({ resource: z.string(), tablet_id: z.string().nullish() });

interface Burst {
  tabletId: string | null | undefined;
  startedAt: number;
  windowMs: number;
  timeoutId?: ReturnType<typeof setTimeout>;
}

/** Doubles the window while a burst lasts, except for `alerts`, which carries Help. */
function getNextWindowMs(resource: string, windowMs: number): number {
  return resource === 'alerts' ? windowMs : Math.min(2 * windowMs, MAX_BURST_WINDOW_MS);
}

/**
 * Refetches what the server reports as changed. A care home's tablets change together (a 9:00
 * dose), so changes to further tablets within `BURST_WINDOW_MS` share one refetch.
 */
export function useResourceChanges(): void {
  const queryClient = useQueryClient();
  const burstsRef = useRef(new Map<string, Burst>());

  function refetchResource(resource: string, tabletId: Burst['tabletId'], windowMs: number): void {
    burstsRef.current.set(resource, { tabletId, startedAt: performance.now(), windowMs });
    void invalidateResource(queryClient, resource, tabletId);
  }

  function handleChange({ resource, tablet_id }: z.infer<typeof resourceChangeSchema>): void {
    const burst = burstsRef.current.get(resource);
    if (burst?.timeoutId !== undefined) return;

    const elapsedMs = burst ? performance.now() - burst.startedAt : Infinity;
    if (burst && elapsedMs < burst.windowMs && burst.tabletId !== tablet_id) {
      burst.timeoutId = setTimeout(
        () => refetchResource(resource, null, getNextWindowMs(resource, burst.windowMs)),
        burst.windowMs - elapsedMs,
      );
      return;
    }
    refetchResource(resource, tablet_id, BURST_WINDOW_MS);
  }

  useSocketEvent('resource:changed', resourceChangeSchema, handleChange);

  useEffect(() => {
    const bursts = burstsRef.current;
    return () => bursts.forEach(({ timeoutId }) => clearTimeout(timeoutId));
  }, []);
}
