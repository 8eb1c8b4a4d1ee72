import type { ReactNode } from 'react';

export function MusicPlayerScreen(): ReactNode {
  return null;
}
