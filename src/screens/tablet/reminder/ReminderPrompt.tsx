import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletButton } from '@/components/tablet/TabletButton';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { canSnooze, type Occurrence } from '@/domain/reminders/occurrences';
import { getDayPeriod, toZonedTime } from '@/domain/time';
import { useReminderPrompt } from '@/hooks/reminders/useReminderPrompt';
import { useTapGuard } from '@/hooks/useTapGuard';
import { recipientNameAtom, timezoneAtom } from '@/stores/tablet';

import { ReminderContent } from './ReminderContent';
import { RecipientPage } from '../RecipientPage';

/** On a compact screen, more characters than this need the room of the icon and the tall buttons. */
const MAX_COMPACT_TEXT_LENGTH = 200;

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
  const { scale, isPortrait, isCompact } = useTabletScale();
  const recipientName = useAtomValue(recipientNameAtom);
  const timezone = useAtomValue(timezoneAtom);
  const isTapAllowed = useTapGuard(occurrence.key);
  const { answerDone, answerLater, isVoiceAvailable } = useReminderPrompt(occurrence, {
    isFirst: position === 1,
    isLast: position === queueLength,
  });

  const isTextOnly =
    isCompact && occurrence.title.length + occurrence.speakText.length > MAX_COMPACT_TEXT_LENGTH;
  const buttonSize = isTextOnly ? 'large' : 'huge';
  const dueTime = formatDueTime(occurrence.dueAt, timezone);
  const header = (
    <>
      {!isPortrait && <Avatar name={recipientName} color="purple" size={scale(80)} />}
      <View className="flex-1">
        <FittedText isBold maxLines={1} canGrow>
          {`${recipientName}, your reminder`}
        </FittedText>
        <FittedText strongText={dueTime} maxLines={1}>
          {`for ${dueTime}`}
        </FittedText>
      </View>
    </>
  );

  return (
    <RecipientPage color="yellowTint" header={header}>
      <ReminderContent
        occurrence={occurrence}
        queueLabel={queueLength > 1 ? `${position} of ${queueLength}` : null}
        hasVoiceHint={isVoiceAvailable}
        isTextOnly={isTextOnly}
      />
      <View className="flex-row" style={{ gap: scale(24) }}>
        <TabletButton
          label="Done"
          icon={Check}
          color="green"
          size={buttonSize}
          style={{ flex: 3 }}
          isDisabled={!isTapAllowed}
          onPress={answerDone}
        />
        {canSnooze(occurrence) && (
          <TabletButton
            label="Later"
            icon={Clock}
            size={buttonSize}
            fontSize={isTextOnly ? undefined : 50}
            style={{ flex: isPortrait ? 2.2 : 1.5 }}
            isDisabled={!isTapAllowed}
            onPress={answerLater}
          />
        )}
      </View>
    </RecipientPage>
  );
}
