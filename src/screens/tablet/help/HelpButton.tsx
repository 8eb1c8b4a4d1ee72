import type { ReactNode } from 'react';

export function HelpButton(): ReactNode {
  return null;
}
