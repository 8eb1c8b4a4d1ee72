import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';

import {
  deleteAccount,
  revokeOtherSessions,
  revokeSession,
  updateAccount,
  type AccountRead,
} from '@/apis/generated';
import { getAccountOptions, getAccountQueryKey } from '@/apis/generated/@tanstack/react-query.gen';
import type { Services } from '@/services/types';
import { endSessionAtom } from '@/stores/session';

import { useServices } from '../useServices';

export function useAccount(): UseQueryResult<AccountRead, unknown> {
  return useQuery(getAccountOptions());
}

interface AccountActions {
  renameAccount: (displayName: string) => Promise<void>;
  signOut: () => Promise<void>;
  signOutOtherPhones: () => Promise<void>;
  eraseAccount: () => Promise<void>;
}

async function waitForNetwork(network: Services['network']): Promise<void> {
  let unsubscribe: (() => void) | undefined;
  await new Promise<void>((resolve) => {
    unsubscribe = network.subscribe((isConnected) => isConnected && resolve());
  });
  unsubscribe?.();
}

export function useAccountActions(): AccountActions {
  const queryClient = useQueryClient();
  const { network } = useServices();
  const clearSession = useSetAtom(endSessionAtom);
  return {
    async renameAccount(displayName) {
      const body = { display_name: displayName };
      const { data } = await updateAccount({ body, throwOnError: true });
      queryClient.setQueryData(getAccountQueryKey(), data);
    },
    async signOut() {
      // The token leaves the phone at once. Offline, its revocation waits for the network.
      void revokeSession({
        throwOnError: false,
        'axios-retry': { onRetry: () => waitForNetwork(network) },
      });
      await clearSession();
    },
    async eraseAccount() {
      await deleteAccount({ throwOnError: true });
      await clearSession();
    },
    async signOutOtherPhones() {
      await revokeOtherSessions({ throwOnError: true });
    },
  };
}
