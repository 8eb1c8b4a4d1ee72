import { WEEKDAY_CODES, WEEKDAY_NAMES, type WeekdayCode } from '../../reminders/repeatRule';
import { formatTime, getLocalDate, getLocalTime, toInstant } from '../../time';
import { normalizeUtterance } from '../normalizeUtterance';
import { MEDICATION } from '../rules/medicationVocabulary';
import { convertSpokenNumbers } from '../spokenForms';
import { formatSpokenDate } from '../spokenTime';
import { buildWeekdayRule, parseReminderRequest } from './parseReminderRequest';
import { formatSpokenList, parseConfirmation } from './phrases';
import type { DialogContext, ReminderDraft, Reply } from './types';

/** "Yes, but make it 4" does not confirm what was read back. */
const CORRECTION = /\b(but|instead|make (it|that)|change|i (said|meant))\b/i;
const PAST_TIME_TEXT = "That time has already passed, so I haven't set a reminder.";

function isAboutTakingMedication(title: string): boolean {
  const text = normalizeUtterance(title);
  const isErrand = /\b(buy|order|refill|renew|collect|pick up|pack|ask|call|cat|dog)\b/.test(text);
  return !isErrand && (MEDICATION.test(text) || /\b(dose|take \w+ tablet)\b/.test(text));
}

function describeDays(weekdays: WeekdayCode[], startDate: string, context: DialogContext): string {
  if (weekdays.length === 0) return formatSpokenDate(startDate, context);
  if (weekdays.length === WEEKDAY_CODES.length) return 'every day';
  return `every ${formatSpokenList(weekdays.map((code) => WEEKDAY_NAMES[code]))}`;
}

export function replyToCreateReminder(request: string, context: DialogContext): Reply {
  const { title, dueAt, hasTime, hasUnresolvedDate, weekdays } = parseReminderRequest(
    request,
    context,
  );
  if (weekdays === null) {
    return { text: `I can't repeat a reminder that way. ${context.caregiverName} can set it up.` };
  }
  if (hasUnresolvedDate) {
    return { text: "I can't work out that day. Please ask again with a weekday or a date." };
  }
  if (title === null) {
    return {
      text: 'What should I remind you about?',
      question: { kind: 'reminder_title', request },
      suggestions: ['Drink some water', 'Check the mail', 'Go for a walk'],
    };
  }
  // A second prompt for a scheduled dose would bypass the double-dose guard.
  if (
    isAboutTakingMedication(title) &&
    context.occurrences?.some(({ kind }) => kind === 'medication')
  ) {
    return {
      text: `You already have reminders for your medicine. Please ask ${context.caregiverName} to add another.`,
      suggestions: ['Did I take my pills?'],
    };
  }
  if (!hasTime) {
    return {
      text: 'What time should I remind you?',
      question: { kind: 'reminder_time', request },
      suggestions: ['At 9 AM', 'At noon', 'At 5 PM'],
    };
  }
  if (dueAt === null) return { text: PAST_TIME_TEXT };

  const { timezone } = context;
  const startDate = getLocalDate(dueAt, timezone);
  const rrule = buildWeekdayRule(weekdays, startDate);
  const draft = { title, startDate, timeLocal: getLocalTime(dueAt, timezone), rrule };
  const days = describeDays(weekdays, startDate, context);
  return {
    text: `${title}, ${days} at ${formatTime(dueAt, timezone)}. Should I save that reminder?`,
    question: { kind: 'reminder_confirmation', draft },
    suggestions: ['Yes, save it', 'No'],
  };
}

export function replyToReminderTitle(
  utterance: string,
  request: string,
  context: DialogContext,
): Reply | null {
  if (/^(how|what|when|should|can|is|did)\b/i.test(utterance)) return null;
  // The title follows the last "remind me", and the first request still supplies its time.
  const timePhrases = request.replace(/\b(remind\w*|forget|remember)\b/gi, '');
  const fullRequest = `${timePhrases}, remind me ${utterance}`;
  const { title } = parseReminderRequest(fullRequest, context);
  return title === null ? null : replyToCreateReminder(fullRequest, context);
}

export function replyToReminderTime(
  utterance: string,
  request: string,
  context: DialogContext,
): Reply | null {
  const answer = convertSpokenNumbers(utterance.toLowerCase());
  const preposition = /^(\d+|an?|half an) (hour|min)/.test(answer) ? 'in' : 'at';
  const timePhrase = /^(\d|an? |half|quarter)/.test(answer) ? `${preposition} ${answer}` : answer;
  // Before the request, the words around the time stay out of the title.
  const fullRequest = `${timePhrase}, ${request}`;
  const { hasTime } = parseReminderRequest(fullRequest, context);
  return hasTime ? replyToCreateReminder(fullRequest, context) : null;
}

export function replyToReminderConfirmation(
  utterance: string,
  draft: ReminderDraft,
  context: DialogContext,
): Reply | null {
  if (CORRECTION.test(utterance)) {
    return { text: "I haven't saved it. Please tell me the whole reminder again." };
  }
  const isConfirmed = parseConfirmation(utterance);
  if (isConfirmed === null) return null;
  if (!isConfirmed) return { text: "Okay, I haven't saved it." };
  if (toInstant(draft.startDate, draft.timeLocal, context.timezone) <= context.now) {
    return { text: PAST_TIME_TEXT };
  }
  return { effect: { type: 'create_reminder', draft }, text: "It's saved. I'll remind you." };
}
