import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconBox } from '@/components/IconBox';
import { REMINDER_KIND_STYLES } from '@/components/reminderKindStyles';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletCard } from '@/components/tablet/TabletCard';
import { TabletPill } from '@/components/tablet/TabletPill';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import type { Occurrence } from '@/domain/reminders/occurrences';
import { VoiceHint } from '@/components/tablet/VoiceHint';

/** Above this many characters, the icon shrinks and the voice hint goes, to make room. */
const LONG_TEXT_LENGTH = 120;

interface ReminderContentProps {
  occurrence: Occurrence;
  queueLabel: string | null;
  hasVoiceHint: boolean;
  /** Sets the title and the instructions as one paragraph, with no icon. */
  isTextOnly: boolean;
}

export function ReminderContent({
  occurrence: { kind, title, speakText },
  queueLabel,
  hasVoiceHint,
  isTextOnly,
}: ReminderContentProps): ReactNode {
  const { scale, isPortrait } = useTabletScale();
  const [columnHeight, setColumnHeight] = useState(Infinity);
  const { icon, color } = REMINDER_KIND_STYLES[kind];
  const isLong = title.length + speakText.length > LONG_TEXT_LENGTH;
  const hintHeight = hasVoiceHint && !isLong ? scale(72) : 0;
  const textHeight = columnHeight - hintHeight;
  const titleShare = isLong ? 0.3 : 0.58;

  if (isTextOnly) {
    return (
      <TabletCard className="flex-1" style={{ paddingVertical: 2, paddingHorizontal: scale(20) }}>
        <FittedText role="heading" size={40} strongText={title} isFilling>
          {`${queueLabel ? `${queueLabel}: ` : ''}${title} – ${speakText}`}
        </FittedText>
      </TabletCard>
    );
  }

  return (
    <TabletCard
      className="flex-1 items-center"
      style={{
        flexDirection: isPortrait ? 'column' : 'row',
        gap: scale(isLong ? 20 : 40),
        paddingHorizontal: scale(isLong ? 24 : 40),
        paddingVertical: scale(isPortrait ? 48 : 16),
      }}
    >
      <View className="items-center" style={{ gap: scale(14) }}>
        <IconBox icon={icon} color={color} size={scale(isLong ? 120 : 200)} />
        {queueLabel && <TabletPill label={queueLabel} />}
      </View>
      <View
        className="flex-1 justify-center self-stretch"
        onLayout={(event) => setColumnHeight(event.nativeEvent.layout.height)}
      >
        <FittedText
          role="heading"
          variant="headline"
          size={84}
          maxHeight={speakText ? textHeight * titleShare : textHeight}
          isCentered={isPortrait}
        >
          {title}
        </FittedText>
        {speakText ? (
          <FittedText size={40} maxHeight={textHeight * (1 - titleShare)} isCentered={isPortrait}>
            {speakText}
          </FittedText>
        ) : null}
        {hintHeight > 0 && (
          <View
            className="justify-end"
            style={{ alignItems: isPortrait ? 'center' : 'flex-start', height: hintHeight }}
          >
            <VoiceHint tapHint="Tap Done" />
          </View>
        )}
      </View>
    </TabletCard>
  );
}
