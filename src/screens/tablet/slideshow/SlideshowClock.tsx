import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TabletCard } from '@/components/tablet/TabletCard';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { formatDayName } from '@/domain/home/dayName';
import { toZonedTime } from '@/domain/time';
import { currentMinuteAtom } from '@/stores/clock';
import { timezoneAtom } from '@/stores/tablet';

export function SlideshowClock(): ReactElement {
  const { scale } = useTabletScale();
  const now = useAtomValue(currentMinuteAtom);
  const timezone = useAtomValue(timezoneAtom);
  const localTime = toZonedTime(now, timezone);

  return (
    <TabletCard testID="slideshow-clock" style={{ paddingVertical: scale(16) }}>
      <View className="flex-row items-baseline" style={{ gap: scale(10) }}>
        <TabletText variant="clock" size={104}>
          {localTime.format('h:mm')}
        </TabletText>
        <TabletText isBold>{localTime.format('A')}</TabletText>
      </View>
      <TabletText isBold size={32}>
        {formatDayName(now, timezone)}
      </TabletText>
    </TabletCard>
  );
}
