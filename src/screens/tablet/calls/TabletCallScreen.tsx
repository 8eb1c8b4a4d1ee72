import type { ReactNode } from 'react';

export function TabletCallScreen(): ReactNode {
  return null;
}
