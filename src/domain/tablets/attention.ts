import type { TabletListItemRead, TabletRead } from '@/apis/generated';

import { matchesSearch } from '../search';
import { isCaregiver } from './status';

export const MIN_SEARCHABLE_TABLET_COUNT = 5;

const SECTION_TITLES = ['Needs attention', 'No alerts', 'Family and friends'] as const;

type SectionTitle = (typeof SECTION_TITLES)[number];

export interface SectionHeading {
  title: SectionTitle;
  tabletCount: number;
}

export type TabletListRow = SectionHeading | TabletListItemRead;

export function searchTablets<TTablet extends TabletRead>(
  tablets: TTablet[],
  searchText: string,
): TTablet[] {
  // A care home's tablets share a city, whose letters would match every initial: "Mary B".
  const nameMatches = tablets.filter((tablet) => matchesSearch(tablet.recipient_name, searchText));
  if (nameMatches.length > 0) return nameMatches;
  return tablets.filter((tablet) =>
    matchesSearch(`${tablet.recipient_name} ${tablet.weather_city}`, searchText),
  );
}

export function needsAttention(tablet: TabletListItemRead): boolean {
  return isCaregiver(tablet) && (Boolean(tablet.summary?.top_alert) || !tablet.is_online);
}

function getSectionTitle(tablet: TabletListItemRead): SectionTitle {
  if (!isCaregiver(tablet)) return 'Family and friends';
  return needsAttention(tablet) ? 'Needs attention' : 'No alerts';
}

/** Returns each non-empty section's heading followed by its tablets, in the server's urgency order. */
export function buildTabletListRows(tablets: TabletListItemRead[]): TabletListRow[] {
  return SECTION_TITLES.flatMap((title) => {
    const sectionTablets = tablets.filter((tablet) => getSectionTitle(tablet) === title);
    return sectionTablets.length > 0
      ? [{ title, tabletCount: sectionTablets.length }, ...sectionTablets]
      : [];
  });
}
