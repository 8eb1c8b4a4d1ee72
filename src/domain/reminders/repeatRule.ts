import { formatLocalDate } from '@/domain/time';

export const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'] as const;
export type WeekdayCode = (typeof WEEKDAY_CODES)[number];

export const WEEKDAY_NAMES: Record<WeekdayCode, string> = {
  MO: 'Monday',
  TU: 'Tuesday',
  WE: 'Wednesday',
  TH: 'Thursday',
  FR: 'Friday',
  SA: 'Saturday',
  SU: 'Sunday',
};

export const SHORTEST_MONTH_DAY_COUNT = 28;

/** `custom` is a rule that was made through the API and that the form cannot express. */
export const REPEAT_MODES = ['once', 'daily', 'weekdays', 'interval', 'monthly', 'custom'] as const;
export type RepeatMode = (typeof REPEAT_MODES)[number];

export interface Repeat {
  mode: RepeatMode;
  weekdays: WeekdayCode[];
  intervalDays: number;
  endDate: string | null;
}

function buildMonthlyRule(startDate: string): string {
  const monthDay = Number(startDate.slice(-2));
  if (monthDay <= SHORTEST_MONTH_DAY_COUNT) return 'FREQ=MONTHLY';
  // RFC 5545 skips a month that lacks the date. The last candidate that exists never skips a dose.
  const candidates = [28, 29, 30, 31].filter((day) => day <= monthDay);
  return `FREQ=MONTHLY;BYMONTHDAY=${candidates.join(',')};BYSETPOS=-1`;
}

function sortWeekdays(weekdays: readonly string[]): WeekdayCode[] {
  return WEEKDAY_CODES.filter((code) => weekdays.includes(code));
}

/** Returns the RFC 5545 rule for `repeat`, or null for the mode `custom`. */
export function buildRule(repeat: Repeat, startDate: string): string | null {
  const until = repeat.endDate ? `;UNTIL=${repeat.endDate.replaceAll('-', '')}` : '';
  switch (repeat.mode) {
    case 'once':
      return 'FREQ=DAILY;COUNT=1';
    case 'daily':
      return `FREQ=DAILY${until}`;
    case 'weekdays':
      return `FREQ=WEEKLY;BYDAY=${sortWeekdays(repeat.weekdays).join(',')}${until}`;
    case 'interval':
      return `FREQ=DAILY;INTERVAL=${repeat.intervalDays}${until}`;
    case 'monthly':
      return `${buildMonthlyRule(startDate)}${until}`;
    case 'custom':
      return null;
  }
}

/** The inverse of `buildRule`. A rule that `buildRule` would not reproduce is `custom`. */
export function parseRule(rule: string, startDate: string): Repeat {
  const until = /UNTIL=(\d{4})(\d{2})(\d{2})$/.exec(rule);
  const fields = {
    weekdays: sortWeekdays(/BYDAY=([A-Z,]+)/.exec(rule)?.[1]?.split(',') ?? []),
    intervalDays: Number(/INTERVAL=(\d+)/.exec(rule)?.[1] ?? 2),
    endDate: until ? until.slice(1).join('-') : null,
  };
  const mode = REPEAT_MODES.find((mode) => buildRule({ ...fields, mode }, startDate) === rule);
  return { ...fields, mode: mode ?? 'custom' };
}

/** Describes a rule for a list row: "daily", "Mon, Thu", "every 3 days until Mar 1". */
export function describeRule(rule: string, startDate: string): string {
  const repeat = parseRule(rule, startDate);
  const weekdayNames = repeat.weekdays.map((code) => WEEKDAY_NAMES[code].slice(0, 3));
  const description = {
    once: 'once',
    daily: 'daily',
    weekdays: weekdayNames.length === WEEKDAY_CODES.length ? 'daily' : weekdayNames.join(', '),
    interval: `every ${repeat.intervalDays} days`,
    monthly: 'monthly',
    custom: 'custom repeat',
  }[repeat.mode];
  return repeat.endDate
    ? `${description} until ${formatLocalDate(repeat.endDate, 'MMM D')}`
    : description;
}
