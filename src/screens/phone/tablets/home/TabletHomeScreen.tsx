import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TabletRead } from '@/apis/generated';
import { DetailPage } from '@/components/DetailPage';
import { QueryState } from '@/components/QueryState';
import { useUpgradePrompt } from '@/components/UpgradePrompt';
import { isCaregiver } from '@/domain/tablets/status';
import { useTablet } from '@/hooks/tablets/useTablet';

import { FeatureTile } from './FeatureTile';
import { TabletHeroCard } from './TabletHeroCard';
import { CALLER_TILES, CAREGIVER_TILES } from './tileDefinitions';

function TileGrid({ tablet }: { tablet: TabletRead }): ReactElement {
  const navigation = useNavigation();
  const showUpgradePrompt = useUpgradePrompt(tablet.id);
  const tiles = isCaregiver(tablet) ? CAREGIVER_TILES : CALLER_TILES;

  return (
    <View className="flex-row flex-wrap gap-3">
      {tiles.map(({ route, requirement, ...tile }) => {
        const isLocked =
          requirement !== undefined && !tablet.features.includes(requirement.feature);
        return (
          <FeatureTile
            key={route}
            detail={undefined}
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
    </View>
  );
}

export function TabletHomeScreen({ route }: StaticScreenProps<{ tabletId: string }>): ReactElement {
  const tabletQuery = useTablet(route.params.tabletId);
  return (
    <DetailPage title={tabletQuery.data?.recipient_name ?? 'Tablet'}>
      <QueryState query={tabletQuery}>
        {(tablet) => (
          <>
            <TabletHeroCard tablet={tablet} />
            <TileGrid tablet={tablet} />
          </>
        )}
      </QueryState>
    </DetailPage>
  );
}
