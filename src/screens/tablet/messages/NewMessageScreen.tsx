import type { ReactNode } from 'react';

export function NewMessageScreen(): ReactNode {
  return null;
}
