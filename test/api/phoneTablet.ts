import type { TabletRead } from '@/apis/generated';

import { buildDevice, OWNER_ID } from '../support/createTestTablet';
import { mockRoute } from './server';

/** Answers the requests for Dana's account and for Ruth's tablet, which she owns. */
export function mockOwnedTablet(overrides: Partial<TabletRead> = {}) {
  const { free_features, contacts, ...profile } = buildDevice();
  const tablet: TabletRead = {
    ...profile,
    owner_id: OWNER_ID,
    role: 'owner',
    auto_answer: true,
    is_online: true,
    last_seen_at: '2027-01-11T14:41:00Z',
    night_start: '21:00:00',
    night_end: '07:00:00',
    device_status: null,
    ...overrides,
  };
  mockRoute('get', '/tablets/:tabletId', tablet);
  mockRoute('get', '/account', {
    id: OWNER_ID,
    email: 'dana@example.com',
    display_name: 'Dana',
    created_at: '2026-12-01T12:00:00Z',
  });
}
