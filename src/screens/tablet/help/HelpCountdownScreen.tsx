import type { ReactNode } from 'react';

export function HelpCountdownScreen(): ReactNode {
  return null;
}
