import { useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { listUpcoming } from '@/domain/reminders/occurrences';
import { clockOffsetAtom } from '@/stores/clock';
import { occurrencesAtom } from '@/stores/reminderAtoms';

import { useGetCurrentTime } from '../useClock';
import { useServices } from '../useServices';

/** iOS keeps at most 64 scheduled notifications. */
const MAX_NOTIFICATION_COUNT = 60;

/** Schedules the soonest occurrences with the system, for when the app is not in front. */
export function useBackupNotifications(): void {
  const { localNotifications, crashReporter } = useServices();
  const occurrences = useAtomValue(occurrencesAtom);
  const clockOffsetMs = useAtomValue(clockOffsetAtom);
  const getCurrentTime = useGetCurrentTime();

  useEffect(() => {
    const notifications = listUpcoming(occurrences, getCurrentTime())
      .slice(0, MAX_NOTIFICATION_COUNT)
      .map(({ key, title, speakText, promptAt }) => ({
        id: key,
        title,
        body: speakText || 'Tap to open your reminder.',
        triggerAt: promptAt - clockOffsetMs,
      }));
    localNotifications.replaceNotifications(notifications).catch(crashReporter.reportError);
  }, [occurrences, clockOffsetMs, getCurrentTime, localNotifications, crashReporter]);
}
