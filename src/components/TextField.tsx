import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { COLORS } from '@/config/tokens';

import { AppText } from './AppText';
import { FieldFrame, getInputBoxClasses, type FieldProps } from './FieldFrame';
import { mergeClassNames } from './mergeClassNames';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Shows a character counter. Unlike `maxLength`, it does not truncate pasted text. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  className,
  characterLimit,
  ...inputProps
}: TextFieldProps): ReactElement {
  const characterCount = [...(inputProps.value ?? '')].length;
  return (
    <FieldFrame label={label} hint={hint} error={error} className={className}>
      <TextInput
        accessibilityLabel={label}
        cursorColor={COLORS.ink}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={mergeClassNames(
          getInputBoxClasses(error),
          'py-3 font-medium text-[16px] text-ink placeholder:text-muted',
          inputProps.multiline && 'min-h-28',
        )}
        {...inputProps}
      />
      {characterLimit !== undefined && (
        <AppText
          variant="caption"
          color={characterCount > characterLimit ? 'red' : 'muted'}
          className="absolute right-0 top-0"
        >
          {characterCount}/{characterLimit}
        </AppText>
      )}
    </FieldFrame>
  );
}
