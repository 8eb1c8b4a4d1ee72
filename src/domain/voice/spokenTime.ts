import { casual as chrono, type ParsedResult } from 'chrono-node';

import { addDays, formatLocalDate, getLocalDate, toInstant, toZonedTime } from '../time';
import { convertNumberWords, normalizeUtterance } from './normalizeUtterance';
import { matchAny, MONTH } from './patterns';

export interface Moment {
  now: number;
  timezone: string;
}

export interface SpokenTime {
  /** YYYY-MM-DD, when a day was named. */
  date: string | null;
  /** The readings of a named clock time as HH:mm, most likely first: "at 8" has two. */
  times: string[];
  /** The utterance without its date and time phrases. */
  remainder: string;
}

const DAY_OF_MONTH = new RegExp(
  `(?<!${MONTH} )\\b(?:on )?the (\\d\\d?)(?:st|nd|rd|th)\\b(?! (?:of )?${MONTH}| (?:floor|time))`,
  'i',
);
const DEFINITE_COMPONENTS = ['day', 'weekday', 'hour'] as const;
/** chrono reads "the day" as "in one day", and a duration as the time at which it ends. */
const NOT_A_POINT_IN_TIME = /^(right )?now$|^for |^the (day|week|month|year)$|\b(sec|min|hour)/i;
const PART_OF_DAY = /\b(?:in the|this|at) (?:morning|afternoon|evening|night)\b|\btonight\b/gi;
const PERIOD_OF_DAYS = matchAny(
  '(?:this|next|last|the|my) (?:\\w+ )?(?:weeks?|weekend|months?|year)',
  '\\d+ day|(?:few|couple of|next \\d+) days',
);
const UNRESOLVED_DAY = matchAny(
  '\\d+(?:st|nd|rd|th|/\\d+)|\\d+ (?:days|weeks|months|years)',
  `(?:in|for) ${MONTH}`,
  'christmas|easter|thanksgiving|halloween|hanukkah|passover|new years?|birthday|anniversary|holidays?',
  '(?:valentine|mother|father|memorial|labor|veteran|patrick|president|independence)s? day',
);
const EVENING_OR_AFTERNOON = /\b(afternoon|evening|tonight|night)\b/i;

/** Rewrites the spoken forms that chrono does not read. */
function convertSpokenForms(utterance: string): string {
  return convertNumberWords(utterance)
    .replace(/\btom+or+ow('?s)?\b/gi, 'tomorrow')
    .replace(/\b([ap])\.m\.?/gi, '$1m')
    .replace(/\b(?:the )?day after tomorrow\b/i, 'in 2 days')
    .replace(/\b(?:the )?day before yesterday\b/i, '2 days ago')
    .replace(/\b(\d+ days?|a week|\d+ weeks?) from (?:today|now)\b/i, 'in $1')
    .replace(/\bafter today\b/i, 'tomorrow')
    .replace(/\bhalf past (\d\d?)\b/i, '$1:30')
    .replace(/\b(?:a )?quarter (?:past|after) (\d\d?)\b/i, '$1:15')
    .replace(/\b(?:a )?quarter (?:to|of|till) (\d\d?)\b/i, (_match, hour) => `${hour - 1 || 12}:45`)
    .replace(/\b(at \d\d?) ([0-5]\d)\b/i, '$1:$2')
    .replace(/\b(?:at )?(\d\d?) o'? ?clock\b/i, 'at $1:00')
    .replace(/\bfor (\d\d?(?::\d\d)?)(?= ?[ap]m\b|\W*$| to\b| tomorrow| today| tonight)/i, 'at $1');
}

function formatTwoDigits(value: number | null): string {
  return String(value ?? 0).padStart(2, '0');
}

function listTimeReadings({ start, text }: ParsedResult, utterance: string): string[] {
  const hour = start.get('hour') ?? 0;
  const formatReading = (readingHour: number): string =>
    `${formatTwoDigits(readingHour)}:${formatTwoDigits(start.get('minute'))}`;
  const morningHour = hour % 12;
  if (/\d ?[ap]m\b|noon$|midnight/i.test(text) || hour > 12) return [formatReading(hour)];
  if (/\bmorning\b/i.test(utterance)) return [formatReading(morningHour)];
  // Nobody means 3 in the morning by "at 3".
  if (EVENING_OR_AFTERNOON.test(utterance) || morningHour < 7) {
    return [formatReading(morningHour + 12)];
  }
  return [formatReading(morningHour), formatReading(morningHour + 12)];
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
  const dayOfMonth = DAY_OF_MONTH.exec(text);
  const textWithoutDay = text.replace(DAY_OF_MONTH, '');
  const results = chrono
    .parse(textWithoutDay, reference, {
      forwardDate: !/\b(last|ago|yesterday|did|was)\b/i.test(text),
    })
    .filter(({ start }) => DEFINITE_COMPONENTS.some((component) => start.isCertain(component)))
    .filter((result) => !NOT_A_POINT_IN_TIME.test(result.text));
  const day = results.find(({ start }) => start.isCertain('day') || start.isCertain('weekday'));
  const clockTime = results.find(({ start }) => start.isCertain('hour'));
  const date =
    day &&
    [day.start.get('year'), day.start.get('month'), day.start.get('day')].map(formatTwoDigits);

  return {
    date: dayOfMonth
      ? findNextDayOfMonth(Number(dayOfMonth[1]), getLocalDate(now, timezone))
      : (date?.join('-') ?? null),
    times: clockTime ? listTimeReadings(clockTime, text) : [],
    remainder: results
      .reduce((remainder, result) => remainder.replace(result.text, '\0'), textWithoutDay)
      .replace(/(?:\b(?:on|at|for|by|in the|this|around)\s+)*\0/gi, '')
      .replace(PART_OF_DAY, ''),
  };
}

/** Returns the first instant after `now` that is one of `times` on one of `dates`. */
export function findNextInstant(dates: string[], times: string[], moment: Moment): number | null {
  const instants = dates.flatMap((date) =>
    times.map((time) => toInstant(date, time, moment.timezone)),
  );
  return instants.find((instant) => instant > moment.now) ?? null;
}

/** Returns the one day that a question is about (today by default), or null for a longer period. */
export function resolveAskedDate(utterance: string, moment: Moment): string | null {
  const text = normalizeUtterance(utterance).replace(
    /\b(of|and|date) (the )?(week|month|year)\b/g,
    '',
  );
  const today = getLocalDate(moment.now, moment.timezone);
  if (/\blast night\b/.test(text)) return addDays(today, -1);
  if (PERIOD_OF_DAYS.test(text)) return null;
  const { date } = parseSpokenTime(utterance, moment);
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
