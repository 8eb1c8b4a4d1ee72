import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { REMINDER_KIND_STYLES } from '@/components/reminderKindStyles';
import { TabletButton } from '@/components/tablet/TabletButton';
import { formatTime } from '@/domain/time';
import { useOccurrenceActions } from '@/hooks/reminders/useOccurrenceActions';
import { useQueuedKeys } from '@/hooks/reminders/useQueuedKeys';
import { useAnnouncement } from '@/hooks/useAnnouncer';
import { useTapGuard } from '@/hooks/useTapGuard';
import { dueCheckInAtom, dueRemindersAtom, occurrencesAtom } from '@/stores/reminderAtoms';
import { timezoneAtom } from '@/stores/tablet';
import { TabletBanner } from '@/components/tablet/TabletBanner';

/** A check-in needs the whole screen, so its banner has no button. */
function CheckInBanner(): ReactNode {
  const checkIn = useAtomValue(dueCheckInAtom);
  useAnnouncement({ hasChime: checkIn !== null }, checkIn?.key);

  if (!checkIn) return null;
  const { icon, color } = REMINDER_KIND_STYLES.checkin;
  return (
    <TabletBanner
      testID="check-in-banner"
      icon={icon}
      iconColor={color}
      color="yellowTint"
      caption="When you have finished talking"
      text={checkIn.title}
    />
  );
}

function QueuedReminderBanner({ queuedKeys }: { queuedKeys: string[] }): ReactNode {
  const timezone = useAtomValue(timezoneAtom);
  const dueReminders = useAtomValue(dueRemindersAtom);
  const overdueReminders = useAtomValue(occurrencesAtom).filter(
    (item) =>
      queuedKeys.includes(item.key) && item.state !== 'done' && !dueReminders.includes(item),
  );
  const [occurrence, ...waitingOccurrences] = [...dueReminders, ...overdueReminders];
  const { completeOccurrence } = useOccurrenceActions();
  const isTapAllowed = useTapGuard(occurrence?.key ?? '');
  useAnnouncement({ hasChime: occurrence !== undefined }, queuedKeys.length);

  if (!occurrence) return <CheckInBanner />;
  const { icon, color } = REMINDER_KIND_STYLES[occurrence.kind];
  const queueLabel = waitingOccurrences.length > 0 ? ` · ${waitingOccurrences.length} more` : '';
  return (
    <TabletBanner
      testID="reminder-banner"
      icon={icon}
      iconColor={color}
      color="yellowTint"
      caption={`Reminder for ${formatTime(occurrence.dueAt, timezone)}${queueLabel}`}
      text={occurrence.title}
    >
      <TabletButton
        label="Done"
        icon={Check}
        color="green"
        fontSize={42}
        isDisabled={!isTapAllowed}
        onPress={() => void completeOccurrence(occurrence)}
      />
    </TabletBanner>
  );
}

/**
 * A reminder during a call or meeting: one chime and only Done, which outlasts its deadline. Keep
 * it mounted with `isHidden` while Help covers the call, because unmounting clears its queue.
 */
export function ReminderBanner({ isHidden = false }: { isHidden?: boolean }): ReactNode {
  const queuedKeys = useQueuedKeys();
  return isHidden ? null : <QueuedReminderBanner queuedKeys={queuedKeys} />;
}
