import type { TabletRead } from '@/apis/generated';

import { matchesSearch } from '../search';
import { isCaregiver } from './status';

export interface OpenAlert {
  tablet_id: string;
  kind: string;
  title: string;
}

export interface TabletEntry {
  tablet: TabletRead;
  alerts: OpenAlert[];
  needsAttention: boolean;
}

export interface TabletSection {
  title: string;
  entries: TabletEntry[];
}

/** Lower is more urgent: Help, another alert, an unreachable tablet, then the rest. */
function getUrgencyRank({ alerts, needsAttention }: TabletEntry): number {
  if (alerts.some((alert) => alert.kind === 'help')) return 0;
  if (alerts.length > 0) return 1;
  return needsAttention ? 2 : 3;
}

function compareEntries(first: TabletEntry, second: TabletEntry): number {
  return (
    getUrgencyRank(first) - getUrgencyRank(second) ||
    first.tablet.recipient_name.localeCompare(second.tablet.recipient_name)
  );
}

/**
 * Returns the non-empty sections of the tablet list. `openAlerts` is undefined while unknown, and
 * no section then claims that there are no alerts.
 */
export function groupTabletsByAttention(
  tablets: TabletRead[],
  openAlerts: OpenAlert[] | undefined,
  searchText: string,
): TabletSection[] {
  const entries = tablets
    .filter((tablet) =>
      matchesSearch(`${tablet.recipient_name} ${tablet.weather_city}`, searchText),
    )
    .map((tablet) => {
      const alerts = (openAlerts ?? []).filter((alert) => alert.tablet_id === tablet.id);
      const needsAttention = isCaregiver(tablet) && (alerts.length > 0 || !tablet.is_online);
      return { tablet, alerts, needsAttention };
    })
    .sort(compareEntries);

  return [
    { title: 'Needs attention', entries: entries.filter((entry) => entry.needsAttention) },
    {
      title: openAlerts ? 'No alerts' : 'Online',
      entries: entries.filter((entry) => !entry.needsAttention && isCaregiver(entry.tablet)),
    },
    { title: 'Family and friends', entries: entries.filter((entry) => !isCaregiver(entry.tablet)) },
  ].filter((section) => section.entries.length > 0);
}
