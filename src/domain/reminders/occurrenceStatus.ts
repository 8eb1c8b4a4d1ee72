import type { OccurrenceRead, TabletRead } from '@/apis/generated';
import { formatLocalDate, formatTime, getLocalDate, toZonedTime } from '@/domain/time';

import { RESPONSE_TIMEOUT_MS } from './occurrences';

export interface OccurrenceStatus {
  label: string;
  tone: 'done' | 'missed' | 'unknown' | 'upcoming' | 'neutral';
  explanation: string;
}

type TabletContext = Pick<TabletRead, 'recipient_name' | 'timezone'>;

function describeDone(occurrence: OccurrenceRead, tablet: TabletContext): OccurrenceStatus {
  const { timezone, recipient_name: name } = tablet;
  const actedAt = occurrence.acted_at ?? occurrence.due_at;
  const actedDate = getLocalDate(actedAt, timezone);
  const isSameDay = actedDate === occurrence.local_date;
  const time = formatTime(actedAt, timezone);
  const when = isSameDay ? `at ${time}` : `on ${formatLocalDate(actedDate)} at ${time}`;
  // A caregiver's time says when it was recorded, not when the dose was taken.
  if (occurrence.done_by_name) {
    const explanation = `${occurrence.done_by_name} marked this done ${when}.`;
    return { label: 'Done', tone: 'done', explanation };
  }
  return {
    label: `Done ${toZonedTime(actedAt, timezone).format('h:mm')}`,
    tone: 'done',
    explanation: `Marked done on ${name}'s tablet ${when}.`,
  };
}

/** Says only what the server knows: done, missed and not confirmed are three different things. */
export function describeOccurrence(
  occurrence: OccurrenceRead,
  tablet: TabletContext,
  now: number,
): OccurrenceStatus {
  const { timezone, recipient_name: name } = tablet;
  const deadline = Date.parse(occurrence.deadline_at);
  const cause = occurrence.is_tablet_unlinked ? 'no tablet was linked' : 'the tablet was offline';
  switch (occurrence.state) {
    case 'done':
      return describeDone(occurrence, tablet);
    case 'missed':
      return occurrence.missed_reason === 'no_answer'
        ? { label: 'Missed', tone: 'missed', explanation: 'Nobody answered on the tablet.' }
        : {
            label: 'Not confirmed',
            tone: 'unknown',
            explanation: `Not confirmed: ${cause}. ${name} may still have done it, so ask first.`,
          };
    case 'paused':
      return { label: 'Paused', tone: 'neutral', explanation: 'This falls in a pause.' };
    case 'canceled':
      return {
        label: 'Canceled',
        tone: 'neutral',
        explanation: 'The reminder was turned off or deleted before anyone answered.',
      };
    case 'snoozed':
      return {
        label: 'Snoozed',
        tone: 'unknown',
        explanation: `${name} tapped Later. The tablet asks again at ${formatTime(deadline - RESPONSE_TIMEOUT_MS, timezone)}.`,
      };
    case 'shown':
      return {
        label: 'Showing now',
        tone: 'unknown',
        explanation: `The tablet is waiting for an answer until ${formatTime(deadline, timezone)}.`,
      };
    case 'pending':
      return Date.parse(occurrence.due_at) > now
        ? { label: 'Upcoming', tone: 'upcoming', explanation: "This isn't due yet." }
        : {
            label: 'Due now',
            tone: 'unknown',
            explanation: "The tablet hasn't reported showing this yet.",
          };
  }
}
