import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { TabletPage } from '@/components/tablet/TabletPage';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { homeMessageAtom } from '@/stores/home';

import { DayClock } from './DayClock';
import { HomeMessageCard } from './HomeMessageCard';
import { HomeMessagePage } from './HomeMessagePage';
import { HomeNotices } from './HomeNotices';
import { HomeTileGrid } from './HomeTileGrid';
import { ReminderSummaryCard } from './ReminderSummaryCard';

export function RecipientHomeScreen(): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  const homeMessage = useAtomValue(homeMessageAtom);
  const [isMessageOpen, setIsMessageOpen] = useState(false);

  if (homeMessage && isMessageOpen) {
    return <HomeMessagePage message={homeMessage} onClose={() => setIsMessageOpen(false)} />;
  }
  return (
    <TabletPage>
      <HomeNotices />
      <View className={isPortrait ? 'flex-1' : 'flex-1 flex-row'} style={{ gap: scale(34) }}>
        <View className="flex-1 justify-center" style={{ gap: homeMessage ? 0 : scale(28) }}>
          <DayClock />
          {homeMessage && (
            <HomeMessageCard message={homeMessage} onPress={() => setIsMessageOpen(true)} />
          )}
          <ReminderSummaryCard />
        </View>
        <HomeTileGrid />
      </View>
    </TabletPage>
  );
}
