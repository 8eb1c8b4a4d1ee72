import { useStore, type StandardSchemaV1Issue } from '@tanstack/react-form';

import { useFieldContext } from './formContexts';

interface FieldBinding<TValue> {
  value: TValue;
  onChange: (value: TValue) => void;
  error: string | undefined;
}

/** Returns the props that connect an input to the enclosing `form.AppField`. */
export function useFieldBinding<TValue>(): FieldBinding<TValue> {
  const field = useFieldContext<TValue>();
  const value = useStore(field.store, (state) => state.value);
  const issue: StandardSchemaV1Issue | undefined = useStore(
    field.store,
    (state) => state.meta.errors[0],
  );
  return { value, onChange: field.handleChange, error: issue?.message };
}
