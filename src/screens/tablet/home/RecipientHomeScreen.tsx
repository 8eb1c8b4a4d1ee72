import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { TabletPage } from '@/components/tablet/TabletPage';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { homeMessageAtom } from '@/stores/home';

import { HomeMessagePage } from './HomeMessagePage';
import { HomeOverview, type HomePageName } from './HomeOverview';
import { HomeTileGrid } from './HomeTileGrid';
import { ReminderSummaryPage } from './ReminderSummaryPage';
import { useReminderSummary } from './useReminderSummary';

export function RecipientHomeScreen(): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  const homeMessage = useAtomValue(homeMessageAtom);
  const summaryRows = useReminderSummary();
  const [openPage, setOpenPage] = useState<HomePageName | null>(null);
  const closePage = (): void => setOpenPage(null);

  if (openPage === 'message' && homeMessage) {
    return <HomeMessagePage message={homeMessage} onClose={closePage} />;
  }
  if (openPage === 'reminders' && summaryRows.length > 0) {
    return <ReminderSummaryPage rows={summaryRows} onClose={closePage} />;
  }
  return (
    <TabletPage>
      <View className={isPortrait ? 'flex-1' : 'flex-1 flex-row'} style={{ gap: scale(34) }}>
        <HomeOverview message={homeMessage} summaryRows={summaryRows} onOpen={setOpenPage} />
        <HomeTileGrid />
      </View>
    </TabletPage>
  );
}
