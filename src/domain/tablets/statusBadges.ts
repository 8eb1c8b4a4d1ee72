import type { TabletEntry } from './attention';

export interface StatusBadge {
  label: string;
  tone: 'done' | 'missed' | 'unknown' | 'upcoming';
}

export function listStatusBadges({ alerts }: TabletEntry, _now: number): StatusBadge[] {
  return alerts.slice(0, 1).map((alert) => ({ label: alert.title, tone: 'unknown' }));
}
