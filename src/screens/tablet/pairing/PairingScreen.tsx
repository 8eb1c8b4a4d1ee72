import type { ReactNode } from 'react';

export function PairingScreen(): ReactNode {
  return null;
}
