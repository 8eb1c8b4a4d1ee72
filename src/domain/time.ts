import dayjs, { type Dayjs } from 'dayjs';
import utcPlugin from 'dayjs/plugin/utc';

import { getUtcOffsetMs } from './utcOffset';

dayjs.extend(utcPlugin);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Epoch milliseconds or an ISO 8601 instant. */
export type Instant = number | string;

export type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

const DATE_FORMAT = 'YYYY-MM-DD';

/** The app's only conversion to a zone's wall clock. The result has a fixed offset, not a zone. */
export function toZonedTime(instant: Instant, timezone: string): Dayjs {
  const time = dayjs(instant);
  return time.utcOffset(getUtcOffsetMs(time.valueOf(), timezone) / MINUTE_MS);
}

/**
 * Converts a wall-clock date (YYYY-MM-DD) and time (HH:mm[:ss]) to epoch milliseconds. A time that
 * occurs twice is the first of the two, and one that is skipped moves forward by the gap.
 */
export function toInstant(localDate: string, localTime: string, timezone: string): number {
  const wallClockMs = dayjs.utc(`${localDate} ${localTime}`).valueOf();
  const earlierOffsetMs = getUtcOffsetMs(wallClockMs - DAY_MS, timezone);
  const laterOffsetMs = getUtcOffsetMs(wallClockMs + DAY_MS, timezone);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getUtcOffsetMs(wallClockMs - offsetMs, timezone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? earlierOffsetMs);
}

export function getDeviceTimezone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns YYYY-MM-DD. */
export function getLocalDate(instant: Instant, timezone: string): string {
  return toZonedTime(instant, timezone).format(DATE_FORMAT);
}

/** Returns HH:mm. */
export function getLocalTime(instant: Instant, timezone: string): string {
  return toZonedTime(instant, timezone).format('HH:mm');
}

export function addDays(localDate: string, dayCount: number): string {
  return dayjs.utc(localDate).add(dayCount, 'day').format(DATE_FORMAT);
}

export function getDayPeriod(instant: Instant, timezone: string): DayPeriod {
  const hour = toZonedTime(instant, timezone).hour();
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** Formats an instant as "9:05 AM". */
export function formatTime(instant: Instant, timezone: string): string {
  return toZonedTime(instant, timezone).format('h:mm A');
}

/** Formats a wall-clock time (HH:mm[:ss]) as "9:05 AM". */
export function formatLocalTime(localTime: string): string {
  return dayjs.utc(`2000-01-01 ${localTime}`).format('h:mm A');
}

/** Formats a calendar date (YYYY-MM-DD) with a dayjs `template`. */
export function formatLocalDate(localDate: string, template = 'ddd, MMM D'): string {
  return dayjs.utc(localDate).format(template);
}

/** Returns "Today", "Yesterday", "Tomorrow" or a short date such as "Mon, Jan 11". */
export function formatRelativeDate(localDate: string, today: string): string {
  if (localDate === today) return 'Today';
  if (localDate === addDays(today, -1)) return 'Yesterday';
  if (localDate === addDays(today, 1)) return 'Tomorrow';
  const isSameYear = localDate.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(localDate, isSameYear ? 'ddd, MMM D' : 'MMM D, YYYY');
}

/** Returns a label such as "New York time" when `timezone` differs from the device's, else null. */
export function getTimezoneLabel(instant: Instant, timezone: string): string | null {
  if (toZonedTime(instant, timezone).utcOffset() === dayjs(instant).utcOffset()) return null;
  return `${timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ')} time`;
}
