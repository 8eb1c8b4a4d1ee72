import { useSetAtom } from 'jotai';

import type { ChosenScreen } from '@/domain/tablet/selectActiveScreen';
import { chooseScreenAtom } from '@/stores/activity';

/** Returns a function that opens a tablet screen, or returns to Home with null. */
export function useChooseScreen(): (screen: ChosenScreen | null) => void {
  return useSetAtom(chooseScreenAtom);
}
