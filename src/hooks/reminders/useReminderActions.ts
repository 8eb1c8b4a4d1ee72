import {
  createReminder,
  deleteReminder,
  markOccurrenceDone,
  updateReminder,
  updateReminderPause,
  type OccurrenceRead,
} from '@/apis/generated';
import type { ReminderDraft } from '@/domain/reminders/reminderForm';

import { useInvalidateResources } from '../useInvalidateResources';

interface ReminderActions {
  addReminder(reminderId: string, draft: ReminderDraft): Promise<void>;
  editReminder(reminderId: string, draft: ReminderDraft): Promise<void>;
  removeReminder(reminderId: string): Promise<void>;
  markDone(occurrence: OccurrenceRead): Promise<void>;
  /** Pauses reminders until `resumeDate`, or ends the pause with null. */
  setResumeDate(resumeDate: string | null): Promise<void>;
}

export function useReminderActions(tabletId: string): ReminderActions {
  const invalidateResources = useInvalidateResources();
  const path = { tablet_id: tabletId };

  async function applyChange(request: Promise<unknown>): Promise<void> {
    await request;
    await invalidateResources('reminders');
  }

  return {
    addReminder: (id, draft) => applyChange(createReminder({ path, body: { ...draft, id } })),
    editReminder: (reminder_id, body) =>
      applyChange(updateReminder({ path: { ...path, reminder_id }, body })),
    removeReminder: (reminder_id) =>
      applyChange(deleteReminder({ path: { ...path, reminder_id } })),
    markDone: ({ reminder_id, local_date }) =>
      applyChange(markOccurrenceDone({ path: { ...path, reminder_id, local_date } })),
    setResumeDate: (resume_date) =>
      applyChange(updateReminderPause({ path, body: { resume_date } })),
  };
}
