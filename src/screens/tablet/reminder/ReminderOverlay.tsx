import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { useQueuedKeys } from '@/hooks/reminders/useQueuedKeys';
import { dueRemindersAtom } from '@/stores/reminderAtoms';

import { ReminderPrompt } from './ReminderPrompt';

/** Shows the due reminders one at a time. */
export function ReminderOverlay(): ReactNode {
  const dueReminders = useAtomValue(dueRemindersAtom);
  const queueLength = useQueuedKeys().length;

  const [occurrence] = dueReminders;
  if (!occurrence) return null;
  return (
    <ReminderPrompt
      key={occurrence.key}
      occurrence={occurrence}
      position={queueLength - dueReminders.length + 1}
      queueLength={queueLength}
    />
  );
}
