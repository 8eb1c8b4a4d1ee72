import type { ReactNode } from 'react';

export function TabletListScreen(): ReactNode {
  return null;
}
