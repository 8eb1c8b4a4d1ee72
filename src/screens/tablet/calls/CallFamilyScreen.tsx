import type { ReactNode } from 'react';

export function CallFamilyScreen(): ReactNode {
  return null;
}
