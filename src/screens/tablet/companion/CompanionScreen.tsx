import type { ReactNode } from 'react';

export function CompanionScreen(): ReactNode {
  return null;
}
