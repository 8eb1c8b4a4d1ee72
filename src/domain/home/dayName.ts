import { getDayPeriod, toZonedTime } from '../time';

/** Returns the day in words, such as "Monday morning". */
export function formatDayName(instant: number, timezone: string): string {
  const time = toZonedTime(instant, timezone);
  const period = getDayPeriod(instant, timezone);
  // At 2 AM "Tuesday night" would name the wrong night.
  const isBeforeDawn = period === 'night' && time.hour() < 12;
  return time.format(isBeforeDawn ? 'dddd[, before dawn]' : `dddd [${period}]`);
}
