import { useSetAtom } from 'jotai';
import { useMemo } from 'react';

import type { Occurrence } from '@/domain/reminders/occurrences';
import { recordDone, recordSnooze } from '@/domain/reminders/records';
import { occurrenceRecordsAtom } from '@/stores/reminderAtoms';

import { useGetCurrentTime } from '../useClock';

/** Each action resolves once the answer is on disk; it is reported from there. */
interface OccurrenceActions {
  completeOccurrence(occurrence: Occurrence): Promise<void>;
  snoozeOccurrence(occurrence: Occurrence): Promise<void>;
}

export function useOccurrenceActions(): OccurrenceActions {
  const updateRecords = useSetAtom(occurrenceRecordsAtom);
  const getCurrentTime = useGetCurrentTime();
  return useMemo(
    () => ({
      completeOccurrence: (occurrence) =>
        updateRecords((records) => recordDone(records, occurrence, getCurrentTime())),
      snoozeOccurrence: (occurrence) =>
        updateRecords((records) => recordSnooze(records, occurrence, getCurrentTime())),
    }),
    [updateRecords, getCurrentTime],
  );
}
