import type { TabletRead } from '@/apis/generated';

import { DAY_MS, formatLocalDate, getLocalDate } from '../time';

/** How long before and after the end of Plus the phone points it out. */
const EXPIRY_WARNING_MS = 7 * DAY_MS;

export type PlanState =
  | { status: 'free' | 'unlimited' }
  | { status: 'active' | 'expiring'; endDateText: string }
  | { status: 'expired'; endDateText: string; isRecent: boolean };

type PlanFields = Pick<TabletRead, 'tier' | 'plus_expires_at' | 'timezone'>;

export function getPlanState(tablet: PlanFields, now: number): PlanState {
  const { tier, plus_expires_at: expiresAt, timezone } = tablet;
  if (expiresAt === null) return { status: tier === 'plus' ? 'unlimited' : 'free' };

  const endDateText = formatLocalDate(getLocalDate(expiresAt, timezone), 'MMMM D, YYYY');
  const remainingMs = Date.parse(expiresAt) - now;
  if (remainingMs <= 0) {
    return { status: 'expired', endDateText, isRecent: -remainingMs <= EXPIRY_WARNING_MS };
  }
  if (tier === 'free') return { status: 'free' };
  return { status: remainingMs <= EXPIRY_WARNING_MS ? 'expiring' : 'active', endDateText };
}
