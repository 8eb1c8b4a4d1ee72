import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { IconBox } from '@/components/IconBox';
import { REMINDER_KIND_STYLES } from '@/components/reminderKindStyles';
import { StrongText } from '@/components/StrongText';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletButton } from '@/components/tablet/TabletButton';
import { TabletCard } from '@/components/tablet/TabletCard';
import { TabletPage } from '@/components/tablet/TabletPage';
import { TabletPill } from '@/components/tablet/TabletPill';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { canSnooze, type Occurrence } from '@/domain/reminders/occurrences';
import { getDayPeriod, toZonedTime } from '@/domain/time';
import { useReminderPrompt } from '@/hooks/reminders/useReminderPrompt';
import { useTapGuard } from '@/hooks/useTapGuard';
import { HelpButton } from '@/screens/tablet/help/HelpButton';
import { recipientNameAtom, timezoneAtom } from '@/stores/tablet';

/** Above this many characters, the icon shrinks to leave the text more room. */
const LONG_TEXT_LENGTH = 120;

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
  const { title, speakText, kind, dueAt } = occurrence;
  const { icon, color } = REMINDER_KIND_STYLES[kind];
  const isLongText = title.length + speakText.length > LONG_TEXT_LENGTH;

  const header = (
    <>
      <Avatar name={recipientName} size={scale(70)} />
      <View className="shrink">
        <TabletText isBold numberOfLines={1}>
          {recipientName}, your reminder
        </TabletText>
        <TabletText numberOfLines={1}>
          for <StrongText>{formatDueTime(dueAt, timezone)}</StrongText>
        </TabletText>
      </View>
    </>
  );

  return (
    <TabletPage color="yellowTint" header={header} headerEnd={<HelpButton />}>
      <TabletCard
        className="flex-1 items-center justify-center"
        style={{ flexDirection: isPortrait ? 'column' : 'row', gap: scale(isLongText ? 24 : 40) }}
      >
        <View className="items-center" style={{ gap: scale(16) }}>
          <IconBox icon={icon} color={color} size={scale(isLongText ? 130 : 210)} />
          {queueLength > 1 && <TabletPill label={`${position} of ${queueLength}`} />}
        </View>
        <View className={isPortrait ? 'self-stretch' : 'flex-1'} style={{ gap: scale(8) }}>
          <FittedText
            role="heading"
            variant="headline"
            maxHeight={scale(isPortrait ? 290 : isLongText ? 100 : 192)}
            isCentered={isPortrait}
          >
            {title}
          </FittedText>
          {speakText ? (
            <FittedText
              size={38}
              maxHeight={scale(isPortrait ? 340 : isLongText ? 215 : 110)}
              isCentered={isPortrait}
            >
              {speakText}
            </FittedText>
          ) : null}
          {isVoiceAvailable && !isLongText && (
            <View
              className={isPortrait ? 'flex-row self-center' : 'flex-row'}
              style={{ alignItems: 'center', gap: scale(12) }}
            >
              <IconBox icon={Mic} color="green" size={scale(44)} />
              <TabletText variant="caption">Tap, or say “Done”</TabletText>
            </View>
          )}
        </View>
      </TabletCard>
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
    </TabletPage>
  );
}
