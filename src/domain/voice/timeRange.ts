import {
  addDays,
  formatTime,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toInstant,
} from '../time';
import { normalizeUtterance } from './normalizeUtterance';
import { parseDuration } from './parseDuration';
import { convertSpokenForms } from './spokenForms';
import { listDaytimeReadings, parseSpokenTime, type Moment } from './spokenTime';

/** A part of one day, from `startsAt` up to but not including `endsAt`. */
export interface TimeRange {
  startsAt: number;
  endsAt: number;
  /** Follows the day in a reply: "after 6:00 PM", "in the morning". */
  description: string;
}

interface RangeBound {
  instant: number;
  name: string;
}

const PARTS_OF_DAY = [
  { pattern: /\bmorning\b/, name: 'morning', start: '00:00', end: '12:00' },
  { pattern: /\bafternoon\b/, name: 'afternoon', start: '12:00', end: '18:00' },
  { pattern: /\b(evening|tonight|night)\b/, name: 'evening', start: '17:00', end: 'midnight' },
];
const NAMED_TIMES: Record<string, string> = {
  breakfast: '08:00',
  noon: '12:00',
  midday: '12:00',
  lunch: '12:00',
  dinner: '18:00',
  supper: '18:00',
  bed: '21:00',
  midnight: 'midnight',
};

const BOUND = `(?:at )?(\\d\\d?(?::\\d\\d)?(?: [ap]m)?|${Object.keys(NAMED_TIMES).join('|')})(?: ?time)?\\b(?![/:]| (?:days?|weeks?|hours?|minutes?))`;
/** The connecting word is optional, since normalizing removes the hyphen of "2-4". */
const TWO_BOUNDS = new RegExp(
  `\\b(?:between|from|after) ${BOUND} (?:(?:and |but )?(?:before )?|to |till |until )${BOUND}`,
);
const ONE_BOUND = new RegExp(`\\b(after|from|before|by|until|till|at|around) ${BOUND}`);

function resolveTime(date: string, time: string, { timezone }: Moment): number {
  return time === 'midnight'
    ? toInstant(addDays(date, 1), '00:00', timezone)
    : toInstant(date, time, timezone);
}

/** Returns the readings of `phrase` on `date`, earliest first: "8" has two. */
function listBounds(phrase: string, date: string, moment: Moment): RangeBound[] {
  const namedTime = NAMED_TIMES[phrase];
  if (namedTime) return [{ instant: resolveTime(date, namedTime, moment), name: phrase }];
  return listDaytimeReadings(parseSpokenTime(`at ${phrase}`, moment).times)
    .map((time) => resolveTime(date, time, moment))
    .map((instant) => ({ instant, name: formatTime(instant, moment.timezone) }));
}

function buildRange(preposition: string, bound: RangeBound, day: TimeRange): TimeRange {
  const { instant, name } = bound;
  switch (preposition) {
    case 'after':
    case 'from':
      return { startsAt: instant, endsAt: day.endsAt, description: `after ${name}` };
    case 'at':
    case 'around':
      return {
        startsAt: instant - HOUR_MS,
        endsAt: instant + HOUR_MS + MINUTE_MS,
        description: `around ${name}`,
      };
    default:
      return { startsAt: day.startsAt, endsAt: instant, description: `before ${name}` };
  }
}

/** Returns each reading of the clock times in `text`, with the bound that identifies it. */
function listReadings(text: string, date: string, moment: Moment): [TimeRange, RangeBound][] {
  const [, firstPhrase, lastPhrase] = TWO_BOUNDS.exec(text) ?? [];
  if (firstPhrase && lastPhrase) {
    return listBounds(lastPhrase, date, moment).flatMap((last): [TimeRange, RangeBound][] => {
      const first = listBounds(firstPhrase, date, moment)
        .filter(({ instant }) => instant < last.instant)
        .at(-1);
      if (!first) return [];
      const description = `between ${first.name} and ${last.name}`;
      return [[{ startsAt: first.instant, endsAt: last.instant + MINUTE_MS, description }, last]];
    });
  }
  const [, preposition, phrase] = ONE_BOUND.exec(text) ?? [];
  if (!preposition || !phrase) return [];
  const day = buildDayRange(date, moment);
  return listBounds(phrase, date, moment).map((bound) => [
    buildRange(preposition, bound, day),
    bound,
  ]);
}

export function buildDayRange(date: string, moment: Moment): TimeRange {
  return {
    startsAt: resolveTime(date, '00:00', moment),
    endsAt: resolveTime(date, 'midnight', moment),
    description: '',
  };
}

/** Returns the part of `date` that `utterance` names, or null when it names none. */
export function parseTimeRange(utterance: string, date: string, moment: Moment): TimeRange | null {
  const text = normalizeUtterance(convertSpokenForms(utterance)).replace(/\bgood \w+/, '');
  const durationS = parseDuration(/\b(?:in|within|the next) .*/.exec(text)?.[0] ?? '');
  const endsAt = moment.now + (durationS ?? 0) * SECOND_MS;
  if (durationS && getLocalDate(endsAt, moment.timezone) === date) {
    const description = `up to ${formatTime(endsAt, moment.timezone)}`;
    return { startsAt: moment.now, endsAt: endsAt + MINUTE_MS, description };
  }
  const part = PARTS_OF_DAY.find(({ pattern }) => pattern.test(text));
  const partRange = part && {
    startsAt: resolveTime(date, part.start, moment),
    endsAt: resolveTime(date, part.end, moment),
    description: `in the ${part.name}`,
  };
  // "After 8" is in the named part of the day, or else the next time that the clock shows 8.
  const readings = listReadings(text, date, moment);
  const earliestInstant = partRange?.startsAt ?? moment.now;
  const reading = readings.find(([, { instant }]) => instant >= earliestInstant) ?? readings.at(-1);
  return reading?.[0] ?? partRange ?? null;
}
