import type { ReactNode } from 'react';

import { useAccount } from '@/hooks/account/useAccount';

import { DisplayNameScreen } from './DisplayNameScreen';

/** Asks a new account for its name. An account that has not loaded never blocks the app. */
export function DisplayNameGate({ children }: { children: ReactNode }): ReactNode {
  return useAccount().data?.display_name === '' ? <DisplayNameScreen /> : children;
}
