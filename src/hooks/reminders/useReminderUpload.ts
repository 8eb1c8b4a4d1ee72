import { atom, useAtomValue, useSetAtom } from 'jotai';

import { createReminder, getReminderSchedule, reportOccurrences } from '@/apis/generated';
import { isPermanentRefusal } from '@/common/errors';
import {
  acknowledgeRecords,
  buildReport,
  listUnacknowledged,
  type OccurrenceRecord,
} from '@/domain/reminders/records';
import type { VoiceReminder } from '@/domain/reminders/schedule';
import {
  occurrenceRecordsAtom,
  reminderScheduleAtom,
  voiceRemindersAtom,
} from '@/stores/reminderAtoms';
import { pairedTabletIdAtom } from '@/stores/session';

import { useRetriedTask } from '../useRetriedTask';

const MAX_REPORT_COUNT = 500;

const acknowledgedRevisionAtom = atom<number | null>(null);
const storedRevisionAtom = atom((get) => get(reminderScheduleAtom)?.revision ?? null);
const unsentRemindersAtom = atom((get) =>
  get(voiceRemindersAtom).filter((item) => !item.isRefused),
);

const hasUnsentDataAtom = atom(
  (get) =>
    get(unsentRemindersAtom).length > 0 ||
    get(storedRevisionAtom) !== get(acknowledgedRevisionAtom) ||
    listUnacknowledged(get(occurrenceRecordsAtom)).length > 0,
);

const uploadVoiceReminderAtom = atom(null, async (get, set, reminder: VoiceReminder) => {
  const { id, title, startDate, timeLocal, rrule } = reminder;
  try {
    await createReminder({
      path: { tablet_id: get(pairedTabletIdAtom) },
      body: { id, kind: 'routine', title, start_date: startDate, time_local: timeLocal, rrule },
    });
  } catch (error) {
    if (!isPermanentRefusal(error)) throw error;
    await set(voiceRemindersAtom, (reminders) =>
      reminders.map((item) => (item.id === id ? { ...item, isRefused: true } : item)),
    );
  }
});

const sendReportsAtom = atom(null, async (get, set, records: OccurrenceRecord[]) => {
  const revision = get(storedRevisionAtom);
  await reportOccurrences({
    path: { tablet_id: get(pairedTabletIdAtom) },
    body: { schedule_revision: revision, reports: records.map(buildReport) },
  });
  set(acknowledgedRevisionAtom, revision);
  await set(occurrenceRecordsAtom, (current) => acknowledgeRecords(current, records));
});

const uploadAtom = atom(null, async (get, set) => {
  const path = { tablet_id: get(pairedTabletIdAtom) };
  const records = listUnacknowledged(get(occurrenceRecordsAtom)).slice(0, MAX_REPORT_COUNT);
  const reminders = get(unsentRemindersAtom);

  // The server ignores a report on a reminder that it does not have yet.
  for (const reminder of reminders) await set(uploadVoiceReminderAtom, reminder);

  try {
    await set(sendReportsAtom, records);
  } catch (error) {
    // One invalid report fails its whole batch. It stays on disk, and the others go one by one.
    if (isPermanentRefusal(error) && records.length > 1) {
      await Promise.allSettled(records.map((record) => set(sendReportsAtom, [record])));
    }
    throw error;
  }

  if (reminders.length === 0) return;
  // A local copy goes only once the stored schedule covers it.
  const { data: schedule } = await getReminderSchedule({ path });
  await set(reminderScheduleAtom, (stored) =>
    stored && stored.revision > schedule.revision ? stored : schedule,
  );
  await set(voiceRemindersAtom, (current) =>
    current.filter((item) => item.isRefused || !reminders.some(({ id }) => id === item.id)),
  );
});

/** Sends voice reminders, answers and the stored schedule revision until they are acknowledged. */
export function useReminderUpload(): void {
  useRetriedTask(useAtomValue(hasUnsentDataAtom), useSetAtom(uploadAtom));
}
