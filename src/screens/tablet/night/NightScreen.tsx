import type { ReactNode } from 'react';

export function NightScreen(): ReactNode {
  return null;
}
