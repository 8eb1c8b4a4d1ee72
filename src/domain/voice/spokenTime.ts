import { casual, type ParsedResult } from 'chrono-node';

import { addDays, formatLocalDate, getLocalDate, toInstant, toZonedTime } from '../time';
import { normalizeUtterance } from './normalizeUtterance';
import { HOLIDAY, matchAny, MONTH, WEEKDAY } from './patterns';
import { convertSpokenForms } from './spokenForms';

export interface Moment {
  now: number;
  timezone: string;
}

export interface SpokenTime {
  /** YYYY-MM-DD, when a day was named. */
  date: string | null;
  /** Whether different days were named, as in "today and Friday". */
  isDateAmbiguous: boolean;
  /** The readings of a named clock time as HH:mm, earliest first: "at 8" has two. */
  times: string[];
  /** The utterance without the phrases that gave `date` and `times`. */
  remainder: string;
}

const DAY_OF_MONTH = new RegExp(
  `(?<!${MONTH} )\\b(?:on )?the (\\d\\d?)(?:st|nd|rd|th)\\b(?! (?:of )?${MONTH}| (?:floor|time))`,
  'i',
);
const DEFINITE_COMPONENTS = ['day', 'weekday', 'hour'] as const;
/** chrono reads "the day" as "in one day", and a duration as the time at which it ends. */
const NOT_A_POINT_IN_TIME = /^(right )?now$|^for |^the (day|week|month|year)$|\b(sec|min|hour)/i;
/** chrono reads "call May", "the sun" and "the 6 o'clock news" as dates and times. */
const NOT_A_DATE = new RegExp(`^(?:${MONTH}|sun|sat|wed|\\d+ o'? ?clock)\\W*$`, 'i');
const PART_OF_DAY = new RegExp(
  `(?:\\b(?:in the|this|at)|(?<=\\btomorrow|${WEEKDAY}|\\0)) (morning|afternoon|evening|night)\\b|\\bto(night)\\b`,
  'gi',
);
const DAWN_HOUR = 5;
const PERIOD_OF_DAYS = matchAny(
  '(?:this|next|last|the|my) (?:\\w+ )?(?:weeks?|weekend|months?|year)',
  '(?:month|year) (?:is|comes|was) (?:next|last)',
  `(?<!(?:day|week) )(?:after|before|until) (?:next )?${WEEKDAY}`,
  '\\d+ day|(?:few|couple of|next \\d+) days',
);
export const OCCASION = `(?:${HOLIDAY}|birthday|anniversary|holiday)s?`;
const UNRESOLVED_DAY = matchAny(
  '\\d+(?:st|nd|rd|th|/\\d+)|\\d+ (?:days|weeks|months|years)',
  `(?:in|for) ${MONTH}`,
  OCCASION,
);

const chrono = casual.clone();
// As the first refiner, it runs before a month or weekday is merged with a clock time.
chrono.refiners.unshift({
  refine: (_context, results) => results.filter(({ text }) => !NOT_A_DATE.test(text)),
});

function formatTwoDigits(value: number | null): string {
  return String(value ?? 0).padStart(2, '0');
}

function findPartOfDay(text: string): string | undefined {
  const [match] = [...text.matchAll(PART_OF_DAY)];
  return (match?.[1] ?? match?.[2])?.toLowerCase();
}

function listTimeReadings({ start, text }: ParsedResult, partOfDay: string | undefined): string[] {
  const hour = start.get('hour') ?? 0;
  const formatReading = (readingHour: number): string =>
    `${formatTwoDigits(readingHour)}:${formatTwoDigits(start.get('minute'))}`;
  const morningHour = hour % 12;
  if (/midnight/i.test(text)) return ['00:00'];
  if (/\d ?[ap]m\b|\bnoon/i.test(text)) return [formatReading(hour)];
  if (partOfDay === 'morning' || (partOfDay === 'night' && morningHour < DAWN_HOUR)) {
    return [formatReading(morningHour)];
  }
  if (partOfDay || hour > 12) return [formatReading(morningHour + 12)];
  return [formatReading(morningHour), formatReading(morningHour + 12)];
}

/** Drops an unlikely reading: except for an alarm, nobody means 3 in the morning by "at 3". */
export function listDaytimeReadings(times: string[]): string[] {
  return times.length > 1 ? times.filter((time) => time >= '07:00') : times;
}

function formatResultDate({ start }: ParsedResult): string {
  return [start.get('year'), start.get('month'), start.get('day')].map(formatTwoDigits).join('-');
}

function findNextDayOfMonth(dayOfMonth: number, today: string): string | null {
  const dates = Array.from({ length: 62 }, (_, index) => addDays(today, index));
  return dates.find((date) => Number(date.slice(-2)) === dayOfMonth) ?? null;
}

export function parseSpokenTime(utterance: string, { now, timezone }: Moment): SpokenTime {
  const text = convertSpokenForms(utterance);
  // chrono computes in the device's zone, so it is given the tablet's date as a device-zone date.
  const wallClock = toZonedTime(now, timezone);
  const reference = new Date(wallClock.year(), wallClock.month(), wallClock.date());
  const today = getLocalDate(now, timezone);
  const dayOfMonth = DAY_OF_MONTH.exec(text);
  const textWithoutDay = text.replace(DAY_OF_MONTH, '');
  const results = chrono
    .parse(textWithoutDay, reference, {
      forwardDate: !/\b(last|ago|yesterday|did|was)\b/i.test(text),
    })
    .filter(({ start }) => DEFINITE_COMPONENTS.some((component) => start.isCertain(component)))
    .filter((result) => !NOT_A_POINT_IN_TIME.test(result.text));
  const clockTime = results.find(({ start }) => start.isCertain('hour'));
  const days = results.filter(({ start }) => start.isCertain('day') || start.isCertain('weekday'));
  // Another day or time belongs to the subject: "on Monday at 9, about Friday's party".
  const day = days.find((result) => result === clockTime) ?? days[0];
  const dates = [
    dayOfMonth && findNextDayOfMonth(Number(dayOfMonth[1]), today),
    ...[day, ...days].map((result) => result && formatResultDate(result)),
  ].filter((date) => typeof date === 'string');
  const partOfDay = findPartOfDay(text);
  const times = clockTime ? listTimeReadings(clockTime, partOfDay) : [];
  const [date = null] = dates;
  const isAfterMidnight =
    /\bat (?:midnight|(?:12|[1-4])\b)/i.test(text) &&
    (partOfDay === 'night' || /midnight/i.test(text)) &&
    times.some((time) => Number(time.slice(0, 2)) < DAWN_HOUR) &&
    (date !== today || wallClock.hour() >= DAWN_HOUR);

  return {
    date: date && isAfterMidnight ? addDays(date, 1) : date,
    isDateAmbiguous: new Set(dates.map((other) => formatLocalDate(other, 'dddd'))).size > 1,
    times,
    remainder: results
      .filter((result) => result === day || result === clockTime)
      .reduce((remainder, result) => remainder.replace(result.text, '\0'), textWithoutDay)
      .replace(PART_OF_DAY, '')
      .replace(/(?:\b(?:on|at|for|by|in the|this|around)\s+)*\0/gi, ''),
  };
}

/** Returns the first instant after `now` that is one of `times` on one of `dates`. */
export function findNextInstant(dates: string[], times: string[], moment: Moment): number | null {
  const instants = dates.flatMap((date) =>
    times.map((time) => toInstant(date, time, moment.timezone)),
  );
  return instants.find((instant) => instant > moment.now) ?? null;
}

/** Returns the one day that a question is about (today by default), or null for any other period. */
export function resolveAskedDate(utterance: string, moment: Moment): string | null {
  const text = normalizeUtterance(utterance).replace(
    /\b(of|and|date) (the )?(week|month|year)\b/g,
    '',
  );
  const today = getLocalDate(moment.now, moment.timezone);
  if (/\blast night\b/.test(text)) return addDays(today, -1);
  if (PERIOD_OF_DAYS.test(text)) return null;
  const { date, isDateAmbiguous } = parseSpokenTime(utterance, moment);
  if (isDateAmbiguous) return null;
  return date ?? (UNRESOLVED_DAY.test(text) ? null : today);
}

/** Returns "today", "tomorrow", "yesterday" or "on Friday, March 5". */
export function formatSpokenDate(date: string, { now, timezone }: Moment): string {
  const today = getLocalDate(now, timezone);
  if (date === today) return 'today';
  if (date === addDays(today, 1)) return 'tomorrow';
  if (date === addDays(today, -1)) return 'yesterday';
  return `on ${formatLocalDate(date, 'dddd, MMMM D')}`;
}
