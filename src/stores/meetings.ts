import { atom } from 'jotai';
import { z } from 'zod';

import type { MeetingRead } from '@/apis/generated/types.gen';
import { zMeetingScheduleRead } from '@/apis/generated/zod.gen';
import {
  getAttempt,
  meetingAttemptSchema,
  selectActiveMeeting,
  type MeetingAttempt,
} from '@/domain/meetings/schedule';

import { nowAtom } from './clock';
import { createPersistedAtom } from './persistence';
import { enabledFeaturesAtom } from './tablet';

export const meetingScheduleAtom = createPersistedAtom('meetingSchedule', zMeetingScheduleRead, {
  meetings: [],
  is_meeting_service_configured: false,
  classes_url: null,
});

export const meetingAttemptsAtom = createPersistedAtom(
  'meetingAttempts',
  z.record(z.string(), meetingAttemptSchema),
  {},
);

export const activeMeetingAtom = atom((get) =>
  get(enabledFeaturesAtom).includes('meetings')
    ? selectActiveMeeting(get(meetingScheduleAtom).meetings, get(meetingAttemptsAtom), get(nowAtom))
    : null,
);

/** The soonest meeting that the tablet will join by itself. */
export const nextMeetingAtom = atom((get) =>
  get(enabledFeaturesAtom).includes('meetings')
    ? get(meetingScheduleAtom).meetings.find(
        ({ join_url, starts_at }) => join_url !== null && Date.parse(starts_at) > get(nowAtom),
      )
    : undefined,
);

/** Also drops the attempts of meetings that are no longer listed. */
export const updateMeetingAttemptAtom = atom(
  null,
  (get, set, meeting: MeetingRead, change: Partial<MeetingAttempt>) =>
    set(meetingAttemptsAtom, (attempts) => {
      const listedIds = new Set(get(meetingScheduleAtom).meetings.map(({ id }) => id));
      return {
        ...Object.fromEntries(Object.entries(attempts).filter(([id]) => listedIds.has(id))),
        [meeting.id]: { ...getAttempt(attempts, meeting), ...change },
      };
    }),
);

/** Null when classes are not configured or not in the tablet's tier. */
export const classesUrlAtom = atom((get) =>
  get(enabledFeaturesAtom).includes('classes') ? get(meetingScheduleAtom).classes_url : null,
);

/** The page to return to after a reminder or call has interrupted a class. */
export const lastClassPageUrlAtom = atom<string | null>(null);
