// dayjs's timezone plugin also asks Intl for the zone's name. On iOS, Hermes splits a name such as
// "GMT+1" into parts and labels the 1 as the minute, so the plugin's offsets are wrong there.
const WALL_CLOCK_FIELDS = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  second: '2-digit',
  hour12: false,
} as const;

/** Creating a formatter takes far longer than using one. */
const formattersByTimezone = new Map<string, Intl.DateTimeFormat>();

/** A name that is corrupt, or newer than the device's zone database, selects the device's zone. */
function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_FIELDS, timeZone });
  } catch {
    return new Intl.DateTimeFormat('en-US', WALL_CLOCK_FIELDS);
  }
}

/** Returns how far the wall clock of `timezone` is ahead of UTC at `epochMs`, or NaN for NaN. */
export function getUtcOffsetMs(epochMs: number, timezone: string): number {
  if (Number.isNaN(epochMs)) return NaN;
  const formatter = formattersByTimezone.get(timezone) ?? createFormatter(timezone);
  formattersByTimezone.set(timezone, formatter);
  const parts = formatter.formatToParts(epochMs);
  const readField = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  const wallClockMs = Date.UTC(
    readField('year'),
    readField('month') - 1,
    readField('day'),
    // With `hour12: false`, en-US counts the hour after midnight as 24.
    readField('hour') % 24,
    readField('minute'),
    readField('second'),
    new Date(epochMs).getUTCMilliseconds(),
  );
  return wallClockMs - epochMs;
}
