import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/common/errors';
import { useShowToast } from '@/stores/toasts';

interface Action<TInput> {
  run: (input: TInput) => void;
  isPending: boolean;
}

/** Runs a request from a control outside a form, and reports its failure in a toast. */
export function useAction<TInput = void>(
  performAction: (input: TInput) => Promise<unknown>,
): Action<TInput> {
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    mutationFn: performAction,
    onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }),
  });
  return { run: mutate, isPending };
}
