import { StaleDataNotice } from '@/components/StaleDataNotice';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DetailPage } from '@/components/DetailPage';
import { QueryState } from '@/components/QueryState';
import { useTabletSettings } from '@/hooks/settings/useTabletSettings';
import { useTablet } from '@/hooks/tablets/useTablet';

import { TabletManagementSection } from '../tablets/TabletManagementSection';
import { CallsAndHelpSection } from './CallsAndHelpSection';
import { CompanionSection } from './CompanionSection';
import { DeviceWarnings } from './DeviceWarnings';
import { HomeMessageSection } from './HomeMessageSection';
import { ScreenAndSoundSection } from './ScreenAndSoundSection';
import { SlideshowSection } from './SlideshowSection';

export function TabletSettingsScreen({
  route,
}: StaticScreenProps<{ tabletId: string }>): ReactNode {
  const { tabletId } = route.params;
  const tabletQuery = useTablet(tabletId);
  const settingsQuery = useTabletSettings(tabletId);

  return (
    <DetailPage title="Settings" tabletId={tabletId}>
      <QueryState query={tabletQuery}>
        {(tablet) => (
          <QueryState query={settingsQuery}>
            {(settings) => (
              <>
                <StaleDataNotice query={settingsQuery} />
                <DeviceWarnings tablet={tablet} />
                <HomeMessageSection tablet={tablet} settings={settings} />
                <SlideshowSection tablet={tablet} settings={settings} />
                <ScreenAndSoundSection tablet={tablet} settings={settings} />
                <CompanionSection tablet={tablet} settings={settings} />
                <CallsAndHelpSection tablet={tablet} settings={settings} />
                <TabletManagementSection tabletId={tabletId} />
              </>
            )}
          </QueryState>
        )}
      </QueryState>
    </DetailPage>
  );
}
