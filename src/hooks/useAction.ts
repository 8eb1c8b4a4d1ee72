import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/common/errors';
import { useShowToast } from '@/stores/toasts';

interface Action<TInput> {
  run: (input: TInput) => void;
  isPending: boolean;
  /** The input of the run in progress, for showing its result optimistically. */
  pendingInput: TInput | undefined;
}

/** Runs a request from a control outside a form, and reports its failure in a toast. */
export function useAction<TInput = void>(
  performAction: (input: TInput) => Promise<unknown>,
): Action<TInput> {
  const showToast = useShowToast();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (input: TInput) => performAction(input),
    onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }),
  });
  return { run: mutate, isPending, pendingInput: isPending ? variables : undefined };
}
