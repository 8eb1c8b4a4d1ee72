import type { ReactNode } from 'react';

export function PhoneCallHost(): ReactNode {
  return null;
}
