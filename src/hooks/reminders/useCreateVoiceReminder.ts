import { useAtomValue, useSetAtom } from 'jotai';
import { useCallback } from 'react';

import type { VoiceReminder } from '@/domain/reminders/schedule';
import { voiceRemindersAtom } from '@/stores/reminderAtoms';
import { timezoneAtom } from '@/stores/tablet';

import { useServices } from '../useServices';

type VoiceReminderDraft = Pick<VoiceReminder, 'title' | 'startDate' | 'timeLocal' | 'rrule'>;

/** Returns a function that stores a routine reminder on disk, from where it fires and uploads. */
export function useCreateVoiceReminder(): (draft: VoiceReminderDraft) => Promise<void> {
  const { createId } = useServices();
  const timezone = useAtomValue(timezoneAtom);
  const updateReminders = useSetAtom(voiceRemindersAtom);
  return useCallback(
    (draft) =>
      updateReminders((reminders) => [...reminders, { ...draft, id: createId(), timezone }]),
    [createId, timezone, updateReminders],
  );
}
