import type { AlertKind, TabletListItemRead } from '@/apis/generated';

import { formatTopAlertTitle } from '../alerts';
import { getPlanState } from './plan';
import { formatPastInstant } from './status';

export interface StatusBadge {
  label: string;
  tone: 'done' | 'missed' | 'unknown' | 'upcoming' | 'neutral';
}

const URGENT_ALERT_KINDS: AlertKind[] = ['help', 'check_in_concern'];

/** Returns the pills of a tablet's card in the list. A caller's card has none. */
export function listStatusBadges(tablet: TabletListItemRead, now: number): StatusBadge[] {
  if (!tablet.summary) return [];
  const { top_alert, last_check_in, are_reminders_paused } = tablet.summary;
  const { open_alert_count, done_count, due_count } = tablet.summary;
  const badges: StatusBadge[] = [];

  if (top_alert) {
    const tone = URGENT_ALERT_KINDS.includes(top_alert.kind) ? 'missed' : 'unknown';
    badges.push({ label: formatTopAlertTitle(top_alert, tablet.timezone, now), tone });
  }
  if (open_alert_count > 1)
    badges.push({ label: `+${open_alert_count - 1} more`, tone: 'unknown' });
  if (are_reminders_paused) badges.push({ label: 'Reminders paused', tone: 'neutral' });
  if (due_count > 0) {
    const tone = done_count === due_count ? 'done' : 'neutral';
    badges.push({ label: `${done_count} of ${due_count} done`, tone });
  }
  if (last_check_in) {
    const answeredText = formatPastInstant(last_check_in.answered_at, tablet.timezone, now);
    badges.push({ label: `Checked in ${answeredText}`, tone: 'upcoming' });
  }
  const plan = getPlanState(tablet, now);
  if (plan.status === 'expired' && plan.isRecent)
    badges.push({ label: 'Plus ended', tone: 'unknown' });
  if (plan.status === 'expiring' && top_alert?.kind !== 'plus_ending') {
    badges.push({ label: 'Plus ends soon', tone: 'unknown' });
  }
  return badges;
}
