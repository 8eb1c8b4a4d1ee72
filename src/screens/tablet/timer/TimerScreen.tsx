import type { ReactNode } from 'react';

export function TimerScreen(): ReactNode {
  return null;
}
