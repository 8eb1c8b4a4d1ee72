import { useSetAtom } from 'jotai';

import { requestConfirmationAtom, type ConfirmationRequest } from '@/stores/confirmation';

/** Returns a function that opens a confirmation sheet and resolves to the user's answer. */
export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  return useSetAtom(requestConfirmationAtom);
}
