import { createFormHook, revalidateLogic, type AnyFormApi } from '@tanstack/react-form';
import type { z } from 'zod';

import { getErrorMessage, getFieldErrors } from '@/common/errors';
import { useShowToast } from '@/stores/toasts';

import { fieldContext, formContext } from './formContexts';
import { FORM_FIELDS } from './formFields';

const formHook = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: FORM_FIELDS,
  formComponents: {},
});

interface AppFormOptions<TValues, TOutput> {
  schema: z.ZodType<TOutput, TValues>;
  defaultValues: NoInfer<TValues>;
  /** Receives the output of `schema`. A rejection is shown to the user and the values are kept. */
  onSubmit: (values: TOutput) => unknown;
}

export type AppForm<TValues> = ReturnType<
  typeof formHook.useAppForm<
    TValues,
    undefined,
    undefined,
    undefined,
    undefined,
    undefined,
    undefined,
    undefined,
    z.ZodType<unknown, TValues>,
    undefined,
    undefined,
    unknown
  >
>;

/** Shows each message under its mounted field, and returns whether any was shown. */
function showFieldErrors(form: AnyFormApi, messages: Record<string, string>): boolean {
  const entries = Object.entries(messages).filter(([name]) => form.getFieldInfo(name).instance);
  // The `onDynamic` slot belongs to the schema, so the next edit replaces these errors.
  const fields = Object.fromEntries(entries.map(([name, message]) => [name, [{ message }]]));
  form.setErrorMap({ onDynamic: { fields } });
  return entries.length > 0;
}

/** A form that validates on submit, then on each change, and shows the server's errors. */
export function useAppForm<TValues, TOutput>({
  schema,
  defaultValues,
  onSubmit,
}: AppFormOptions<TValues, TOutput>): AppForm<TValues> {
  const showToast = useShowToast();
  const validator: z.ZodType<unknown, TValues> = schema;

  return formHook.useAppForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: validator },
    onSubmit: async ({ value, formApi }) => {
      try {
        await onSubmit(schema.parse(value));
      } catch (error) {
        if (!showFieldErrors(formApi, getFieldErrors(error))) {
          showToast({ tone: 'error', message: getErrorMessage(error) });
        }
      }
    },
  });
}
