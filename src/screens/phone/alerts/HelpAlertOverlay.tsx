import type { ReactNode } from 'react';

export function HelpAlertOverlay(): ReactNode {
  return null;
}
