import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTabletScale } from '@/components/tablet/useTabletScale';
import type { HomeMessage } from '@/stores/home';

import { DateLine } from './DateLine';
import { DayClock } from './DayClock';
import { DeviceNotice } from './DeviceNotice';
import { HomeMessageCard } from './HomeMessageCard';
import { ReminderSummaryCard } from './ReminderSummaryCard';
import type { SummaryRow } from './useReminderSummary';

/** In reference units: the heights that long reminder titles must leave to the other parts. */
const RESERVED_HEIGHTS = { clock: 330, message: 120 };

export type HomePageName = 'message' | 'reminders';

interface HomeOverviewProps {
  message: HomeMessage | null;
  summaryRows: SummaryRow[];
  onOpen: (page: HomePageName) => void;
}

/** Everything on Home but its tiles. */
export function HomeOverview({ message, summaryRows, onOpen }: HomeOverviewProps): ReactElement {
  const { scale } = useTabletScale();
  const [height, setHeight] = useState(0);
  const reservedHeight = scale(RESERVED_HEIGHTS.clock + (message ? RESERVED_HEIGHTS.message : 0));

  return (
    <View className="flex-1" style={{ gap: scale(8) }}>
      <DeviceNotice />
      <View
        className="flex-1 justify-center"
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      >
        <DayClock />
        <DateLine />
        {message && <HomeMessageCard message={message} onPress={() => onOpen('message')} />}
        {summaryRows.length > 0 && (
          <View style={!message && { marginTop: scale(28) }}>
            <ReminderSummaryCard
              rows={summaryRows}
              maxTextHeight={height - reservedHeight}
              onPress={() => onOpen('reminders')}
            />
          </View>
        )}
      </View>
    </View>
  );
}
