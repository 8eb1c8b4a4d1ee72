import { addDays, formatTime, getLocalDate } from '../../time';
import { normalizeUtterance } from '../normalizeUtterance';
import { SCHEDULE_WORDS } from '../rules/scheduleRules';
import { formatSpokenDate, resolveAskedDate } from '../spokenTime';
import { buildDayRange, parseTimeRange, type TimeRange } from '../timeRange';
import { listUnknownWords } from '../vocabulary';
import { capitalizeFirstLetter, containsPhrase, formatSpokenList } from './phrases';
import type { DialogContext, Reply } from './types';

/** The tablet syncs 90 days ahead; the margin covers a tablet that has been offline. */
const KNOWN_DAY_COUNT = 60;
const MAX_SPOKEN_ITEM_COUNT = 4;
const MAX_SUGGESTION_LENGTH = 30;
const NEXT_ITEM_QUESTION = /\bwhen\b|\bwhat (time|day) is\b|\bnext\b.*\b(appointment|meeting)/i;
const PAST_QUESTION = /\b(what did i (have|do)|did i have|what was (on|planned|scheduled))\b/i;

interface ScheduleItem {
  title: string;
  startsAt: number;
  isAppointment: boolean;
}

export function askForDay(intent: 'get_schedule' | 'get_weather'): Reply {
  return {
    text: 'I need one day of the week, or a date. Which day do you mean?',
    question: { kind: 'day', intent },
    suggestions: ['Today', 'Tomorrow'],
  };
}

/** Returns the items that start at or after `earliestInstant`. */
function listItems(
  { occurrences, meetings, now }: DialogContext,
  earliestInstant: number,
): ScheduleItem[] {
  const reminderItems = (occurrences ?? [])
    .filter(({ state, dueAt }) => state !== 'done' || dueAt <= now)
    .map(({ title, dueAt, kind }) => ({
      title,
      startsAt: dueAt,
      isAppointment: kind === 'appointment',
    }));
  const meetingItems = meetings.map(({ title, starts_at }) => ({
    title,
    startsAt: Date.parse(starts_at),
    isAppointment: true,
  }));
  return [...reminderItems, ...meetingItems]
    .filter(({ startsAt }) => startsAt >= earliestInstant)
    .sort((first, second) => first.startsAt - second.startsAt);
}

/** Describes the next items whose titles `utterance` names, or else the next appointments. */
function describeNextAppointments(utterance: string, context: DialogContext): string {
  const items = listItems(context, context.now + 1);
  const keywords = listUnknownWords(normalizeUtterance(utterance), SCHEDULE_WORDS);
  const namedItems = items.filter(({ title }) =>
    keywords.some((word) => containsPhrase(title, word)),
  );
  const descriptions = (
    namedItems.length > 0 ? namedItems : items.filter(({ isAppointment }) => isAppointment)
  )
    .slice(0, 2)
    .map(({ title, startsAt }) => {
      const day = formatSpokenDate(getLocalDate(startsAt, context.timezone), context);
      return `${title} is ${day} at ${formatTime(startsAt, context.timezone)}.`;
    });
  if (descriptions.length === 0) {
    return `I don't see any appointments. ${context.caregiverName} may know.`;
  }
  const isUnmatched = keywords.length > 0 && namedItems.length === 0;
  return `${isUnmatched ? "I don't see one by that name. " : ''}${descriptions.join(' ')}`;
}

function describeItems(items: ScheduleItem[], timezone: string): string {
  // An appointment late in the day must not be crowded out by routine reminders.
  const spokenItems = [...items]
    .sort((first, second) => Number(second.isAppointment) - Number(first.isAppointment))
    .slice(0, MAX_SPOKEN_ITEM_COUNT);
  const descriptions = items
    .filter((item) => spokenItems.includes(item))
    .map(({ title, startsAt }) => `${title} at ${formatTime(startsAt, timezone)}`);
  const otherCount = items.length - spokenItems.length;
  if (otherCount > 0) descriptions.push(`${otherCount} more`);
  return formatSpokenList(descriptions);
}

/** Lists what is still to come in `range`, or with `isPast`, what it has held so far. */
function describeRange(
  range: TimeRange,
  period: string,
  isPast: boolean,
  context: DialogContext,
): string {
  const items = listItems(context, range.startsAt).filter(
    ({ startsAt }) => startsAt < range.endsAt && startsAt <= context.now === isPast,
  );
  if (items.length === 0) {
    const isUnderWay = !isPast && range.startsAt < context.now && range.description !== '';
    return `I don't see anything ${isUnderWay ? 'more ' : ''}planned ${period}.`;
  }
  const list = describeItems(items, context.timezone);
  return `${capitalizeFirstLetter(period)}, you ${isPast ? 'had' : 'have'} ${list}.`;
}

function describeSchedule(utterance: string, context: DialogContext): Reply {
  const { now, timezone, caregiverName } = context;
  const today = getLocalDate(now, timezone);
  const date = resolveAskedDate(utterance, context);
  if (date === null) return askForDay('get_schedule');
  if (context.occurrences === null || date < today || date > addDays(today, KNOWN_DAY_COUNT)) {
    return { text: `I can't see the schedule for that day. ${caregiverName} may know.` };
  }
  const range = parseTimeRange(utterance, date, context);
  const day = formatSpokenDate(date, context);
  const isPastQuestion = date === today && PAST_QUESTION.test(utterance);
  if (range) {
    const period = `${day} ${range.description}`
      .replace('today in the', 'this')
      .replace('tomorrow in the', 'tomorrow');
    const isPast = range.endsAt <= now || (isPastQuestion && range.startsAt < now);
    return { text: describeRange(range, period, isPast, context) };
  }
  if (date === today && !isPastQuestion && NEXT_ITEM_QUESTION.test(utterance)) {
    return { text: describeNextAppointments(utterance, context) };
  }
  const todayPeriod = isPastQuestion ? 'so far today' : 'for the rest of today';
  const period = date === today ? todayPeriod : day;
  return { text: describeRange(buildDayRange(date, context), period, isPastQuestion, context) };
}

/** Its suggestions are the touch route to the other things that the recipient may ask about a day. */
export function replyToGetSchedule(utterance: string, context: DialogContext): Reply {
  const familyQuestion = context.familyAnswers
    .map(({ question }) => question)
    .find((question) => question.length <= MAX_SUGGESTION_LENGTH);
  const suggestions = [
    'Did I take my pills?',
    'Set a reminder',
    familyQuestion ?? "What's the weather?",
  ];
  return { suggestions, ...describeSchedule(utterance, context) };
}
