import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';

import { dueRemindersAtom } from '@/stores/reminderAtoms';

import { ReminderPrompt } from './ReminderPrompt';

/** Shows the due reminders one at a time. */
export function ReminderOverlay(): ReactNode {
  const dueReminders = useAtomValue(dueRemindersAtom);
  // Every occurrence that has been due since the overlay opened, answered or not.
  const [queuedKeys, setQueuedKeys] = useState<string[]>([]);
  const newKeys = dueReminders.map(({ key }) => key).filter((key) => !queuedKeys.includes(key));
  if (newKeys.length > 0) setQueuedKeys([...queuedKeys, ...newKeys]);

  const [occurrence] = dueReminders;
  if (!occurrence) return null;
  const queueLength = queuedKeys.length + newKeys.length;
  return (
    <ReminderPrompt
      key={occurrence.key}
      occurrence={occurrence}
      position={queueLength - dueReminders.length + 1}
      queueLength={queueLength}
    />
  );
}
