import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Keyboard, Platform, Pressable, Text } from 'react-native';

import { COLORS } from '@/config/tokens';
import { formatLocalDate, formatLocalTime } from '@/domain/time';

import type { DateTimeInputProps } from './types';

/** A day without a daylight-saving change, so every time of day exists in the phone's zone. */
const TIME_REFERENCE_DATE = '2001-01-10';

/** The pickers exchange `Date` objects, used here only as wall-clock values in the phone's zone. */
export function NativeDateTimeInput({
  mode,
  label,
  value,
  minDate,
  onChange,
}: DateTimeInputProps): ReactElement {
  const isDate = mode === 'date';
  const pickerProps = {
    mode,
    value: dayjs(isDate ? `${value} 12:00` : `${TIME_REFERENCE_DATE} ${value}`).toDate(),
    minimumDate: isDate && minDate ? dayjs(minDate).toDate() : undefined,
    onValueChange: (_event: unknown, date: Date): void =>
      onChange(dayjs(date).format(isDate ? 'YYYY-MM-DD' : 'HH:mm')),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        themeVariant="light"
        accentColor={COLORS.upcomingText}
        style={{ alignSelf: 'flex-start' }}
      />
    );
  }

  const valueText = isDate ? formatLocalDate(value, 'ddd, MMM D, YYYY') : formatLocalTime(value);
  return (
    <Pressable
      role="button"
      accessibilityLabel={`${label}, ${valueText}`}
      className="min-h-12 justify-center active:opacity-60"
      onPress={() => {
        Keyboard.dismiss();
        DateTimePickerAndroid.open(pickerProps);
      }}
    >
      <Text className="font-medium text-base text-ink">{valueText}</Text>
    </Pressable>
  );
}
