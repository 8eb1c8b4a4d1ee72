import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/domain/time';

const TAP_DELAY_MS = SECOND_MS;

/** Whether taps are accepted: not for a second after `promptKey` appears, because of tremors. */
export function useTapGuard(promptKey: string): boolean {
  const [allowedKey, setAllowedKey] = useState<string | null>(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => setAllowedKey(promptKey), TAP_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [promptKey]);
  return allowedKey === promptKey;
}
