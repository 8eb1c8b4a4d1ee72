import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { StrongText } from '@/components/StrongText';
import { TabletButton } from '@/components/tablet/TabletButton';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { canSnooze, type Occurrence } from '@/domain/reminders/occurrences';
import { getDayPeriod, toZonedTime } from '@/domain/time';
import { useReminderPrompt } from '@/hooks/reminders/useReminderPrompt';
import { useTapGuard } from '@/hooks/useTapGuard';
import { recipientNameAtom, timezoneAtom } from '@/stores/tablet';

import { ReminderContent } from './ReminderContent';
import { RecipientPage } from '../RecipientPage';

interface ReminderPromptProps {
  occurrence: Occurrence;
  /** Starts at 1. */
  position: number;
  queueLength: number;
}

function formatDueTime(dueAt: number, timezone: string): string {
  const period = getDayPeriod(dueAt, timezone);
  const time = toZonedTime(dueAt, timezone).format('h:mm');
  return period === 'night' ? `${time} at night` : `${time} in the ${period}`;
}

export function ReminderPrompt({
  occurrence,
  position,
  queueLength,
}: ReminderPromptProps): ReactNode {
  const { scale, isPortrait } = useTabletScale();
  const recipientName = useAtomValue(recipientNameAtom);
  const timezone = useAtomValue(timezoneAtom);
  const isTapAllowed = useTapGuard(occurrence.key);
  const { answerDone, answerLater, isVoiceAvailable } = useReminderPrompt(occurrence, {
    isFirst: position === 1,
    isLast: position === queueLength,
  });

  const header = (
    <>
      {!isPortrait && <Avatar name={recipientName} color="purple" size={scale(80)} />}
      <View className="shrink">
        <TabletText isBold numberOfLines={1}>
          {recipientName}, your reminder
        </TabletText>
        <TabletText numberOfLines={1}>
          for <StrongText>{formatDueTime(occurrence.dueAt, timezone)}</StrongText>
        </TabletText>
      </View>
    </>
  );

  return (
    <RecipientPage color="yellowTint" header={header}>
      <ReminderContent
        occurrence={occurrence}
        queueLabel={queueLength > 1 ? `${position} of ${queueLength}` : null}
        hasVoiceHint={isVoiceAvailable}
      />
      <View className="flex-row" style={{ gap: scale(24) }}>
        <TabletButton
          label="Done"
          icon={Check}
          color="green"
          size="huge"
          style={{ flex: 3 }}
          isDisabled={!isTapAllowed}
          onPress={answerDone}
        />
        {canSnooze(occurrence) && (
          <TabletButton
            label="Later"
            icon={Clock}
            size="huge"
            fontSize={50}
            style={{ flex: isPortrait ? 2.2 : 1.5 }}
            isDisabled={!isTapAllowed}
            onPress={answerLater}
          />
        )}
      </View>
    </RecipientPage>
  );
}
