import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import type { ZodType } from 'zod';

import { realtimeConnectionAtom } from '@/stores/connection';

/** Calls `listener` with each `eventName` payload that matches `schema`. */
export function useSocketEvent<Payload>(
  eventName: string,
  schema: ZodType<Payload>,
  listener: (payload: Payload) => void,
): void {
  const connection = useAtomValue(realtimeConnectionAtom);
  const handlePayload = useEffectEvent((payload: unknown) => {
    const result = schema.safeParse(payload);
    if (result.success) listener(result.data);
  });

  useEffect(
    () => connection?.subscribe(eventName, (payload) => handlePayload(payload)),
    [connection, eventName],
  );
}
