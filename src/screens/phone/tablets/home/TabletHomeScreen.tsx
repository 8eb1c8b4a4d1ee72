import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import type { TabletRead } from '@/apis/generated';
import { CardGrid } from '@/components/CardGrid';
import { DetailPage } from '@/components/DetailPage';
import { QueryState } from '@/components/QueryState';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { useUpgradePrompt } from '@/components/UpgradePrompt';
import { isCaregiver } from '@/domain/tablets/status';
import { useTablet } from '@/hooks/tablets/useTablet';
import { useTabletOverview } from '@/hooks/tablets/useTabletOverview';
import { currentMinuteAtom } from '@/stores/clock';

import { LeaveTabletButton } from '../../contacts/LeaveTabletButton';
import { DeviceWarnings } from '../../settings/DeviceWarnings';
import { FeatureTile } from './FeatureTile';
import { PlusExpiryNotice } from './PlusExpiryNotice';
import { TabletHeroCard } from './TabletHeroCard';
import { CALLER_TILES, CAREGIVER_TILES } from './tileDefinitions';
import { getTileDetails } from './tileDetails';

function TileGrid({ tablet }: { tablet: TabletRead }): ReactElement {
  const navigation = useNavigation();
  const showUpgradePrompt = useUpgradePrompt(tablet.id);
  const now = useAtomValue(currentMinuteAtom);
  const details = getTileDetails(tablet, useTabletOverview(tablet.id).data, now);
  const tiles = isCaregiver(tablet) ? CAREGIVER_TILES : CALLER_TILES;

  return (
    <CardGrid>
      {tiles.map(({ route, requirement, ...tile }) => {
        const isLocked =
          requirement !== undefined && !tablet.features.includes(requirement.feature);
        return (
          <FeatureTile
            key={route}
            detail={details[route]}
            isLocked={isLocked}
            onPress={() =>
              isLocked
                ? showUpgradePrompt(requirement.featureName)
                : navigation.navigate(route, { tabletId: tablet.id })
            }
            {...tile}
          />
        );
      })}
    </CardGrid>
  );
}

function TabletHomeSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="flex-row flex-wrap gap-3">
      <Skeleton className="h-44 w-full rounded-card" />
      {CAREGIVER_TILES.slice(0, 6).map(({ route }) => (
        <Skeleton key={route} className="h-24 grow basis-[45%] rounded-card" />
      ))}
    </SkeletonGroup>
  );
}

export function TabletHomeScreen({ route }: StaticScreenProps<{ tabletId: string }>): ReactElement {
  const tabletQuery = useTablet(route.params.tabletId);
  return (
    <DetailPage title={tabletQuery.data?.recipient_name ?? 'Tablet'}>
      <QueryState query={tabletQuery} skeleton={<TabletHomeSkeleton />}>
        {(tablet) => (
          <>
            <StaleDataNotice query={tabletQuery} />
            <TabletHeroCard tablet={tablet} />
            <PlusExpiryNotice tablet={tablet} />
            <DeviceWarnings tablet={tablet} />
            <TileGrid tablet={tablet} />
            {!isCaregiver(tablet) && <LeaveTabletButton tablet={tablet} />}
          </>
        )}
      </QueryState>
    </DetailPage>
  );
}
