import type { ReactNode } from 'react';

export function AccountOverviewScreen(): ReactNode {
  return null;
}
