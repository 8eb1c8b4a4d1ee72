import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import {
  getAlertPreferencesOptions,
  sendTestAlertMutation,
  updateAlertPreferencesMutation,
} from '@/apis/generated/@tanstack/react-query.gen';
import type { AlertKind, AlertPreferences } from '@/apis/generated/types.gen';
import { getErrorMessage } from '@/common/errors';
import { useShowToast } from '@/stores/toasts';

import { useInvalidateResources } from '../useInvalidateResources';
import { useServices } from '../useServices';

interface AlertPreferenceControls {
  query: UseQueryResult<AlertPreferences, unknown>;
  /** The stored kinds, or those being saved. */
  mutedKinds: AlertKind[];
  setEmailEnabled(kind: AlertKind, isEnabled: boolean): void;
}

export function useAlertPreferences(): AlertPreferenceControls {
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const options = getAlertPreferencesOptions();
  const query = useQuery(options);
  const { mutate, isPending, variables } = useMutation({
    ...updateAlertPreferencesMutation(),
    // One scope sends quick successive changes in order.
    scope: { id: 'alertPreferences' },
    onSuccess: (preferences) => queryClient.setQueryData(options.queryKey, preferences),
    onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }),
  });
  const mutedKinds = (isPending ? variables.body : query.data)?.muted_email_kinds ?? [];

  function setEmailEnabled(kind: AlertKind, isEnabled: boolean): void {
    const otherKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind);
    mutate({ body: { muted_email_kinds: isEnabled ? otherKinds : [...otherKinds, kind] } });
  }

  return { query, mutedKinds, setEmailEnabled };
}

export function useTestAlert(): { requestTestAlert(tabletId: string): void; isPending: boolean } {
  const { createId } = useServices();
  const showToast = useShowToast();
  const invalidateResources = useInvalidateResources();
  const { mutate, isPending } = useMutation({
    ...sendTestAlertMutation(),
    onSuccess: () => {
      showToast({ tone: 'success', message: 'Test alert raised. Look for it in your e-mail.' });
      return invalidateResources('alerts');
    },
    onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }),
  });
  return {
    requestTestAlert: (tabletId) =>
      mutate({ path: { tablet_id: tabletId }, body: { id: createId() } }),
    isPending,
  };
}
