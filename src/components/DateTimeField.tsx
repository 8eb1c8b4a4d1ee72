import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/hooks/useServices';

import { AppText } from './AppText';
import { FieldFrame, getInputBoxClasses, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { mergeClassNames } from './mergeClassNames';
import { Touchable } from './Touchable';

export interface DateTimeFieldProps extends FieldProps {
  /** A wall-clock value with no zone: `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  onChange: (value: string) => void;
  minDate?: string;
}

function PickerBox({
  mode,
  label,
  error,
  value,
  onChange,
  minDate,
}: DateTimeFieldProps & { mode: 'date' | 'time' }): ReactElement {
  const { DateTimeInput } = useServices();
  return (
    <View className={mergeClassNames(getInputBoxClasses(error), 'shrink grow justify-center')}>
      <DateTimeInput
        mode={mode}
        label={label}
        value={value}
        minDate={minDate}
        onChange={onChange}
      />
    </View>
  );
}

export function DateField(props: DateTimeFieldProps): ReactElement {
  return (
    <FieldFrame {...props}>
      <PickerBox mode="date" {...props} />
    </FieldFrame>
  );
}

export function TimeField(props: DateTimeFieldProps): ReactElement {
  return (
    <FieldFrame {...props}>
      {/* The API serializes times as HH:mm:ss. */}
      <PickerBox mode="time" {...props} value={props.value.slice(0, 5)} />
    </FieldFrame>
  );
}

export interface OptionalDateFieldProps extends Omit<DateTimeFieldProps, 'value' | 'onChange'> {
  value: string | null;
  onChange: (value: string | null) => void;
  /** The text of the button shown while `value` is null, such as "Add an end date". */
  addLabel: string;
  /** The value that the button sets. */
  defaultDate: string;
}

export function OptionalDateField({
  value,
  addLabel,
  defaultDate,
  ...props
}: OptionalDateFieldProps): ReactElement {
  return (
    <FieldFrame {...props}>
      {value === null ? (
        <Touchable
          accessibilityLabel={addLabel}
          onPress={() => props.onChange(defaultDate)}
          className={mergeClassNames(
            getInputBoxClasses(props.error),
            'justify-center border-dashed',
          )}
        >
          <AppText color="muted">{addLabel}</AppText>
        </Touchable>
      ) : (
        <View className="flex-row items-center gap-2">
          <PickerBox mode="date" value={value} {...props} />
          <IconButton
            icon={X}
            label={`Clear ${props.label}`}
            onPress={() => props.onChange(null)}
          />
        </View>
      )}
    </FieldFrame>
  );
}
