import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { createDeviceToken, createPairing } from '@/apis/generated';
import { getErrorCode } from '@/common/errors';
import { SECOND_MS } from '@/domain/time';
import { startSessionAtom } from '@/stores/session';

import { useServices } from '../useServices';

const PAIRING_QUERY_KEY = ['pairing'];
const POLL_INTERVAL_MS = 3 * SECOND_MS;
const RETRY_INTERVAL_MS = 10 * SECOND_MS;

export type PairingState =
  { status: 'ready'; code: string } | { status: 'loading' | 'offline' | 'unavailable' };

/** Keeps a valid pairing code, and starts the device session once a caregiver claims it. */
export function usePairing(): PairingState {
  const queryClient = useQueryClient();
  const { connectRealtime } = useServices();
  const startSession = useSetAtom(startSessionAtom);

  const pairing = useQuery({
    queryKey: PAIRING_QUERY_KEY,
    queryFn: async () => (await createPairing({ throwOnError: true })).data,
    staleTime: Infinity,
    refetchInterval: (query) => (query.state.data ? false : RETRY_INTERVAL_MS),
    refetchIntervalInBackground: true,
  });
  const secret = pairing.data?.pairing_secret;

  async function exchangeSecret(pairingSecret: string): Promise<boolean> {
    try {
      const body = { pairing_secret: pairingSecret };
      const { data } = await createDeviceToken({ body, throwOnError: true });
      const session = { kind: 'device', tabletId: data.tablet_id } as const;
      await startSession({ session, token: data.token });
      return true;
    } catch (error) {
      // Only the server decides expiry: a code claimed in its last second is still exchanged.
      const code = getErrorCode(error);
      if (code === 'pairing_expired')
        void queryClient.resetQueries({ queryKey: PAIRING_QUERY_KEY });
      else if (code !== 'pairing_pending') throw error;
      return false;
    }
  }

  const { error: exchangeError, refetch: retryExchange } = useQuery({
    queryKey: ['pairingExchange', secret],
    queryFn: secret ? () => exchangeSecret(secret) : skipToken,
    refetchInterval: POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
  });

  useEffect(() => {
    if (!secret) return;
    const connection = connectRealtime(async () => ({ pairing_secret: secret }));
    // Each exchange revokes the previous one's token, so two must never overlap.
    connection.subscribe('tablet:claimed', () => void retryExchange({ cancelRefetch: false }));
    return () => connection.close();
  }, [connectRealtime, retryExchange, secret]);

  const error = pairing.error ?? exchangeError;
  if (error) return { status: getErrorCode(error) ? 'unavailable' : 'offline' };
  if (pairing.data) return { status: 'ready', code: pairing.data.code };
  return { status: 'loading' };
}
