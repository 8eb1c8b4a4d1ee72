import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { z } from 'zod';

import { invalidateResource } from '@/apis/queryClient';

import { useSocketEvent } from './useSocketEvent';

export const BURST_WINDOW_MS = 500;

const resourceChangeSchema = z.object({ resource: z.string(), tablet_id: z.string().nullish() });

interface Burst {
  tabletId: string | null | undefined;
  startedAt: number;
  timeoutId?: ReturnType<typeof setTimeout>;
}

/**
 * Refetches what the server reports as changed. A care home's tablets change together (a 9:00
 * dose), so changes to further tablets within `BURST_WINDOW_MS` share one refetch.
 */
export function useResourceChanges(): void {
  const queryClient = useQueryClient();
  const burstsRef = useRef(new Map<string, Burst>());

  function handleChange({ resource, tablet_id }: z.infer<typeof resourceChangeSchema>): void {
    const burst = burstsRef.current.get(resource);
    if (burst?.timeoutId !== undefined) return;

    const elapsedMs = burst ? performance.now() - burst.startedAt : Infinity;
    if (burst && elapsedMs < BURST_WINDOW_MS && burst.tabletId !== tablet_id) {
      burst.timeoutId = setTimeout(() => {
        burstsRef.current.delete(resource);
        handleChange({ resource, tablet_id: null });
      }, BURST_WINDOW_MS - elapsedMs);
      return;
    }
    burstsRef.current.set(resource, { tabletId: tablet_id, startedAt: performance.now() });
    void invalidateResource(queryClient, resource, tablet_id);
  }

  useSocketEvent('resource:changed', resourceChangeSchema, handleChange);

  useEffect(() => {
    const bursts = burstsRef.current;
    return () => bursts.forEach(({ timeoutId }) => clearTimeout(timeoutId));
  }, []);
}
