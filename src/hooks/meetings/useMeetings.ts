import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  deleteMeetingMutation,
  getMeetingScheduleOptions,
  saveMeetingMutation,
} from '@/apis/generated/@tanstack/react-query.gen';
import type { MeetingScheduleRead, MeetingUpdate } from '@/apis/generated/types.gen';

import { useInvalidateResources } from '../useInvalidateResources';

export function useMeetingSchedule(
  tabletId: string,
  enabled: boolean,
): UseQueryResult<MeetingScheduleRead, unknown> {
  return useQuery({ ...getMeetingScheduleOptions({ path: { tablet_id: tabletId } }), enabled });
}

interface MeetingActions {
  saveMeeting(body: MeetingUpdate): Promise<unknown>;
  deleteMeeting(): Promise<unknown>;
}

export function useMeetingActions(tabletId: string, id: string): MeetingActions {
  const invalidateResources = useInvalidateResources();
  const onSuccess = (): Promise<void> => invalidateResources('meetings', 'tablets');
  const saving = useMutation({ ...saveMeetingMutation(), onSuccess });
  const deletion = useMutation({ ...deleteMeetingMutation(), onSuccess });
  const path = { tablet_id: tabletId, id };
  return {
    saveMeeting: (body) => saving.mutateAsync({ path, body }),
    deleteMeeting: () => deletion.mutateAsync({ path }),
  };
}
