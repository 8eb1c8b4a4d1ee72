import { useAtomValue, useSetAtom } from 'jotai';

import { getMeetingScheduleOptions } from '@/apis/generated/@tanstack/react-query.gen';
import { reportMeeting } from '@/apis/generated/sdk.gen';
import { isPermanentRefusal } from '@/common/errors';
import { getAttempt } from '@/domain/meetings/schedule';
import {
  meetingAttemptsAtom,
  meetingScheduleAtom,
  updateMeetingAttemptAtom,
} from '@/stores/meetings';
import { pairedTabletIdAtom } from '@/stores/session';
import { enabledFeaturesAtom } from '@/stores/tablet';

import { useRetriedTask } from '../useRetriedTask';
import { useSyncedQuery } from '../useSyncedQuery';

/** Syncs the meeting schedule, and reports each outcome until the server has it. */
export function useMeetingRuntime(): void {
  const tabletId = useAtomValue(pairedTabletIdAtom);
  const enabled = useAtomValue(enabledFeaturesAtom).includes('meetings');
  const { meetings } = useAtomValue(meetingScheduleAtom);
  const attempts = useAtomValue(meetingAttemptsAtom);
  const updateAttempt = useSetAtom(updateMeetingAttemptAtom);

  const options = getMeetingScheduleOptions({ path: { tablet_id: tabletId } });
  useSyncedQuery({ ...options, enabled }, meetingScheduleAtom);

  const unreportedMeetings = meetings.filter(
    (meeting) => !getAttempt(attempts, meeting).isReported,
  );
  useRetriedTask(unreportedMeetings.length > 0, async () => {
    for (const meeting of unreportedMeetings) {
      const { revision, outcome } = getAttempt(attempts, meeting);
      if (outcome === null) continue;
      const path = { tablet_id: tabletId, id: meeting.id };
      await reportMeeting({ path, body: { revision, outcome } }).catch((error: unknown) => {
        if (!isPermanentRefusal(error)) throw error;
      });
      await updateAttempt(meeting, { isReported: true });
    }
  });
}
