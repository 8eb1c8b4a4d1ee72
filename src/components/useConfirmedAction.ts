import { useAction } from '@/hooks/useAction';
import type { ConfirmationRequest } from '@/stores/confirmation';

import { useConfirmation } from './useConfirmation';

interface ConfirmedAction {
  run: () => void;
  isPending: boolean;
}

/** Like `useAction`, but `performAction` runs only after the user confirms `request`. */
export function useConfirmedAction(
  request: ConfirmationRequest,
  performAction: () => Promise<unknown>,
): ConfirmedAction {
  const requestConfirmation = useConfirmation();
  const { run, isPending } = useAction(performAction);
  return {
    run: () => void requestConfirmation(request).then((isConfirmed) => isConfirmed && run()),
    isPending,
  };
}
