import { randomUUID } from 'node:crypto';

import type { TestFamily } from './fixtures';

/** Schedules a one-hour meeting for 9:00 AM on the day that tests start. */
export function scheduleMeeting({ owner, tabletId }: TestFamily, fields: object = {}) {
  return owner.request('PUT', `/tablets/${tabletId}/meetings/${randomUUID()}`, {
    title: 'Sunday family catch-up',
    starts_at: '2027-03-01T09:00:00-05:00',
    meeting_id: '823 4567 8901',
    passcode: 'garden',
    ...fields,
  });
}
