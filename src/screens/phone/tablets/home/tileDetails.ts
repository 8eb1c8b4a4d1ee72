import type { TabletOverviewRead, TabletRead, TabletSummaryRead } from '@/apis/generated';
import { formatCount } from '@/common/formatCount';
import { getMoodLabel } from '@/domain/checkIn/answerLabels';
import { formatLocalTime, formatTime, getLocalDate, toZonedTime } from '@/domain/time';

import type { TileRoute } from './tileDefinitions';

interface ZonedNow {
  now: number;
  timezone: string;
}

function isToday(instant: string, { now, timezone }: ZonedNow): boolean {
  return getLocalDate(instant, timezone) === getLocalDate(now, timezone);
}

/** Formats an instant as "Next 11:00 AM" on the tablet's current date, else as "Next Jan 17". */
function formatNextInstant(instant: string | null | undefined, zonedNow: ZonedNow): string {
  if (!instant) return 'None planned';
  const text = isToday(instant, zonedNow)
    ? formatTime(instant, zonedNow.timezone)
    : toZonedTime(instant, zonedNow.timezone).format('MMM D');
  return `Next ${text.replace(' ', '\u00a0')}`;
}

function describeCheckIn(checkIn: TabletSummaryRead['last_check_in'], zonedNow: ZonedNow): string {
  if (!checkIn || !isToday(checkIn.answered_at, zonedNow)) return 'None today';
  return checkIn.mood === null
    ? 'Done today'
    : `Feeling ${getMoodLabel(checkIn.mood).toLowerCase()}`;
}

/** Returns the short status text in the corner of each tile. */
export function getTileDetails(
  tablet: TabletRead,
  overview: TabletOverviewRead | undefined,
  now: number,
): Partial<Record<TileRoute, string>> {
  if (!overview?.summary) return {};
  const { summary } = overview;
  const zonedNow = { now, timezone: tablet.timezone };
  const nightStart = formatLocalTime(tablet.night_start).replace(':00', '').replace(' ', '\u00a0');

  return {
    Reminders: summary.are_reminders_paused
      ? 'Paused'
      : formatNextInstant(summary.next_reminder_at, zonedNow),
    CheckIns: describeCheckIn(summary.last_check_in, zonedNow),
    Contacts: formatCount(overview.contact_count, 'person', 'people'),
    Photos: formatCount(overview.photo_count, 'photo'),
    Meetings: formatNextInstant(overview.next_meeting_at, zonedNow),
    Music: formatCount(overview.track_count, 'song'),
    TabletSettings: tablet.night_start === tablet.night_end ? undefined : `Night ${nightStart}`,
    Subscription: tablet.tier === 'plus' ? 'Plus' : 'Free',
  };
}
