import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { updateTabletSettings, type SettingsRead, type SettingsUpdate } from '@/apis/generated';
import { getTabletSettingsOptions } from '@/apis/generated/@tanstack/react-query.gen';
import { getErrorMessage } from '@/common/errors';
import { useShowToast } from '@/stores/toasts';

export interface SettingsActions {
  /** For forms, which show a rejection themselves. */
  saveSettings(changes: SettingsUpdate): Promise<unknown>;
  /** For switches and sliders: a failure reverts the control and shows a toast. */
  applySettings(changes: SettingsUpdate): void;
}

/** Changes that are still being saved are laid over the data, so that controls respond at once. */
export function useTabletSettings(tabletId: string): UseQueryResult<SettingsRead, unknown> {
  const pendingChanges = useMutationState({
    filters: { mutationKey: ['settings', tabletId], status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  return useQuery({
    ...getTabletSettingsOptions({ path: { tablet_id: tabletId } }),
    select: (settings): SettingsRead => Object.assign({}, settings, ...pendingChanges),
  });
}

export function useSettingsActions(tabletId: string): SettingsActions {
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const path = { tablet_id: tabletId };
  const { mutateAsync: saveSettings } = useMutation({
    mutationKey: ['settings', tabletId],
    // Mutations that share a scope run in order, so the last change wins.
    scope: { id: `settings/${tabletId}` },
    mutationFn: (body: SettingsUpdate) => updateTabletSettings({ path, body, throwOnError: true }),
    onSuccess: ({ data }) =>
      queryClient.setQueryData(getTabletSettingsOptions({ path }).queryKey, data),
  });

  return {
    saveSettings,
    applySettings: (changes) =>
      void saveSettings(changes).catch((error: unknown) =>
        showToast({ tone: 'error', message: `Not saved. ${getErrorMessage(error)}` }),
      ),
  };
}
