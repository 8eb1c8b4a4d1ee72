import type { TabletRead } from '@/apis/generated';

import { ACCOUNT, buildListedTablet } from './accounts';
import { mockRoute } from './server';

/** Answers the requests for Dana's account and for Ruth's tablet, which she owns. */
export function mockOwnedTablet(overrides: Partial<TabletRead> = {}) {
  const tablet = buildListedTablet({ last_seen_at: '2027-01-11T14:41:00Z', ...overrides });
  mockRoute('get', '/tablets/:tabletId', tablet);
  mockRoute('get', '/account', ACCOUNT);
}
