import type { ReactNode } from 'react';

export function RecentMessagesScreen(): ReactNode {
  return null;
}
