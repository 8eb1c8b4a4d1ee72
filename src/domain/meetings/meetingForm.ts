import { z } from 'zod';

import type { MeetingRead, MeetingUpdate } from '@/apis/generated/types.gen';

import { addDays, getLocalDate, getLocalTime, toInstant } from '../time';
import { parseInvitation } from './parseInvitation';

/** `starts_at` holds the local time, so that the server's error for it appears under that field. */
export interface MeetingFormValues {
  title: string;
  start_date: string;
  starts_at: string;
  duration_minutes: number;
  meeting_id: string;
  passcode: string;
}

/** People paste the whole link into the ID field, where it would name a room that does not exist. */
function extractLinkDetails({
  meeting_id,
  passcode,
}: Pick<MeetingFormValues, 'meeting_id' | 'passcode'>): Partial<MeetingUpdate> {
  const details = meeting_id.includes('/') ? parseInvitation(meeting_id) : null;
  return details ? { meeting_id: details.meetingId, passcode: passcode || details.passcode } : {};
}

export function createMeetingFormSchema(
  timezone: string,
): z.ZodType<MeetingUpdate, MeetingFormValues> {
  return z
    .object({
      title: z.string().trim().min(1, 'Give the meeting a name.'),
      start_date: z.iso.date('Choose a date.'),
      starts_at: z.iso.time('Choose a time.'),
      duration_minutes: z.number(),
      meeting_id: z.string().trim().min(1, 'Enter the meeting ID from the invitation.'),
      passcode: z.string(),
    })
    .transform(({ start_date, starts_at, ...values }) => ({
      ...values,
      ...extractLinkDetails(values),
      starts_at: new Date(toInstant(start_date, starts_at, timezone)).toISOString(),
    }));
}

export function buildMeetingFormValues(
  meeting: MeetingRead | undefined,
  timezone: string,
  now: number,
): MeetingFormValues {
  return {
    title: meeting?.title ?? '',
    start_date: meeting
      ? getLocalDate(meeting.starts_at, timezone)
      : addDays(getLocalDate(now, timezone), 1),
    starts_at: meeting ? getLocalTime(meeting.starts_at, timezone) : '15:00',
    duration_minutes: meeting?.duration_minutes ?? 60,
    meeting_id: meeting?.meeting_id ?? '',
    passcode: meeting?.passcode ?? '',
  };
}
