import type { ReactNode } from 'react';

export function ReminderOverlay(): ReactNode {
  return null;
}
