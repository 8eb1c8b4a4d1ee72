import type { Occurrence } from '../../reminders/occurrences';
import { formatTime, getLocalDate, HOUR_MS } from '../../time';
import { normalizeUtterance } from '../normalizeUtterance';
import { DRUG_NAME } from '../rules/drugNames';
import { formatSpokenDate, resolveAskedDate } from '../spokenTime';
import { capitalizeFirstLetter, containsPhrase } from './phrases';
import type { DialogContext, Reply } from './types';

const MAX_SPOKEN_DOSE_COUNT = 4;
/** After midnight, "Did I take my pills?" is still about the bedtime dose. */
const RECENT_DOSE_AGE_MS = 8 * HOUR_MS;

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
    .slice(-MAX_SPOKEN_DOSE_COUNT)
    .map((dose) => describeDose(dose, date, context));
  // Without the next dose, "marked done" would seem to answer a question about a later one.
  const nextDose = doses.find((dose) => !pastDoses.includes(dose));
  if (nextDose) sentences.push(describeDose(nextDose, date, context));
  if (date !== today)
    sentences.unshift(`${capitalizeFirstLetter(formatSpokenDate(date, context))}:`);
  if (pastDoses.length === 0) sentences.unshift('Nothing is marked done yet.');
  // The record of other doses must not pass for an answer about a drug that it does not name.
  const drugName = DRUG_NAME.exec(normalizeUtterance(utterance))?.[0];
  const isUnlisted = drugName && !doses.some(({ title }) => containsPhrase(title, drugName));
  if (isUnlisted) sentences.unshift(`I don't see ${drugName} by name.`);
  if (isUnlisted || pastDoses.some(({ state }) => state !== 'done')) sentences.push(referral);
  return { text: sentences.join(' ') };
}
