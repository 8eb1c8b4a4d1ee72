import { useEffect, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { ChipGroup, MultiChipGroup, type ChipGroupProps } from '../ChipGroup';
import {
  DateField,
  OptionalDateField,
  TimeField,
  type DateTimeFieldProps,
  type OptionalDateFieldProps,
} from '../DateTimeField';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { TextField, type TextFieldProps } from '../TextField';
import { useFieldBinding } from './useFieldBinding';

type Unbound<TProps> = Omit<TProps, 'value' | 'onChange' | 'error' | 'revealKey'>;
type ChipValue = string | number;

function FormText(props: Unbound<TextFieldProps>): ReactElement {
  const { onChange, ...binding } = useFieldBinding<string>();
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (binding.revealKey > 0) inputRef.current?.focus();
  }, [binding.revealKey]);
  return <TextField ref={inputRef} {...props} {...binding} onChangeText={onChange} />;
}

function FormChips(props: Unbound<ChipGroupProps<ChipValue>>): ReactElement {
  return <ChipGroup {...props} {...useFieldBinding<ChipValue>()} />;
}

function FormMultiChips(props: Unbound<ChipGroupProps<ChipValue>>): ReactElement {
  return <MultiChipGroup {...props} {...useFieldBinding<ChipValue[]>()} />;
}

function FormSwitch(props: Unbound<SwitchRowProps>): ReactElement {
  const { value, onChange } = useFieldBinding<boolean>();
  return <SwitchRow {...props} value={value} onChange={onChange} />;
}

function FormDate(props: Unbound<DateTimeFieldProps>): ReactElement {
  return <DateField {...props} {...useFieldBinding<string>()} />;
}

function FormOptionalDate(props: Unbound<OptionalDateFieldProps>): ReactElement {
  return <OptionalDateField {...props} {...useFieldBinding<string | null>()} />;
}

function FormTime(props: Unbound<DateTimeFieldProps>): ReactElement {
  return <TimeField {...props} {...useFieldBinding<string>()} />;
}

export const FORM_FIELDS = {
  Text: FormText,
  Chips: FormChips,
  MultiChips: FormMultiChips,
  Switch: FormSwitch,
  Date: FormDate,
  OptionalDate: FormOptionalDate,
  Time: FormTime,
};
