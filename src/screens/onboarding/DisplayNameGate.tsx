import type { ReactNode } from 'react';

export function DisplayNameGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
