import { StaleDataNotice, useIsDataStale } from '@/components/StaleDataNotice';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { PageTitle } from '@/components/ListPage';
import { LIST_CONTENT_STYLE, ListSeparator, PhonePage } from '@/components/PhonePage';
import { QueryState } from '@/components/QueryState';
import { SectionLabel } from '@/components/SectionLabel';
import { buildAlertRows, type AlertRow } from '@/domain/alerts';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import { useInvalidateResources } from '@/hooks/useInvalidateResources';

import { AlertCard } from './AlertCard';

function renderRow({ item: row }: { item: AlertRow }): ReactElement {
  if (row === 'open') return <SectionLabel>Needs attention</SectionLabel>;
  if (row === 'earlier') return <SectionLabel>Earlier</SectionLabel>;
  if (row !== 'none') return <AlertCard alert={row} />;
  return (
    <EmptyState
      icon={Bell}
      iconColor="green"
      title="No new alerts"
      message="When something needs you, it shows up here and in your e-mail."
    />
  );
}

export function AlertListScreen(): ReactNode {
  const navigation = useNavigation();
  const invalidateResources = useInvalidateResources();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const openQuery = useAlerts(true);
  const earlierQuery = useAlerts(false);
  // Earlier alerts follow only once every open one is listed.
  const lastQuery = openQuery.hasNextPage ? openQuery : earlierQuery;
  const earlierAlerts = openQuery.hasNextPage ? [] : (earlierQuery.data ?? []);
  const isStale = useIsDataStale(openQuery);

  function refreshAlerts(): void {
    setIsRefreshing(true);
    void invalidateResources('alerts').finally(() => setIsRefreshing(false));
  }

  function loadNextPage(): void {
    if (lastQuery.hasNextPage && !lastQuery.isFetching) void lastQuery.fetchNextPage();
  }

  const header = (
    <View className="gap-3.5 px-5 pb-2.5">
      <PageTitle
        title="Alerts"
        action={{
          icon: Settings,
          label: 'Alert settings',
          color: 'surface',
          onPress: () => navigation.navigate('AlertPreferences'),
        }}
      />
      <StaleDataNotice
        query={{
          ...openQuery,
          error: openQuery.error ?? earlierQuery.error,
          refetch: refreshAlerts,
        }}
      />
    </View>
  );

  return (
    <PhonePage header={header} isScrollable={false}>
      <QueryState query={openQuery} isInset>
        {(openAlerts) => (
          <FlashList
            // "No new alerts" would be a guess while the list cannot be refreshed.
            data={buildAlertRows(openAlerts, earlierAlerts).filter(
              (row) => row !== 'none' || !isStale,
            )}
            renderItem={renderRow}
            keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
            getItemType={(row) => (typeof row === 'string' ? row : 'alert')}
            // The default holds the scroll position, which would add a new alert out of sight.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={LIST_CONTENT_STYLE}
            ItemSeparatorComponent={ListSeparator}
            refreshing={isRefreshing}
            onRefresh={refreshAlerts}
            onEndReached={loadNextPage}
          />
        )}
      </QueryState>
    </PhonePage>
  );
}
