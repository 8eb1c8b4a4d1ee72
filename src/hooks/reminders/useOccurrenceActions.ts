import { useSetAtom } from 'jotai';
import { useMemo } from 'react';

import type { Occurrence } from '@/domain/reminders/occurrences';
import { recordDone, recordSnooze } from '@/domain/reminders/records';
import { recordDismissalAtom } from '@/stores/activity';
import { occurrenceRecordsAtom } from '@/stores/reminderAtoms';

import { useGetCurrentTime } from '../useClock';

/** Each action resolves once the answer is on disk; it is reported from there. */
interface OccurrenceActions {
  completeOccurrence(occurrence: Occurrence): Promise<void>;
  snoozeOccurrence(occurrence: Occurrence): Promise<void>;
}

export function useOccurrenceActions(): OccurrenceActions {
  const updateRecords = useSetAtom(occurrenceRecordsAtom);
  const recordDismissal = useSetAtom(recordDismissalAtom);
  const getCurrentTime = useGetCurrentTime();
  return useMemo(() => {
    function saveAnswer(recordAnswer: typeof recordDone, occurrence: Occurrence): Promise<void> {
      recordDismissal();
      return updateRecords((records) => recordAnswer(records, occurrence, getCurrentTime()));
    }
    return {
      completeOccurrence: (occurrence) => saveAnswer(recordDone, occurrence),
      snoozeOccurrence: (occurrence) => saveAnswer(recordSnooze, occurrence),
    };
  }, [updateRecords, recordDismissal, getCurrentTime]);
}
