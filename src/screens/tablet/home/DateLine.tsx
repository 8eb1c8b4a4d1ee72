import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { TABLET_FONT_SIZES } from '@/config/tokens';
import { formatLocalDate } from '@/domain/time';
import { todayAtom } from '@/stores/tablet';

import { CurrentWeather } from './CurrentWeather';

const FONT_SIZE = 30;

export function DateLine(): ReactElement {
  const { scale } = useTabletScale();
  const today = useAtomValue(todayAtom);
  // Text no longer shrinks with the window below the minimum size, so the month is abbreviated.
  const isNarrow = scale(FONT_SIZE) < TABLET_FONT_SIZES.caption;

  return (
    <View className="flex-row flex-wrap items-center" style={{ columnGap: scale(22) }}>
      <TabletText size={FONT_SIZE}>
        {formatLocalDate(today, isNarrow ? 'MMM D, YYYY' : 'MMMM D, YYYY')}
      </TabletText>
      <CurrentWeather fontSize={FONT_SIZE} />
    </View>
  );
}
