import { matchesSearch } from '../search';

/** US users know their zones by these names, which IANA identifiers do not contain. */
const US_TIMEZONE_NAMES: Record<string, string> = {
  'America/New_York': 'Eastern Time',
  'America/Chicago': 'Central Time',
  'America/Denver': 'Mountain Time',
  'America/Phoenix': 'Arizona Time',
  'America/Los_Angeles': 'Pacific Time',
  'America/Anchorage': 'Alaska Time',
  'Pacific/Honolulu': 'Hawaii Time',
};

/** Formats "America/New_York" as "New York (Eastern Time)", "Europe/Oslo" as "Oslo (Europe)". */
export function formatTimezoneName(timezone: string): string {
  const segments = timezone.replaceAll('_', ' ').split('/');
  if (segments.length === 1) return timezone;
  return `${segments.at(-1)} (${US_TIMEZONE_NAMES[timezone] ?? segments[0]})`;
}

/** Returns the matching zones: `selectedTimezone` first, then the US zones, then the rest. */
export function searchTimezones(
  timezones: string[],
  selectedTimezone: string,
  searchText: string,
): string[] {
  return [...new Set([selectedTimezone, ...Object.keys(US_TIMEZONE_NAMES), ...timezones])].filter(
    (timezone) => matchesSearch(`${formatTimezoneName(timezone)} ${timezone}`, searchText),
  );
}
