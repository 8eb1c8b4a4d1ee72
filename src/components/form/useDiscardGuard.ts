import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore, type AnyFormApi } from '@tanstack/react-form';

import { useConfirmation } from '../useConfirmation';

type GuardedForm = Pick<AnyFormApi, 'store'>;

/** Returns `close` wrapped in a confirmation that appears only while `form` has unsaved edits. */
export function useConfirmDiscard(form: GuardedForm): (close: () => void) => void {
  const requestConfirmation = useConfirmation();

  return (close) => {
    // Read at call time: `onSubmit` navigates away before React renders the submitting state.
    const { isDefaultValue, isSubmitting } = form.store.state;
    if (isDefaultValue || isSubmitting) return close();
    void requestConfirmation({
      title: 'Discard your changes?',
      message: "What you entered hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && close());
  };
}

/** Asks before Back, a swipe or Android's back button leaves a screen with unsaved edits. */
export function useDiscardGuard(form: GuardedForm): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const confirmDiscard = useConfirmDiscard(form);
  const hasEdits = useStore(form.store, (state) => !state.isDefaultValue);

  // A form under another screen is an earlier step of a flow, which closes it on completion.
  usePreventRemove(hasEdits && isFocused, ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );
}
