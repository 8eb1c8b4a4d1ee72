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

/** Abbreviations and large cities that people search for, and that name no IANA zone. */
const US_TIMEZONE_KEYWORDS: Record<string, string> = {
  'America/New_York':
    'EST EDT NYC Atlanta Baltimore Boston Charlotte Cleveland Columbus Jacksonville Miami Orlando Philadelphia Pittsburgh Raleigh Tampa Washington DC',
  'America/Chicago':
    'CST CDT Austin Dallas Houston Kansas City Memphis Milwaukee Minneapolis Nashville New Orleans Oklahoma City Omaha San Antonio St Louis',
  'America/Denver': 'MST MDT Albuquerque El Paso Salt Lake City',
  'America/Phoenix': 'Tucson',
  'America/Los_Angeles':
    'PST PDT California Las Vegas Portland Oregon Sacramento San Diego San Francisco San Jose Seattle',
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
    matchesSearch(
      [formatTimezoneName(timezone), timezone, US_TIMEZONE_KEYWORDS[timezone]].join(' '),
      searchText,
    ),
  );
}
