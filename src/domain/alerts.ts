import type { AlertRead } from '@/apis/generated/types.gen';

import { formatRelativeDate, formatTime, getLocalDate, getTimezoneLabel } from './time';

/** Formats as "Today, 9:05 AM", naming the tablet's zone when the phone is in another. */
export function formatAlertTime(
  { raised_at, tablet: { timezone } }: AlertRead,
  now: number,
): string {
  const day = formatRelativeDate(getLocalDate(raised_at, timezone), getLocalDate(now, timezone));
  const parts = [`${day},`, formatTime(raised_at, timezone), getTimezoneLabel(raised_at, timezone)];
  return parts.filter(Boolean).join(' ');
}

export type AlertRow = AlertRead | 'open' | 'none' | 'earlier';

/** Lists open alerts, Help first, and then earlier ones, each under its section's row. */
export function buildAlertRows(openAlerts: AlertRead[], earlierAlerts: AlertRead[]): AlertRow[] {
  // The two lists are fetched apart, so for a moment an alert can be in both.
  const openIds = new Set(openAlerts.map(({ id }) => id));
  const closedAlerts = earlierAlerts.filter(({ id }) => !openIds.has(id));
  return [
    openAlerts.length > 0 ? 'open' : 'none',
    ...openAlerts.filter(({ kind }) => kind === 'help'),
    ...openAlerts.filter(({ kind }) => kind !== 'help'),
    ...(closedAlerts.length > 0 ? ['earlier' as const, ...closedAlerts] : []),
  ];
}
