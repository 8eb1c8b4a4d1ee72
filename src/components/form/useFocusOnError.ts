import { useStore } from '@tanstack/react-form';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { useFieldContext } from './formContexts';

/**
 * Returns the ref of an input that takes the focus when a submission leaves its field as the first
 * invalid one. Without it, Save appears to do nothing while the error is scrolled out of view.
 */
export function useFocusOnError(): RefObject<TextInput | null> {
  const { form, name } = useFieldContext<string>();
  const inputRef = useRef<TextInput>(null);
  const settledAttemptCount = useStore(form.store, (state) =>
    state.isSubmitting ? 0 : state.submissionAttempts,
  );

  const focusIfFirstInvalid = useEffectEvent(() => {
    const fieldNames = Object.keys(form.state.fieldMeta);
    const firstInvalidName = fieldNames.find((key) => form.getFieldMeta(key)?.errors.length);
    if (firstInvalidName === name) inputRef.current?.focus();
  });
  useEffect(() => {
    if (settledAttemptCount > 0) focusIfFirstInvalid();
  }, [settledAttemptCount]);

  return inputRef;
}
