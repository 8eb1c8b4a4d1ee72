import { skipToken, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { BillingStatus } from '@/services/account/types';

import { useInvalidateResources } from '../useInvalidateResources';
import { useServices } from '../useServices';

interface BillingState {
  /** False in a build without store billing. */
  isAvailable: boolean;
  statusQuery: UseQueryResult<BillingStatus>;
  purchasePlus: () => void;
  isPurchasing: boolean;
  hasPurchaseFailed: boolean;
}

export function useBilling(tabletId: string): BillingState {
  const { billing } = useServices();
  const invalidateResources = useInvalidateResources();
  const statusQuery = useQuery({
    queryKey: ['billingStatus', tabletId],
    queryFn: billing ? () => billing.getStatus(tabletId) : skipToken,
  });
  const purchase = useMutation({
    mutationFn: async () => billing?.purchase(tabletId),
    // The server's tier is read first, so a completed purchase is never shown as pending.
    onSuccess: () => invalidateResources('tablets').then(() => statusQuery.refetch()),
  });

  return {
    isAvailable: billing !== null,
    statusQuery,
    purchasePlus: () => purchase.mutate(),
    isPurchasing: purchase.isPending,
    hasPurchaseFailed: purchase.isError,
  };
}
