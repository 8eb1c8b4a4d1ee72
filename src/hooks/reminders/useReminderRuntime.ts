import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { getReminderScheduleOptions } from '@/apis/generated/@tanstack/react-query.gen';
import type { ReminderScheduleRead } from '@/apis/generated';
import { advanceRecords, pruneRecords } from '@/domain/reminders/records';
import { nowAtom } from '@/stores/clock';
import {
  occurrenceRecordsAtom,
  reminderScheduleAtom,
  scheduledOccurrencesAtom,
  voiceRemindersAtom,
} from '@/stores/reminderAtoms';
import { pairedTabletIdAtom } from '@/stores/session';

import { useSyncedQuery } from '../useSyncedQuery';
import { useBackupNotifications } from './useBackupNotifications';
import { useReminderUpload } from './useReminderUpload';

const storeScheduleAtom = atom(null, async (_get, set, schedule: ReminderScheduleRead) => {
  await set(reminderScheduleAtom, schedule);
  await set(occurrenceRecordsAtom, (records) => pruneRecords(records, schedule.start_date));
  await set(voiceRemindersAtom, (reminders) =>
    reminders.filter(({ isRefused, startDate }) => !isRefused || startDate >= schedule.start_date),
  );
});

/** The tick at which the records are out of date, or null while they are current. */
const transitionTimeAtom = atom((get) => {
  const records = get(occurrenceRecordsAtom);
  const now = get(nowAtom);
  return advanceRecords(records, get(scheduledOccurrencesAtom), now) === records ? null : now;
});

const advanceRecordsAtom = atom(null, (get, set) =>
  set(occurrenceRecordsAtom, (records) =>
    advanceRecords(records, get(scheduledOccurrencesAtom), get(nowAtom)),
  ),
);

export function useReminderRuntime(): void {
  const tabletId = useAtomValue(pairedTabletIdAtom);
  const transitionTime = useAtomValue(transitionTimeAtom);
  const storeTransitions = useSetAtom(advanceRecordsAtom);

  useSyncedQuery(getReminderScheduleOptions({ path: { tablet_id: tabletId } }), storeScheduleAtom);
  useReminderUpload();
  useBackupNotifications();

  useEffect(() => {
    if (transitionTime !== null) void storeTransitions();
  }, [transitionTime, storeTransitions]);
}
