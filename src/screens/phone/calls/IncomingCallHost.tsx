import type { ReactNode } from 'react';

export function IncomingCallHost(): ReactNode {
  return null;
}
