import type { ReactNode } from 'react';

export function SetupChecklistScreen(): ReactNode {
  return null;
}
