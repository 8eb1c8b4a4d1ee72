import type { ReactNode } from 'react';

export function AlertListScreen(): ReactNode {
  return null;
}
