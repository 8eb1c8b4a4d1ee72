import type { TabletRead } from '@/apis/generated';

import {
  formatRelativeDate,
  formatTime,
  getLocalDate,
  getTimezoneLabel,
  type Instant,
} from '../time';

export function isCaregiver(tablet: Pick<TabletRead, 'role'>): boolean {
  return tablet.role === 'owner' || tablet.role === 'caregiver';
}

/** Whether the server refuses this member whatever leads to a camera, with `approver_required`. */
export function isUnapprovedCaregiver(tablet: Pick<TabletRead, 'role' | 'auto_answer'>): boolean {
  return tablet.role === 'caregiver' && !tablet.auto_answer;
}

export function canManageContacts(tablet: Pick<TabletRead, 'role' | 'auto_answer'>): boolean {
  return isCaregiver(tablet) && !isUnapprovedCaregiver(tablet);
}

/** Formats a past instant as "8:10 AM" on the tablet's current date, else as "yesterday" or a date. */
export function formatPastInstant(instant: Instant, timezone: string, now: number): string {
  const day = formatRelativeDate(getLocalDate(instant, timezone), getLocalDate(now, timezone));
  if (day === 'Yesterday') return 'yesterday';
  if (day !== 'Today') return day;
  return [formatTime(instant, timezone), getTimezoneLabel(instant, timezone)].join(' ').trim();
}

export function describePresence(tablet: TabletRead, now: number): string {
  if (tablet.paired_at === null) return 'No tablet linked';
  if (!tablet.is_online) {
    return `Offline since ${formatPastInstant(tablet.last_seen_at, tablet.timezone, now)}`;
  }
  const status = tablet.device_status;
  if (status?.is_charging) return 'Online · charging';
  const batteryLevel = status?.battery_level ?? null;
  return batteryLevel === null ? 'Online' : `Online · battery ${batteryLevel}%`;
}

/** Says how a member whose `auto_answer` is off gets it turned on. */
export function describeDisabledCalls({ role }: Pick<TabletRead, 'role'>): string {
  if (role === 'owner') return 'To call, turn on your auto-answer in Contacts.';
  const approver = role === 'caregiver' ? 'the owner' : 'a caregiver';
  return `Calls are off until ${approver} turns them on for you.`;
}
