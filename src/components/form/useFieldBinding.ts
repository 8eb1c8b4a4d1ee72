import { useStore, type AnyFormApi, type StandardSchemaV1Issue } from '@tanstack/react-form';
import { useState } from 'react';

import { useFieldContext } from './formContexts';

interface FieldBinding<TValue> {
  value: TValue;
  onChange: (value: TValue) => void;
  error: string | undefined;
  /** The number of the last submission if it left this field as the first invalid one, else 0. */
  revealKey: number;
}

function findFirstInvalidField(form: AnyFormApi): string | undefined {
  return Object.keys(form.state.fieldMeta).find(
    (name) => form.getFieldInfo(name).instance && form.getFieldMeta(name)?.errors.length,
  );
}

/** Without this key, Save appears to do nothing while the error is scrolled out of view. */
function useRevealKey(form: AnyFormApi, name: string): number {
  const attemptCount = useStore(form.store, (state) =>
    state.isSubmitting ? 0 : state.submissionAttempts,
  );
  // Decided once per submission: correcting one field must not scroll to the next mid-word.
  const [decision, setDecision] = useState({ attemptCount, isFirstInvalid: false });
  if (decision.attemptCount !== attemptCount) {
    setDecision({ attemptCount, isFirstInvalid: findFirstInvalidField(form) === name });
  }
  return decision.isFirstInvalid ? decision.attemptCount : 0;
}

/** Returns the props that connect an input to the enclosing `form.AppField`. */
export function useFieldBinding<TValue>(): FieldBinding<TValue> {
  const field = useFieldContext<TValue>();
  const value = useStore(field.store, (state) => state.value);
  const issue: StandardSchemaV1Issue | undefined = useStore(
    field.store,
    (state) => state.meta.errors[0],
  );
  const revealKey = useRevealKey(field.form, field.name);
  return { value, onChange: field.handleChange, error: issue?.message, revealKey };
}
