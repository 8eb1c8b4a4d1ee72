import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { StrongText } from '@/components/StrongText';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { TABLET_FONT_SIZES } from '@/config/tokens';
import { getDayPeriod, SECOND_MS, toZonedTime } from '@/domain/time';
import { useChooseScreen } from '@/hooks/useChooseScreen';
import { currentMinuteAtom } from '@/stores/clock';
import { recipientNameAtom, timezoneAtom } from '@/stores/tablet';

import { CurrentWeather } from './CurrentWeather';

const DATE_FONT_SIZE = 30;
const SETUP_PRESS_DURATION_MS = 5 * SECOND_MS;

export function DayClock(): ReactElement {
  const { scale } = useTabletScale();
  const chooseScreen = useChooseScreen();
  const now = useAtomValue(currentMinuteAtom);
  const timezone = useAtomValue(timezoneAtom);
  const recipientName = useAtomValue(recipientNameAtom);
  const time = toZonedTime(now, timezone);
  const period = getDayPeriod(now, timezone);
  // At 2 AM "Tuesday night" would name the wrong night.
  const isBeforeDawn = period === 'night' && time.hour() < 12;
  // Text no longer shrinks with the window below the minimum size, so the month is abbreviated.
  const isNarrow = scale(DATE_FONT_SIZE) < TABLET_FONT_SIZES.caption;

  return (
    <View>
      <TabletText role="heading" numberOfLines={1}>
        {period === 'night' ? 'Hello' : `Good ${period}`}, <StrongText>{recipientName}</StrongText>
      </TabletText>
      <Pressable
        role="button"
        accessibilityLabel={time.format('h:mm A')}
        accessibilityHint="Caregivers: hold for five seconds to open tablet setup"
        delayLongPress={SETUP_PRESS_DURATION_MS}
        onLongPress={() => chooseScreen('setupChecklist')}
        className="flex-row items-baseline self-start"
        style={{ gap: scale(14) }}
      >
        <TabletText variant="clock" style={{ letterSpacing: scale(-5) }}>
          {time.format('h:mm')}
        </TabletText>
        <TabletText variant="title" size={46}>
          {time.format('A')}
        </TabletText>
      </Pressable>
      <FittedText variant="title" size={46} maxLines={1}>
        {time.format(isBeforeDawn ? 'dddd[, before dawn]' : `dddd [${period}]`)}
      </FittedText>
      <View className="flex-row flex-wrap items-center" style={{ columnGap: scale(22) }}>
        <TabletText size={DATE_FONT_SIZE}>
          {time.format(isNarrow ? 'MMM D, YYYY' : 'MMMM D, YYYY')}
        </TabletText>
        <CurrentWeather fontSize={DATE_FONT_SIZE} />
      </View>
    </View>
  );
}
