import { z } from 'zod';

import type { MeetingRead } from '@/apis/generated/types.gen';

import { MINUTE_MS } from '../time';

export const JOIN_TIMEOUT_MS = 2 * MINUTE_MS;
const OPEN_LEAD_TIME_MS = MINUTE_MS;

/** What the tablet did about one revision of a meeting. */
export const meetingAttemptSchema = z.object({
  revision: z.number(),
  outcome: z.enum(['joined', 'failed']).nullable(),
  isReported: z.boolean(),
  isClosed: z.boolean(),
});

export type MeetingAttempt = z.infer<typeof meetingAttemptSchema>;
export type MeetingAttempts = Record<string, MeetingAttempt>;

export function getAttempt(attempts: MeetingAttempts, meeting: MeetingRead): MeetingAttempt {
  const attempt = attempts[meeting.id];
  return attempt?.revision === meeting.revision
    ? attempt
    : { revision: meeting.revision, outcome: null, isReported: true, isClosed: false };
}

/** Returns the meeting to show. Of two that overlap, the later start takes over. */
export function selectActiveMeeting(
  meetings: MeetingRead[],
  attempts: MeetingAttempts,
  now: number,
): MeetingRead | null {
  const openMeetings = meetings.filter(
    (meeting) =>
      meeting.join_url !== null &&
      now >= Date.parse(meeting.starts_at) - OPEN_LEAD_TIME_MS &&
      now < Date.parse(meeting.ends_at) &&
      !getAttempt(attempts, meeting).isClosed,
  );
  return openMeetings.at(-1) ?? null;
}
