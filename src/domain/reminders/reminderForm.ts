import { z } from 'zod';

import type { ReminderCreate, ReminderRead } from '@/apis/generated';

import { createTextSchema, localTimeSchema } from '../fieldSchemas';
import { CHECK_IN_QUESTIONS, REMINDER_KINDS } from './occurrences';
import { buildRule, parseRule, REPEAT_MODES, WEEKDAY_CODES } from './repeatRule';

export const MAX_TITLE_LENGTH = 80;
export const MAX_SPEAK_TEXT_LENGTH = 300;
const MAX_INTERVAL_DAYS = 365;

const timingFieldsSchema = z.object({
  time_local: localTimeSchema,
  start_date: z.iso.date('Choose a date.'),
  mode: z.enum(REPEAT_MODES),
  weekdays: z.array(z.enum(WEEKDAY_CODES)),
  intervalDays: z.string().trim(),
  endDate: z.string().nullable(),
  /** The saved rule, which the mode `custom` keeps. */
  savedRule: z.string(),
});

type TimingFields = z.infer<typeof timingFieldsSchema>;
export type ReminderTiming = Pick<ReminderRead, 'time_local' | 'start_date' | 'rrule'>;

export function hasEndDate(mode: TimingFields['mode']): boolean {
  return mode !== 'once' && mode !== 'custom';
}

function checkRepeat(fields: TimingFields, context: z.RefinementCtx): void {
  const { mode, weekdays, intervalDays, endDate, start_date } = fields;
  const addIssue = (field: keyof TimingFields, message: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });

  if (mode === 'weekdays' && weekdays.length === 0)
    addIssue('weekdays', 'Choose at least one day.');
  const dayCount = /^\d+$/.test(intervalDays) ? Number(intervalDays) : 0;
  if (mode === 'interval' && (dayCount < 2 || dayCount > MAX_INTERVAL_DAYS)) {
    addIssue('intervalDays', `Enter a whole number from 2 to ${MAX_INTERVAL_DAYS}.`);
  }
  if (hasEndDate(mode) && endDate !== null && endDate < start_date) {
    addIssue('endDate', "The last day can't be before the first day.");
  }
}

function buildTiming(fields: TimingFields): ReminderTiming {
  const { time_local, start_date, savedRule } = fields;
  const rule = buildRule({ ...fields, intervalDays: Number(fields.intervalDays) }, start_date);
  return { time_local, start_date, rrule: rule ?? savedRule };
}

/** The part of the form that the preview needs. */
export const reminderTimingSchema = timingFieldsSchema
  .superRefine(checkRepeat)
  .transform(buildTiming);

export const reminderFormSchema = timingFieldsSchema
  .extend({
    title: createTextSchema(MAX_TITLE_LENGTH).min(1, 'Give the reminder a title.'),
    speak_text: createTextSchema(MAX_SPEAK_TEXT_LENGTH),
    kind: z.enum(REMINDER_KINDS),
    questions: z.array(z.enum(CHECK_IN_QUESTIONS)),
    enabled: z.boolean(),
  })
  .superRefine(checkRepeat)
  .refine(({ kind, questions }) => kind !== 'checkin' || questions.length > 0, {
    path: ['questions'],
    message: 'Choose at least one question.',
  })
  .transform(
    (values) =>
      ({
        ...buildTiming(values),
        title: values.title,
        speak_text: values.speak_text,
        kind: values.kind,
        questions: values.kind === 'checkin' ? values.questions : null,
        enabled: values.enabled,
      }) satisfies ReminderCreate,
  );

export type ReminderFormValues = z.input<typeof reminderFormSchema>;
export type ReminderDraft = z.output<typeof reminderFormSchema>;

/** Returns the values of `reminder`, or those of a new daily medication from `startDate`. */
export function buildFormValues(
  reminder: ReminderRead | undefined,
  startDate: string,
): ReminderFormValues {
  const savedRule = reminder?.rrule ?? 'FREQ=DAILY';
  const start_date = reminder?.start_date ?? startDate;
  const repeat = parseRule(savedRule, start_date);
  return {
    ...repeat,
    intervalDays: String(repeat.intervalDays),
    savedRule,
    start_date,
    time_local: reminder?.time_local ?? '09:00',
    title: reminder?.title ?? '',
    speak_text: reminder?.speak_text ?? '',
    kind: reminder?.kind ?? 'medication',
    questions: reminder?.questions ?? [...CHECK_IN_QUESTIONS],
    enabled: reminder?.enabled ?? true,
  };
}
