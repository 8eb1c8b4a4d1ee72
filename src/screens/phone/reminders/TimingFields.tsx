import type { ReactNode } from 'react';

import type { ChipOption } from '@/components/ChipGroup';
import type { AppForm } from '@/components/form/useAppForm';
import { hasEndDate, type ReminderFormValues } from '@/domain/reminders/reminderForm';
import {
  parseRule,
  SHORTEST_MONTH_DAY_COUNT,
  WEEKDAY_CODES,
  WEEKDAY_NAMES,
  type RepeatMode,
} from '@/domain/reminders/repeatRule';
import { addDays } from '@/domain/time';

const MODE_OPTIONS: ChipOption<RepeatMode>[] = [
  { value: 'once', label: 'Once' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekdays', label: 'Weekly' },
  { value: 'interval', label: 'Every few days' },
  { value: 'monthly', label: 'Monthly' },
];
const CUSTOM_MODE_OPTIONS = [...MODE_OPTIONS, { value: 'custom', label: 'Custom, as saved' }];
const WEEKDAY_OPTIONS = WEEKDAY_CODES.map((value) => ({
  value,
  label: WEEKDAY_NAMES[value].slice(0, 3),
  accessibilityLabel: WEEKDAY_NAMES[value],
}));

interface TimingFieldsProps {
  form: AppForm<ReminderFormValues>;
  values: ReminderFormValues;
  today: string;
}

function getMonthlyHint(startDate: string): string {
  const monthDay = Number(startDate.slice(-2));
  const fallback = monthDay > SHORTEST_MONTH_DAY_COUNT ? ', or the last day of a shorter one' : '';
  return `Repeats on day ${monthDay} of each month${fallback}.`;
}

export function TimingFields({ form, values, today }: TimingFieldsProps): ReactNode {
  const { mode, start_date: startDate } = values;
  const saved = form.options.defaultValues ?? values;
  const hasCustomRule = parseRule(saved.savedRule, saved.start_date).mode === 'custom';
  const firstRemainingDate = startDate > today ? startDate : today;

  return (
    <>
      <form.AppField name="time_local">{(field) => <field.Time label="Time" />}</form.AppField>
      <form.AppField name="mode">
        {(field) => (
          <field.Chips
            label="Repeat"
            options={hasCustomRule ? CUSTOM_MODE_OPTIONS : MODE_OPTIONS}
          />
        )}
      </form.AppField>
      {mode === 'weekdays' && (
        <form.AppField name="weekdays">
          {(field) => <field.MultiChips label="On these days" options={WEEKDAY_OPTIONS} />}
        </form.AppField>
      )}
      {mode === 'interval' && (
        <form.AppField name="intervalDays">
          {(field) => (
            <field.Text
              label="Every how many days"
              hint="2 is every other day."
              inputMode="numeric"
            />
          )}
        </form.AppField>
      )}
      <form.AppField name="start_date">
        {(field) => (
          <field.Date
            label={mode === 'once' ? 'Date' : 'First day'}
            hint={mode === 'monthly' ? getMonthlyHint(startDate) : undefined}
          />
        )}
      </form.AppField>
      {hasEndDate(mode) && (
        <form.AppField name="endDate">
          {(field) => (
            <field.OptionalDate
              label="Last day"
              addLabel="Add an end date"
              defaultDate={addDays(firstRemainingDate, 6)}
              minDate={startDate}
            />
          )}
        </form.AppField>
      )}
    </>
  );
}
