import type { Occurrence } from '../../reminders/occurrences';
import { addDays, formatTime, getLocalDate, HOUR_MS } from '../../time';
import { normalizeUtterance } from '../normalizeUtterance';
import { SCHEDULE_WORDS } from '../rules/scheduleRules';
import { formatSpokenDate, resolveAskedDate } from '../spokenTime';
import { listUnknownWords } from '../vocabulary';
import { capitalizeFirstLetter, containsPhrase, formatSpokenList } from './phrases';
import type { DialogContext, Reply } from './types';

/** The tablet syncs 90 days ahead; the margin covers a tablet that has been offline. */
const KNOWN_DAY_COUNT = 60;
const MAX_SPOKEN_ITEM_COUNT = 4;
const MAX_SUGGESTION_LENGTH = 30;
/** After midnight, "Did I take my pills?" is still about the bedtime dose. */
const RECENT_DOSE_AGE_MS = 8 * HOUR_MS;
const NEXT_ITEM_QUESTION = /\bwhen\b|\bwhat (time|day) is\b|\bnext\b.*\b(appointment|meeting)/i;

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

function listUpcomingItems({ occurrences, meetings, now }: DialogContext): ScheduleItem[] {
  const reminderItems = (occurrences ?? [])
    .filter(({ state }) => state !== 'done')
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
    .filter(({ startsAt }) => startsAt > now)
    .sort((first, second) => first.startsAt - second.startsAt);
}

/** Describes the next items whose titles `utterance` names, or else the next appointments. */
function describeNextAppointments(utterance: string, context: DialogContext): string {
  const items = listUpcomingItems(context);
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
  return (
    descriptions.join(' ') || `I don't see any appointments. ${context.caregiverName} may know.`
  );
}

function describeSchedule(utterance: string, context: DialogContext): Reply {
  const { now, timezone, caregiverName } = context;
  const today = getLocalDate(now, timezone);
  const date = resolveAskedDate(utterance, context);
  if (date === null) return askForDay('get_schedule');
  if (context.occurrences === null || date < today || date > addDays(today, KNOWN_DAY_COUNT)) {
    return { text: `I can't see the schedule for that day. ${caregiverName} may know.` };
  }
  if (NEXT_ITEM_QUESTION.test(utterance) && date === today) {
    return { text: describeNextAppointments(utterance, context) };
  }

  const day = date === today ? 'for the rest of today' : formatSpokenDate(date, context);
  const items = listUpcomingItems(context).filter(
    ({ startsAt }) => getLocalDate(startsAt, timezone) === date,
  );
  if (items.length === 0) return { text: `I don't see anything planned ${day}.` };
  // An appointment late in the day must not be crowded out by routine reminders.
  const spokenItems = [...items]
    .sort((first, second) => Number(second.isAppointment) - Number(first.isAppointment))
    .slice(0, MAX_SPOKEN_ITEM_COUNT);
  const descriptions = items
    .filter((item) => spokenItems.includes(item))
    .map(({ title, startsAt }) => `${title} at ${formatTime(startsAt, timezone)}`);
  const otherCount = items.length - spokenItems.length;
  if (otherCount > 0) descriptions.push(`${otherCount} more`);
  return { text: `${capitalizeFirstLetter(day)}, you have ${formatSpokenList(descriptions)}.` };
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

function describeDose(
  { title, dueAt, state, actedAt }: Occurrence,
  askedDate: string,
  context: DialogContext,
): string {
  const { now, timezone } = context;
  const formatInstant = (instant: number): string => {
    const date = getLocalDate(instant, timezone);
    const time = formatTime(instant, timezone);
    return date === askedDate ? time : `${time} ${formatSpokenDate(date, context)}`;
  };
  if (state === 'done') return `${title} was marked done at ${formatInstant(actedAt ?? dueAt)}.`;
  return dueAt > now
    ? `${title} comes up at ${formatInstant(dueAt)}.`
    : `${title}, from ${formatInstant(dueAt)}, is not marked done.`;
}

/** States the record only: a dose that is not marked done may still have been taken. */
export function replyToGetMedicationRecord(utterance: string, context: DialogContext): Reply {
  const today = getLocalDate(context.now, context.timezone);
  const date = resolveAskedDate(utterance, context);
  const referral = `If you're not sure, please ask ${context.caregiverName}.`;
  const isRecent = (dueAt: number): boolean =>
    dueAt <= context.now && context.now - dueAt < RECENT_DOSE_AGE_MS;
  const doses = (context.occurrences ?? []).filter(
    ({ kind, localDate, dueAt }) =>
      kind === 'medication' && (localDate === date || (date === today && isRecent(dueAt))),
  );
  if (date === null || doses.length === 0) return { text: `I have no record of that. ${referral}` };

  const pastDoses = doses.filter(({ dueAt, state }) => dueAt <= context.now || state === 'done');
  const sentences = pastDoses
    .slice(-MAX_SPOKEN_ITEM_COUNT)
    .map((dose) => describeDose(dose, date, context));
  // Without the next dose, "marked done" would seem to answer a question about a later one.
  const nextDose = doses.find((dose) => !pastDoses.includes(dose));
  if (nextDose) sentences.push(describeDose(nextDose, date, context));
  if (date !== today)
    sentences.unshift(`${capitalizeFirstLetter(formatSpokenDate(date, context))}:`);
  if (pastDoses.length === 0) sentences.unshift('Nothing is marked done yet.');
  if (pastDoses.some(({ state }) => state !== 'done')) sentences.push(referral);
  return { text: sentences.join(' ') };
}
