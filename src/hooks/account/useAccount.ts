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
import { endSessionAtom } from '@/stores/session';

export function useAccount(): UseQueryResult<AccountRead, unknown> {
  return useQuery(getAccountOptions());
}

interface AccountActions {
  renameAccount: (displayName: string) => Promise<void>;
  signOut: () => Promise<void>;
  signOutOtherPhones: () => Promise<void>;
  eraseAccount: () => Promise<void>;
}

export function useAccountActions(): AccountActions {
  const queryClient = useQueryClient();
  const clearSession = useSetAtom(endSessionAtom);
  return {
    async renameAccount(displayName) {
      const body = { display_name: displayName };
      const { data } = await updateAccount({ body, throwOnError: true });
      queryClient.setQueryData(getAccountQueryKey(), data);
    },
    async signOut() {
      // Signing out must work offline; the token is deleted from the phone either way.
      await revokeSession({ throwOnError: false, 'axios-retry': { retries: 0 } });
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
