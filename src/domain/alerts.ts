import type { AlertRead, TopAlertRead } from '@/apis/generated/types.gen';

import { formatRelativeDate, getLocalDate, HOUR_MS, MINUTE_MS } from './time';

/** Formats as "12 min ago", "3 hr ago" or "Yesterday". The alert's body states the exact time. */
export function formatAlertAge(
  { raised_at, tablet: { timezone } }: AlertRead,
  now: number,
): string {
  const ageMs = now - Date.parse(raised_at);
  if (ageMs < MINUTE_MS) return 'Just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  const [raisedDate, today] = [getLocalDate(raised_at, timezone), getLocalDate(now, timezone)];
  if (raisedDate === today) return `${Math.floor(ageMs / HOUR_MS)} hr ago`;
  return formatRelativeDate(raisedDate, today);
}

/** Dates the title of an earlier day's alert, so that an old missed dose is not read as today's. */
export function formatTopAlertTitle(
  { title, raised_at }: TopAlertRead,
  timezone: string,
  now: number,
): string {
  const [raisedDate, today] = [getLocalDate(raised_at, timezone), getLocalDate(now, timezone)];
  return raisedDate < today ? `${formatRelativeDate(raisedDate, today)}: ${title}` : title;
}

/** Appends the Help alerts of `topAlerts` that belong to a page not yet in `loadedAlerts`. */
export function addUnloadedHelpAlerts(
  loadedAlerts: AlertRead[],
  topAlerts: AlertRead[],
): AlertRead[] {
  const loadedIds = new Set(loadedAlerts.map(({ id }) => id));
  return [
    ...loadedAlerts,
    ...topAlerts.filter(({ id, kind }) => kind === 'help' && !loadedIds.has(id)),
  ];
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
