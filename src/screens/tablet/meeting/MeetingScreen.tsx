import type { ReactNode } from 'react';

export function MeetingScreen(): ReactNode {
  return null;
}
