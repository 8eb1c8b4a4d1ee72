import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { dueRemindersAtom } from '@/stores/reminderAtoms';

/** Returns the key of every reminder that has been due since the caller mounted, answered or not. */
export function useQueuedKeys(): string[] {
  const dueKeys = useAtomValue(dueRemindersAtom).map(({ key }) => key);
  const [storedKeys, setStoredKeys] = useState(dueKeys);
  const queuedKeys = [...new Set([...storedKeys, ...dueKeys])];
  if (queuedKeys.length > storedKeys.length) setStoredKeys(queuedKeys);
  return queuedKeys;
}
