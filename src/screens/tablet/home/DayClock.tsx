import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { FittedText } from '@/components/tablet/FittedText';
import {
  CLOCK_LINE_HEIGHT_RATIO,
  LINE_HEIGHT_RATIO,
  TabletText,
} from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { MIN_TARGET_SIZES, TABLET_FONT_SIZES } from '@/config/tokens';
import { formatDayName } from '@/domain/home/dayName';
import { getDayPeriod, SECOND_MS, toZonedTime } from '@/domain/time';
import { useChooseScreen } from '@/hooks/useChooseScreen';
import { currentMinuteAtom } from '@/stores/clock';
import { recipientNameAtom, timezoneAtom } from '@/stores/tablet';

const DAY_FONT_SIZE = 46;
/** The characters that one line holds in the narrowest column, at the minimum font size. */
const GREETING_LINE_LENGTH = 26;
/** The greeting is left out before the digits shrink below this fraction of their full height. */
const MIN_DIGIT_FRACTION_WITH_GREETING = 0.65;
const SETUP_PRESS_DURATION_MS = 5 * SECOND_MS;

/** The greeting, time and day. It shrinks when the cards under it need the height. */
export function DayClock(): ReactElement {
  const { scale, scaleFont } = useTabletScale();
  const chooseScreen = useChooseScreen();
  const now = useAtomValue(currentMinuteAtom);
  const timezone = useAtomValue(timezoneAtom);
  const recipientName = useAtomValue(recipientNameAtom);
  const [height, setHeight] = useState(Infinity);
  const time = toZonedTime(now, timezone);
  const period = getDayPeriod(now, timezone);
  const greeting = `${period === 'night' ? 'Hello' : `Good ${period}`}, ${recipientName}`;

  const greetingLineCount = Math.ceil(greeting.length / GREETING_LINE_LENGTH);
  const greetingHeight =
    greetingLineCount * Math.ceil(scaleFont(TABLET_FONT_SIZES.body) * LINE_HEIGHT_RATIO);
  const dayHeight = scaleFont(DAY_FONT_SIZE) * LINE_HEIGHT_RATIO;
  const fullDigitHeight = scale(TABLET_FONT_SIZES.clock) * CLOCK_LINE_HEIGHT_RATIO;
  const hasGreeting =
    height - greetingHeight - dayHeight >= fullDigitHeight * MIN_DIGIT_FRACTION_WITH_GREETING;
  const digitHeight = height - dayHeight - (hasGreeting ? greetingHeight : 0);
  const digitFraction = Math.min(1, digitHeight / fullDigitHeight);

  return (
    <View
      className="shrink justify-end"
      style={{
        height: greetingHeight + fullDigitHeight + dayHeight,
        minHeight: MIN_TARGET_SIZES.tablet,
      }}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {hasGreeting && (
        <FittedText role="heading" strongText={recipientName} maxHeight={greetingHeight}>
          {greeting}
        </FittedText>
      )}
      <Pressable
        role="button"
        accessibilityLabel={`${time.format('h:mm A')}, ${formatDayName(now, timezone)}`}
        accessibilityHint="Caregivers: hold for five seconds to open tablet setup"
        delayLongPress={SETUP_PRESS_DURATION_MS}
        onLongPress={() => chooseScreen('setupChecklist')}
        style={{ minHeight: MIN_TARGET_SIZES.tablet }}
      >
        <View className="flex-row items-baseline" style={{ gap: scale(14) }}>
          <TabletText
            variant="clock"
            size={TABLET_FONT_SIZES.clock * digitFraction}
            style={{ letterSpacing: scale(-5 * digitFraction) }}
          >
            {time.format('h:mm')}
          </TabletText>
          <TabletText variant="title" size={DAY_FONT_SIZE}>
            {time.format('A')}
          </TabletText>
        </View>
        <FittedText variant="title" size={DAY_FONT_SIZE} maxLines={1}>
          {formatDayName(now, timezone)}
        </FittedText>
      </Pressable>
    </View>
  );
}
