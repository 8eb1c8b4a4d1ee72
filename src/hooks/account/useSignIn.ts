import { useSetAtom } from 'jotai';

import { requestSignInCode, verifySignInCode } from '@/apis/generated';
import { startSessionAtom } from '@/stores/session';

interface SignInActions {
  requestCode: (email: string) => Promise<void>;
  /** Starts the session, which replaces the onboarding screens. */
  verifyCode: (email: string, code: string) => Promise<void>;
}

export function useSignIn(): SignInActions {
  const startSession = useSetAtom(startSessionAtom);
  return {
    async requestCode(email) {
      await requestSignInCode({ body: { email }, throwOnError: true });
    },
    async verifyCode(email, code) {
      const { data } = await verifySignInCode({ body: { email, code }, throwOnError: true });
      await startSession({ session: { kind: 'account' }, token: data.token });
    },
  };
}
