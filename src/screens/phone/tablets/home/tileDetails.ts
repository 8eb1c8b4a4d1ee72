import type { LastCheckInRead, TabletOverviewRead, TabletRead } from '@/apis/generated';
import { formatCount } from '@/common/formatCount';
import { getMoodLabel } from '@/domain/checkIn/answerLabels';
import { formatLocalTime, getLocalDate, toZonedTime } from '@/domain/time';

import type { TileRoute } from './tileDefinitions';

interface ZonedNow {
  now: number;
  timezone: string;
}

function isToday(instant: string, { now, timezone }: ZonedNow): boolean {
  return getLocalDate(instant, timezone) === getLocalDate(now, timezone);
}

/** Formats an instant as "11:00 AM" on the tablet's current date, else as "Jan 17". */
function formatShortInstant(instant: string, zonedNow: ZonedNow): string {
  const template = isToday(instant, zonedNow) ? 'h:mm\u00a0A' : 'MMM\u00a0D';
  return toZonedTime(instant, zonedNow.timezone).format(template);
}

function formatNextInstant(instant: string | null | undefined, zonedNow: ZonedNow): string {
  return instant ? `Next ${formatShortInstant(instant, zonedNow)}` : 'None set';
}

function describeCheckIn(checkIn: LastCheckInRead | null | undefined, zonedNow: ZonedNow): string {
  if (!checkIn || !isToday(checkIn.answered_at, zonedNow)) return 'None today';
  return checkIn.mood === null
    ? 'Done today'
    : `Feeling ${getMoodLabel(checkIn.mood).toLowerCase()}`;
}

function describeLastMessage(
  message: TabletOverviewRead['last_message'],
  zonedNow: ZonedNow,
): string {
  if (!message) return 'Say hello';
  return message.seen_at ? `Seen ${formatShortInstant(message.seen_at, zonedNow)}` : 'Not seen yet';
}

/** Returns the short status text in the corner of each tile. */
export function getTileDetails(
  tablet: TabletRead,
  overview: TabletOverviewRead | undefined,
  now: number,
): Partial<Record<TileRoute, string>> {
  if (!overview) return {};
  const { summary } = overview;
  const zonedNow = { now, timezone: tablet.timezone };
  const nightStart = formatLocalTime(tablet.night_start).replace(':00', '').replace(' ', '\u00a0');

  return {
    Messages: describeLastMessage(overview.last_message, zonedNow),
    Reminders: summary?.are_reminders_paused
      ? 'Paused'
      : formatNextInstant(summary?.next_reminder_at, zonedNow),
    CheckIns: describeCheckIn(summary?.last_check_in, zonedNow),
    Contacts: formatCount(overview.contact_count, 'person', 'people'),
    Photos: formatCount(overview.photo_count, 'photo'),
    Meetings: formatNextInstant(overview.next_meeting_at, zonedNow),
    Music: formatCount(overview.track_count, 'song'),
    FamilyAnswers: 'For Sunny',
    TabletSettings: tablet.night_start === tablet.night_end ? undefined : `Night ${nightStart}`,
    Subscription: tablet.tier === 'plus' ? 'Plus' : 'Free',
    CallLog: 'History',
    TabletAlerts: summary?.open_alert_count ? `${summary.open_alert_count} new` : 'History',
  };
}
