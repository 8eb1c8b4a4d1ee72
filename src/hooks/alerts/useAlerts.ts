import { useInfiniteQuery, useMutation, type UseInfiniteQueryResult } from '@tanstack/react-query';

import {
  acknowledgeAlertMutation,
  listAlertsInfiniteOptions,
} from '@/apis/generated/@tanstack/react-query.gen';
import type { AlertRead } from '@/apis/generated/types.gen';

import { flattenPages } from '../flattenPages';
import { useInvalidateResources } from '../useInvalidateResources';

/** Without `tabletId`, the alerts of every tablet. */
export function useAlerts(
  isOpen: boolean,
  tabletId?: string,
): UseInfiniteQueryResult<AlertRead[], unknown> {
  return useInfiniteQuery({
    ...listAlertsInfiniteOptions({ query: { is_open: isOpen, tablet_id: tabletId } }),
    initialPageParam: {},
    getNextPageParam: (page) => page.next_cursor,
    select: flattenPages,
  });
}

interface AlertAcknowledgement {
  acknowledge(onSuccess?: () => void): void;
  isPending: boolean;
  error: unknown;
}

export function useAlertAcknowledgement(alertId: string): AlertAcknowledgement {
  const invalidateResources = useInvalidateResources();
  const { mutateAsync, isPending, error } = useMutation({
    ...acknowledgeAlertMutation(),
    onSuccess: () => invalidateResources('alerts', 'tablets'),
  });
  return {
    // Not `mutate`'s callback, which is dropped when the acknowledged alert's card unmounts.
    acknowledge: (onSuccess) =>
      void mutateAsync({ path: { alert_id: alertId } }).then(onSuccess, () => undefined),
    isPending,
    error,
  };
}
