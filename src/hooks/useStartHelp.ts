import { useSetAtom } from 'jotai';

import { startHelpAtom } from '@/stores/help';

/** Returns a function that starts the Help countdown. */
export function useStartHelp(): () => void {
  return useSetAtom(startHelpAtom);
}
