import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/domain/time';

const TAP_DELAY_MS = SECOND_MS;

/**
 * Whether taps are accepted: not for a second after `promptKey` appears, because of tremors. Each
 * change of `lastTouchAt` within that second restarts it.
 */
export function useTapGuard(promptKey: string, lastTouchAt?: number): boolean {
  const [allowedKey, setAllowedKey] = useState<string | null>(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => setAllowedKey(promptKey), TAP_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [promptKey, lastTouchAt]);
  return allowedKey === promptKey;
}
