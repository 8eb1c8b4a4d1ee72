import {
  buildRule,
  WEEKDAY_CODES,
  WEEKDAY_NAMES,
  type WeekdayCode,
} from '../../reminders/repeatRule';
import { addDays, formatLocalDate, getLocalDate, MINUTE_MS, SECOND_MS } from '../../time';
import { parseDuration } from '../parseDuration';
import { MONTH, WEEKDAY } from '../patterns';
import { convertSpokenNumbers } from '../spokenForms';
import {
  findNextInstant,
  OCCASION,
  listDaytimeReadings,
  parseSpokenTime,
  type Moment,
} from '../spokenTime';
import { capitalizeFirstLetter } from './phrases';

const MAX_TITLE_LENGTH = 80;

const RELATIVE_TIME =
  /\b(?:in|after) (?:about )?(?:(?:[\d.]+|an?|half|quarter|couple|of|and)[ -]+)+(?:hours?|minutes?|mins?)(?: and (?:a half|\d+ minutes?))?|\b(?:\d+|an?) (?:hours?|minutes?) from now/i;
const DAILY_REPEAT = /\b(?:daily|(?:every|each) ?(?:day|(morning|afternoon|evening|night)))\b/i;
const WEEKLY_REPEAT = new RegExp(
  `\\b(?:(?:every|each) ${WEEKDAY}|(?:on )?\\w+days(?<=${WEEKDAY}))(?:(?:,|,? and|) ${WEEKDAY})*|\\b(?:every weekday|on weekdays)`,
  'i',
);
const OTHER_REPEAT = /\b(?:every(?!one|thing|body)|each|weekly|monthly|hourly|twice a|times a)\b/i;
const SEVERAL_TIMES = /\bat \d[\d:]*(?: ?[ap]\.?m\.?)?,? and (?:again )?(?:at )?\d/i;
const LIMITED_REPEAT =
  /\b(?:until|till|except|this week|for (?:a|\d+|the next \w*) ?(?:days?|weeks?|months?))\b/i;
const UNRESOLVED_DATE = new RegExp(
  `\\b(?:on (?:my |st\\.? )?${OCCASION}|next (?:month|year)|in (?:${MONTH}|(?:a|\\d+) (?:months?|years?)))\\b`,
  'i',
);
const TITLE_START =
  /^.*?\b(?:remind(?:er|ers|ed|ing)?|forget(?:ting)?|remember|memory|notif(?:y|ied|ication)|alert(?:ed)?|note(?: to self)?|memo|tell|let me know|heads up|prompt|nudge|ping|warn)\b/i;
const TITLE_FILLER =
  /^(?:[\s,:.]|(?:me|myself|us|to|that|about|of|for|later|please|again|set(?= to| for)|(?:remind|alert)(?= me| us)|(?:it )?is|so i don'?t forget|when it'?s time|i (?:need|have) to)\b)+/i;
const CALENDAR_ENTRY =
  /\b(?:add|put) (.+?) (?:to|on|in) my (?:calendar|schedule|(?:list of )?reminders?)/i;
const VAGUE_TITLE =
  /^(?:(?:do|get) )?(?:something|this|that|it|that thing)?(?: done| later| in a ?while)?$/i;
const SECOND_PERSON: Record<string, string> = {
  my: 'your',
  me: 'you',
  myself: 'yourself',
  'i am': 'you are',
  'i was': 'you were',
  i: 'you',
};

export interface ReminderRequest {
  title: string | null;
  /** The first occurrence; null when no time was given or it has passed. */
  dueAt: number | null;
  hasTime: boolean;
  /** A day was named that cannot be resolved, such as "on Easter". */
  hasUnresolvedDate: boolean;
  /** Empty for a one-off, and null for a repetition that voice cannot create. */
  weekdays: WeekdayCode[] | null;
}

function extractTitle(text: string): string | null {
  const title = (CALENDAR_ENTRY.exec(text)?.[1] ?? text.replace(TITLE_START, ''))
    .replace(TITLE_FILLER, '')
    .replace(/(?:[\s,.!?]|\b(?:please|thanks|thank you|for me|later|at|on)\b)+$/i, '')
    .replace(/\s+/g, ' ')
    .replace(
      /\b(?:my|me|myself|i am|i was|i(?!['’]m))\b/gi,
      (word) => SECOND_PERSON[word.toLowerCase()] ?? word,
    );
  if (VAGUE_TITLE.test(title)) return null;
  return capitalizeFirstLetter([...title].slice(0, MAX_TITLE_LENGTH).join('').trim());
}

function parseWeekdays(text: string): WeekdayCode[] | null {
  const isDaily = DAILY_REPEAT.test(text);
  const phrase = WEEKLY_REPEAT.exec(text)?.[0].toLowerCase();
  if (SEVERAL_TIMES.test(text) || ((isDaily || phrase) && LIMITED_REPEAT.test(text))) return null;
  if (isDaily) return [...WEEKDAY_CODES];
  if (!phrase) return OTHER_REPEAT.test(text) ? null : [];
  if (phrase.includes('weekday')) return WEEKDAY_CODES.slice(0, 5);
  return WEEKDAY_CODES.filter((code) => phrase.includes(WEEKDAY_NAMES[code].toLowerCase()));
}

function listCandidateDates(firstDate: string, weekdays: WeekdayCode[]): string[] {
  const names = weekdays.map((code) => WEEKDAY_NAMES[code]);
  return Array.from({ length: 8 }, (_, index) => addDays(firstDate, index)).filter(
    (date) => names.length === 0 || names.includes(formatLocalDate(date, 'dddd')),
  );
}

export function parseReminderRequest(utterance: string, moment: Moment): ReminderRequest {
  const text = convertSpokenNumbers(utterance);
  const weekdays = parseWeekdays(text);
  const delayS = parseDuration(RELATIVE_TIME.exec(text)?.[0] ?? '');
  const { date, times, remainder } = parseSpokenTime(
    text
      .replace(RELATIVE_TIME, '')
      .replace(DAILY_REPEAT, (_match, partOfDay) => (partOfDay ? `in the ${partOfDay}` : ''))
      .replace(WEEKLY_REPEAT, ''),
    moment,
  );
  const dates =
    date && !weekdays?.length
      ? [date]
      : listCandidateDates(date ?? getLocalDate(moment.now, moment.timezone), weekdays ?? []);
  const dueAt = delayS
    ? Math.round((moment.now + Math.max(delayS * SECOND_MS, MINUTE_MS)) / MINUTE_MS) * MINUTE_MS
    : findNextInstant(dates, listDaytimeReadings(times), moment);
  return {
    title: extractTitle(remainder),
    dueAt,
    hasTime: !!delayS || times.length > 0,
    hasUnresolvedDate: date === null && UNRESOLVED_DATE.test(text),
    weekdays,
  };
}

export function buildWeekdayRule(weekdays: WeekdayCode[], startDate: string): string {
  const repeatingMode = weekdays.length === WEEKDAY_CODES.length ? 'daily' : 'weekdays';
  const mode = weekdays.length === 0 ? 'once' : repeatingMode;
  return String(buildRule({ mode, weekdays, intervalDays: 1, endDate: null }, startDate));
}
