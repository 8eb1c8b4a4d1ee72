import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldFrame } from '@/components/FieldFrame';
import { useFieldBinding } from '@/components/form/useFieldBinding';
import { mergeClassNames } from '@/components/mergeClassNames';
import { SIGN_IN_CODE_LENGTH } from '@/domain/account/schemas';

const LABEL = 'Sign-in code';

/** Six boxes under one transparent input, so that paste and autofill work. */
export function SignInCodeInput({ onComplete }: { onComplete: () => void }): ReactElement {
  const { value, error, onChange } = useFieldBinding<string>();

  function updateCode(text: string): void {
    // Text typed or pasted after a complete code starts a new one.
    const isAppended = value.length === SIGN_IN_CODE_LENGTH && text.startsWith(value);
    const digits = text.slice(isAppended ? value.length : 0).replace(/\D/g, '');
    onChange(digits.slice(0, SIGN_IN_CODE_LENGTH));
    if (digits.length >= SIGN_IN_CODE_LENGTH) onComplete();
  }

  return (
    <FieldFrame label={LABEL} error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={mergeClassNames(
                'h-16 flex-1 items-center justify-center rounded-control border-2',
                error ? 'border-red' : 'border-ink',
                index === value.length ? 'bg-yellow' : 'bg-surface',
              )}
            >
              <AppText variant="heading" hasTabularFigures maxFontSizeMultiplier={1.4}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          accessibilityLabel={LABEL}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          value={value}
          onChangeText={updateCode}
          // iOS sends no touches to a view whose opacity is under 0.01.
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
    </FieldFrame>
  );
}
