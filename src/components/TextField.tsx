import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { COLORS } from '@/config/tokens';

import { AppText, MAX_FONT_SCALE } from './AppText';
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
  revealKey,
  className,
  characterLimit,
  ...inputProps
}: TextFieldProps): ReactElement {
  const characterCount = [...(inputProps.value ?? '')].length;
  const counter = characterLimit !== undefined && (
    <AppText
      accessibilityLabel={`${characterCount} of ${characterLimit} characters`}
      variant="caption"
      color={characterCount > characterLimit ? 'red' : 'muted'}
    >
      {characterCount}/{characterLimit}
    </AppText>
  );
  return (
    <FieldFrame
      label={label}
      labelAccessory={counter}
      hint={hint}
      error={error}
      revealKey={revealKey}
      className={className}
    >
      <TextInput
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        cursorColor={COLORS.ink}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={mergeClassNames(
          getInputBoxClasses(error),
          'py-3 font-medium text-[16px] text-ink placeholder:text-muted',
          inputProps.multiline && 'min-h-28',
        )}
        {...inputProps}
      />
    </FieldFrame>
  );
}
