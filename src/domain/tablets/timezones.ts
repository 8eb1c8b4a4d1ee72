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

/** Returns the zones that match, or `selectedTimezone` and the US zones for an empty search. */
export function searchTimezones(
  timezones: string[],
  selectedTimezone: string,
  searchText: string,
): string[] {
  const suggestions = [selectedTimezone, ...Object.keys(US_TIMEZONE_NAMES)];
  const candidates = searchText.trim() ? [...suggestions, ...timezones] : suggestions;
  return [...new Set(candidates)].filter((timezone) =>
    matchesSearch(`${formatTimezoneName(timezone)} ${timezone}`, searchText),
  );
}
