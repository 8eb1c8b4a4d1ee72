import { addDays, formatLocalDate, formatTime, getLocalDate } from '../time';

/** Returns "at 11:00 AM", "tomorrow at 9:00 AM" or "Jan 18 at 9:00 AM". */
export function formatUpcomingTime(instant: number, now: number, timezone: string): string {
  const date = getLocalDate(instant, timezone);
  const today = getLocalDate(now, timezone);
  const time = `at ${formatTime(instant, timezone)}`;
  if (date <= today) return time;
  return `${date === addDays(today, 1) ? 'tomorrow' : formatLocalDate(date, 'MMM D')} ${time}`;
}
