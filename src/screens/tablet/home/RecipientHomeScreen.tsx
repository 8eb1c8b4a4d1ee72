import type { ReactNode } from 'react';

export function RecipientHomeScreen(): ReactNode {
  return null;
}
