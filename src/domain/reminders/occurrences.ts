import { z } from 'zod';

import { MINUTE_MS } from '@/domain/time';

export const RESPONSE_TIMEOUT_MS = 15 * MINUTE_MS;
export const SNOOZE_DURATION_MS = 10 * MINUTE_MS;
const MAX_SNOOZE_COUNT = 3;

export const REMINDER_KINDS = ['medication', 'appointment', 'routine', 'checkin'] as const;
export const CHECK_IN_QUESTIONS = ['medication', 'meals', 'mood', 'pain', 'activity'] as const;

/** One reminder on one local date, as the tablet sees it. Instants are epoch milliseconds. */
export const occurrenceSchema = z.object({
  key: z.string(),
  reminderId: z.string(),
  localDate: z.string(),
  kind: z.enum(REMINDER_KINDS),
  title: z.string(),
  speakText: z.string(),
  questions: z.array(z.enum(CHECK_IN_QUESTIONS)),
  dueAt: z.number(),
  /** Start of the current response window: `dueAt`, or the end of the latest snooze. */
  promptAt: z.number(),
  state: z.enum(['pending', 'shown', 'snoozed', 'done', 'missed']),
  snoozeCount: z.number(),
  actedAt: z.number().nullable(),
});

export type Occurrence = z.infer<typeof occurrenceSchema>;

export function getOccurrenceKey(reminderId: string, localDate: string): string {
  return `${reminderId}:${localDate}`;
}

export function getDeadline(occurrence: Occurrence): number {
  return occurrence.promptAt + RESPONSE_TIMEOUT_MS;
}

function isOpen(occurrence: Occurrence): boolean {
  return occurrence.state !== 'done' && occurrence.state !== 'missed';
}

export function isDue(occurrence: Occurrence, now: number): boolean {
  return isOpen(occurrence) && occurrence.promptAt <= now && now < getDeadline(occurrence);
}

export function canSnooze(occurrence: Occurrence): boolean {
  return occurrence.snoozeCount < MAX_SNOOZE_COUNT;
}

/** On Hermes, `localeCompare` creates a native collator for each comparison. */
const titleCollator = new Intl.Collator();

/** Orders by prompt time, so that a reminder on screen is not displaced by a later one. */
export function compareOccurrences(first: Occurrence, second: Occurrence): number {
  return (
    first.promptAt - second.promptAt ||
    REMINDER_KINDS.indexOf(first.kind) - REMINDER_KINDS.indexOf(second.kind) ||
    titleCollator.compare(first.title, second.title) ||
    (first.key < second.key ? -1 : 1)
  );
}

export function listUpcoming(occurrences: Occurrence[], now: number): Occurrence[] {
  return occurrences.filter((occurrence) => isOpen(occurrence) && occurrence.promptAt > now);
}

/** A caregiver can mark a dose done hours or days later, which does not make it a recent dose. */
function estimateTakenAt(occurrence: Occurrence): number {
  return Math.min(occurrence.actedAt ?? -Infinity, getDeadline(occurrence));
}

/** Returns the medication that was done last, at or after the instant `since`. */
export function findLastMedicationDone(
  occurrences: Occurrence[],
  since: number,
): Occurrence | null {
  const doneOccurrences = occurrences
    .filter(({ kind, state }) => kind === 'medication' && state === 'done')
    .filter((occurrence) => estimateTakenAt(occurrence) >= since)
    .sort((first, second) => estimateTakenAt(second) - estimateTakenAt(first));
  return doneOccurrences[0] ?? null;
}
