import type { Occurrence } from '../../reminders/occurrences';
import { addDays, formatTime, getLocalDate } from '../../time';
import { formatSpokenDate, resolveAskedDate } from '../spokenTime';
import { capitalizeFirstLetter, formatSpokenList } from './phrases';
import type { DialogContext, Reply } from './types';

/** The tablet syncs 90 days ahead; the margin covers a tablet that has been offline. */
const KNOWN_DAY_COUNT = 60;
const MAX_SPOKEN_ITEM_COUNT = 4;
const MAX_SUGGESTION_LENGTH = 30;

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

function describeNextAppointments(context: DialogContext): string {
  const descriptions = listUpcomingItems(context)
    .filter(({ isAppointment }) => isAppointment)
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
  if (/\b(when|next)\b.*\b(appointment|meeting)/i.test(utterance) && date === today) {
    return { text: describeNextAppointments(context) };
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
  context: DialogContext,
): string {
  const { now, timezone } = context;
  if (state === 'done')
    return `${title} was marked done at ${formatTime(actedAt ?? dueAt, timezone)}.`;
  return dueAt > now
    ? `${title} comes up at ${formatTime(dueAt, timezone)}.`
    : `${title}, from ${formatTime(dueAt, timezone)}, is not marked done.`;
}

/** States the record only: a dose that is not marked done may still have been taken. */
export function replyToGetMedicationRecord(utterance: string, context: DialogContext): Reply {
  const today = getLocalDate(context.now, context.timezone);
  const date = resolveAskedDate(utterance, context);
  const referral = `If you're not sure, please ask ${context.caregiverName}.`;
  const doses = (context.occurrences ?? []).filter(
    ({ kind, localDate }) => kind === 'medication' && localDate === date,
  );
  if (date === null || doses.length === 0) return { text: `I have no record of that. ${referral}` };

  const pastDoses = doses.filter(({ dueAt, state }) => dueAt <= context.now || state === 'done');
  const sentences = (pastDoses.length > 0 ? pastDoses : doses.slice(0, 1))
    .slice(-MAX_SPOKEN_ITEM_COUNT)
    .map((dose) => describeDose(dose, context));
  if (date !== today)
    sentences.unshift(`${capitalizeFirstLetter(formatSpokenDate(date, context))}:`);
  if (pastDoses.length === 0) sentences.unshift('Nothing is marked done yet.');
  if (pastDoses.some(({ state }) => state !== 'done')) sentences.push(referral);
  return { text: sentences.join(' ') };
}
