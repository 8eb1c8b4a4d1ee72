import type { ReactNode } from 'react';

export function HelpBanner(): ReactNode {
  return null;
}
