import { randomUUID } from 'node:crypto';

import type { AlertRead } from '@/apis/generated';

import { TABLET_ID } from '../support/render';

export function buildAlert(overrides: Partial<AlertRead> = {}): AlertRead {
  return {
    id: randomUUID(),
    tablet_id: TABLET_ID,
    tablet: { recipient_name: 'Ruth', timezone: 'America/New_York' },
    kind: 'reminder_missed',
    title: 'Heart pill missed',
    body: 'Nobody answered Heart pill.',
    local_date: '2027-01-11',
    raised_at: '2027-01-11T14:15:00Z',
    acknowledged_at: null,
    acknowledged_by_name: null,
    resolved_at: null,
    resolution: null,
    ...overrides,
  };
}
