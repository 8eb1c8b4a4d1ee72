import type { OccurrenceRead } from '@/apis/generated';
import { formatTime, getLocalDate } from '@/domain/time';

export const PREVIEW_DATE_COUNT = 3;

export interface Preview {
  instants: string[];
  /** Says why today differs from the time in the form. */
  note: string | null;
}

/**
 * Applies the server's rules for today to `ruleInstants`, a rule's occurrences from the start of
 * today. `savedOccurrence` is today's occurrence of the reminder as it was last saved.
 */
export function buildPreview(
  ruleInstants: string[],
  savedOccurrence: OccurrenceRead | undefined,
  now: number,
  timezone: string,
): Preview {
  const [firstInstant, ...laterInstants] = ruleInstants;
  const createPreview = (instants: string[], note: string | null): Preview => ({
    instants: instants.slice(0, PREVIEW_DATE_COUNT),
    note,
  });
  if (!firstInstant || getLocalDate(firstInstant, timezone) !== getLocalDate(now, timezone)) {
    return createPreview(ruleInstants, null);
  }

  const hasPassed = Date.parse(firstInstant) <= now;
  if (!savedOccurrence) {
    return hasPassed
      ? createPreview(laterInstants, 'That time has already passed today.')
      : createPreview(ruleInstants, null);
  }
  const { due_at: savedDueAt, state } = savedOccurrence;
  const isAwaited = (state === 'pending' || state === 'paused') && Date.parse(savedDueAt) > now;
  if (!isAwaited) {
    const isMoved = Date.parse(savedDueAt) !== Date.parse(firstInstant);
    const note = "Today's reminder has already happened, so it won't ring again at the new time.";
    return createPreview(laterInstants, isMoved ? note : null);
  }
  if (!hasPassed) return createPreview(ruleInstants, null);
  return createPreview(
    [savedDueAt, ...laterInstants],
    `That time has already passed, so today's reminder stays at ${formatTime(savedDueAt, timezone)}.`,
  );
}
