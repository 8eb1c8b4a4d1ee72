import { addDays, formatTime, getLocalDate, SECOND_MS } from '../../time';
import { normalizeUtterance } from '../normalizeUtterance';
import { parseDuration } from '../parseDuration';
import { findNextInstant, parseSpokenTime } from '../spokenTime';
import { describeTimer, formatSpokenDuration, listRunningTimers, type Timer } from '../timers';
import { containsPhrase } from './phrases';
import type { DialogContext, Reply } from './types';

const MAX_DURATION_S = 24 * 60 * 60;
const MAX_TIMER_COUNT = 3;
const NO_TIMER_TEXT = "You don't have a timer running.";
const REPETITION = /\b(every|each|daily|repeat\w*|weekdays)\b/i;
const LABEL_PATTERN =
  /\bfor (?!me\b|an?\b|half\b|about\b|noon\b|midnight\b|tomorrow\b|tonight\b|today\b|now\b)((?:the |my )?[a-z]+)|\ban? (?!new|quick|short|second|minute|hour|countdown|kitchen)([a-z]+) timer/;

function extractLabel(utterance: string): string {
  const match = LABEL_PATTERN.exec(normalizeUtterance(utterance));
  return (match?.[1] ?? match?.[2] ?? '').replace(/^my /, 'your ');
}

function confirmTimer(
  label: string,
  durationS: number,
  endText: string,
  context: DialogContext,
): Reply {
  if (durationS > MAX_DURATION_S) {
    return { text: "I can't set a timer for more than a day. You can ask me for a reminder." };
  }
  if (listRunningTimers(context.timers, context.now).length >= MAX_TIMER_COUNT) {
    return {
      text: `I can't run more than ${MAX_TIMER_COUNT} timers at once.`,
      suggestions: ['Cancel a timer'],
    };
  }
  return {
    effect: { type: 'set_timer', label, durationS },
    text: `Your timer${label && label !== endText ? ` for ${label}` : ''} is set for ${endText}, ${context.recipientName}.`,
  };
}

/** Returns null when `utterance` has neither a duration nor a clock time. */
function setTimer(utterance: string, label: string, context: DialogContext): Reply | null {
  const durationS = parseDuration(utterance);
  if (durationS) return confirmTimer(label, durationS, formatSpokenDuration(durationS), context);
  // A bare number, as in "a timer for 10", is a duration without its unit and not a clock time.
  if (!/alarm|noon|midnight|clock|:\d|\d ?[ap]\.?m|\bat\b/i.test(utterance)) return null;
  const today = getLocalDate(context.now, context.timezone);
  const { date, times } = parseSpokenTime(utterance, context);
  const endsAt = findNextInstant(date ? [date] : [today, addDays(today, 1)], times, context);
  if (endsAt === null) return null;
  const remainingS = Math.ceil((endsAt - context.now) / SECOND_MS);
  const endText = formatTime(endsAt, context.timezone);
  return confirmTimer(label || endText, remainingS, endText, context);
}

export function replyToSetTimer(utterance: string, context: DialogContext): Reply {
  if (REPETITION.test(utterance)) {
    return { text: "I can't repeat a timer. You can ask me for a daily reminder." };
  }
  const label = extractLabel(utterance);
  return (
    setTimer(utterance, label, context) ?? {
      text: 'How long should the timer run?',
      question: { kind: 'timer_duration', label },
      suggestions: ['5 minutes', '15 minutes', '30 minutes'],
    }
  );
}

export function replyToTimerDuration(
  utterance: string,
  label: string,
  context: DialogContext,
): Reply | null {
  const isBareNumber = /^(for |about )?\d+$/.test(normalizeUtterance(utterance));
  return setTimer(isBareNumber ? `${utterance} minutes` : utterance, label, context);
}

export function replyToGetTimer(_utterance: string, context: DialogContext): Reply {
  const timers = listRunningTimers(context.timers, context.now);
  if (timers.length === 0) return { text: NO_TIMER_TEXT };
  const sentences = timers.map((timer) => {
    const remainingS = Math.ceil((timer.endsAt - context.now) / SECOND_MS);
    const roundedS = remainingS < 120 ? remainingS : Math.round(remainingS / 60) * 60;
    return `Your ${describeTimer(timer)} has ${formatSpokenDuration(roundedS)} left.`;
  });
  return { text: sentences.join(' '), suggestions: ['Cancel the timer', 'Set another timer'] };
}

function cancelTimers(timers: Timer[]): Reply {
  const [timer] = timers;
  return {
    effect: { type: 'cancel_timers', ids: timers.map(({ id }) => id) },
    text:
      timer && timers.length === 1
        ? `I canceled your ${describeTimer(timer)}.`
        : 'I canceled your timers.',
  };
}

/** Returns null when `utterance` does not say which of the running timers it means. */
export function replyToTimerChoice(utterance: string, context: DialogContext): Reply | null {
  const isEveryTimer = /\b(all|both|timers)\b/i.test(utterance);
  const timers = listRunningTimers(context.timers, context.now).filter(
    ({ label, durationS }) =>
      isEveryTimer ||
      containsPhrase(utterance, label.replace(/^(the|your) /, '')) ||
      parseDuration(utterance) === durationS,
  );
  return timers.length > 0 ? cancelTimers(timers) : null;
}

export function replyToCancelTimer(utterance: string, context: DialogContext): Reply {
  const timers = listRunningTimers(context.timers, context.now);
  if (timers.length === 0) return { text: NO_TIMER_TEXT };
  if (timers.length === 1) return cancelTimers(timers);
  return (
    replyToTimerChoice(utterance, context) ?? {
      text: 'Which timer should I cancel?',
      question: { kind: 'timer_to_cancel' },
      suggestions: timers.map(({ label, durationS }) => label || formatSpokenDuration(durationS)),
    }
  );
}
