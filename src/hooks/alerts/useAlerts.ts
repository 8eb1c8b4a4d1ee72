import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import {
  acknowledgeAlertMutation,
  listAlertsInfiniteOptions,
} from '@/apis/generated/@tanstack/react-query.gen';
import type { AlertPage, AlertRead } from '@/apis/generated/types.gen';

import { useInvalidateResources } from '../useInvalidateResources';

function selectAlerts({ pages }: InfiniteData<AlertPage>): AlertRead[] {
  return pages.flatMap((page) => page.items);
}

/** Without `tabletId`, the alerts of every tablet. */
export function useAlerts(
  isOpen: boolean,
  tabletId?: string,
): UseInfiniteQueryResult<AlertRead[], unknown> {
  return useInfiniteQuery({
    ...listAlertsInfiniteOptions({ query: { is_open: isOpen, tablet_id: tabletId } }),
    initialPageParam: {},
    getNextPageParam: (page) => page.next_cursor,
    select: selectAlerts,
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
