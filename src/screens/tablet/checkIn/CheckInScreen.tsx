import type { ReactNode } from 'react';

export function CheckInScreen(): ReactNode {
  return null;
}
