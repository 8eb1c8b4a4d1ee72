import type { ReactNode } from 'react';

export function SlideshowScreen(): ReactNode {
  return null;
}
