import { useAtom, useAtomValue } from 'jotai';

import { submitCheckIn } from '@/apis/generated/sdk.gen';
import { isPermanentRefusal } from '@/common/errors';
import { buildCheckInReport } from '@/domain/checkIn/report';
import { markSessionReported } from '@/domain/checkIn/session';
import { checkInSessionsAtom } from '@/stores/checkIn';
import { pairedTabletIdAtom } from '@/stores/session';

import { useRetriedTask } from '../useRetriedTask';

/** Sends stored answers, oldest check-in first, until the server has them. */
export function useCheckInRuntime(): void {
  const tabletId = useAtomValue(pairedTabletIdAtom);
  const [sessions, updateSessions] = useAtom(checkInSessionsAtom);
  const session = sessions.find(({ isReported }) => !isReported);

  useRetriedTask(session !== undefined, async () => {
    if (!session) return;
    try {
      const path = { tablet_id: tabletId, date: session.date };
      await submitCheckIn({ path, body: buildCheckInReport(session) });
    } catch (error) {
      // A report that can never be accepted must not hold up those after it.
      if (!isPermanentRefusal(error)) throw error;
    }
    await updateSessions((current) => markSessionReported(current, session));
  });
}
