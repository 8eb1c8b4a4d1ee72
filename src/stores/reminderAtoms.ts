import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';

import { zReminderScheduleRead } from '@/apis/generated/zod.gen';
import { findLastMedicationDone, isDue, listUpcoming } from '@/domain/reminders/occurrences';
import { mergeRecords, occurrenceRecordsSchema } from '@/domain/reminders/records';
import { listScheduledOccurrences, voiceReminderSchema } from '@/domain/reminders/schedule';
import { toInstant } from '@/domain/time';

import { nowAtom } from './clock';
import { createPersistedAtom } from './persistence';
import { timezoneAtom, todayAtom } from './tablet';

export const reminderScheduleAtom = createPersistedAtom(
  'reminderSchedule',
  zReminderScheduleRead.nullable(),
  null,
);

export const occurrenceRecordsAtom = createPersistedAtom(
  'occurrenceRecords',
  occurrenceRecordsSchema,
  {},
);

export const voiceRemindersAtom = createPersistedAtom(
  'voiceReminders',
  voiceReminderSchema.array(),
  [],
);

export const scheduledOccurrencesAtom = atom((get) =>
  listScheduledOccurrences(get(reminderScheduleAtom), get(voiceRemindersAtom)),
);

/** Every known occurrence with its current state, from the last two days to 90 days ahead. */
export const occurrencesAtom = atom((get) =>
  mergeRecords(get(scheduledOccurrencesAtom), get(occurrenceRecordsAtom)),
);

function hasSameItems<Item>(first: Item[], second: Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

const dueOccurrencesAtom = selectAtom(
  atom((get) => {
    const now = get(nowAtom);
    return get(occurrencesAtom).filter((occurrence) => isDue(occurrence, now));
  }),
  (occurrences) => occurrences,
  hasSameItems,
);

export const dueRemindersAtom = atom((get) =>
  get(dueOccurrencesAtom).filter(({ kind }) => kind !== 'checkin'),
);

export const dueCheckInAtom = atom(
  (get) => get(dueOccurrencesAtom).find(({ kind }) => kind === 'checkin') ?? null,
);

export const nextReminderAtom = atom(
  (get) => listUpcoming(get(occurrencesAtom), get(nowAtom))[0] ?? null,
);

export const lastMedicationDoneAtom = atom((get) => {
  const startOfToday = toInstant(get(todayAtom), '00:00', get(timezoneAtom));
  return findLastMedicationDone(get(occurrencesAtom), startOfToday);
});

/** The date on which paused reminders start again, or null when they are not paused. */
export const reminderResumeDateAtom = atom((get) => {
  const resumeDate = get(reminderScheduleAtom)?.resume_date;
  return resumeDate && resumeDate > get(todayAtom) ? resumeDate : null;
});
