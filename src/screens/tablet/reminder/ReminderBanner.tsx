import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconBox } from '@/components/IconBox';
import { REMINDER_KIND_STYLES } from '@/components/reminderKindStyles';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletButton } from '@/components/tablet/TabletButton';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { formatTime } from '@/domain/time';
import { useOccurrenceActions } from '@/hooks/reminders/useOccurrenceActions';
import { useQueuedKeys } from '@/hooks/reminders/useQueuedKeys';
import { useAnnouncement } from '@/hooks/useAnnouncer';
import { useTapGuard } from '@/hooks/useTapGuard';
import { dueRemindersAtom, occurrencesAtom } from '@/stores/reminderAtoms';
import { timezoneAtom } from '@/stores/tablet';

/** A reminder during a call or meeting: one chime and only Done, which outlasts its deadline. */
export function ReminderBanner(): ReactNode {
  const { scale, isPortrait } = useTabletScale();
  const insets = useSafeAreaInsets();
  const timezone = useAtomValue(timezoneAtom);
  const queuedKeys = useQueuedKeys();
  const dueReminders = useAtomValue(dueRemindersAtom);
  const overdueReminders = useAtomValue(occurrencesAtom).filter(
    (item) =>
      queuedKeys.includes(item.key) && item.state !== 'done' && !dueReminders.includes(item),
  );
  const [occurrence, ...waitingOccurrences] = [...dueReminders, ...overdueReminders];
  const { completeOccurrence } = useOccurrenceActions();
  const isTapAllowed = useTapGuard(occurrence?.key ?? '');
  useAnnouncement({ hasChime: occurrence !== undefined }, queuedKeys.length);

  if (!occurrence) return null;
  const { icon, color } = REMINDER_KIND_STYLES[occurrence.kind];
  return (
    <View
      testID="reminder-banner"
      className="flex-row items-center border-b-[3px] border-ink bg-yellowTint"
      style={{
        gap: scale(24),
        paddingHorizontal: scale(36),
        paddingTop: Math.max(insets.top, scale(16)),
        paddingBottom: scale(20),
      }}
    >
      <IconBox icon={icon} color={color} size={scale(88)} />
      <View className="flex-1">
        <TabletText variant="caption" numberOfLines={1}>
          Reminder for {formatTime(occurrence.dueAt, timezone)}
          {waitingOccurrences.length > 0 && ` · ${waitingOccurrences.length} more`}
        </TabletText>
        <FittedText variant="tile" maxHeight={scale(isPortrait ? 140 : 100)}>
          {occurrence.title}
        </FittedText>
      </View>
      <TabletButton
        label="Done"
        icon={Check}
        color="green"
        fontSize={42}
        isDisabled={!isTapAllowed}
        onPress={() => void completeOccurrence(occurrence)}
      />
    </View>
  );
}
