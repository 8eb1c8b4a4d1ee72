import { useStore, type AnyFormApi } from '@tanstack/react-form';
import type { ReactElement } from 'react';

import { ActionButton, type ActionButtonProps } from '../ActionButton';

interface SubmitButtonProps extends Omit<ActionButtonProps, 'onPress' | 'isLoading'> {
  form: Pick<AnyFormApi, 'store' | 'handleSubmit'>;
}

export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps): ReactElement {
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  return (
    <ActionButton
      isLoading={isSubmitting}
      onPress={() => void form.handleSubmit()}
      {...buttonProps}
    />
  );
}
