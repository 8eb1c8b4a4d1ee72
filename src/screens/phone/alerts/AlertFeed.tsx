import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import { useRef, type ReactElement } from 'react';

import type { AlertRead } from '@/apis/generated';
import { EmptyState } from '@/components/EmptyState';
import { LIST_CONTENT_STYLE, ListSeparator } from '@/components/PhonePage';
import { QueryState } from '@/components/QueryState';
import { SectionLabel } from '@/components/SectionLabel';
import { StaleDataNotice, useIsDataStale } from '@/components/StaleDataNotice';
import { addUnloadedHelpAlerts, buildAlertRows, type AlertRow } from '@/domain/alerts';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import { useAlertSummary } from '@/hooks/alerts/useAlertSummary';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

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

/** The open and earlier alerts of `tabletId`, or of every tablet without it. */
export function AlertFeed({ tabletId }: { tabletId?: string }): ReactElement {
  const listRef = useRef<FlashListRef<AlertRow>>(null);
  const refreshProps = usePullToRefresh('alerts');
  const openQuery = useAlerts(true, tabletId);
  const earlierQuery = useAlerts(false, tabletId);
  const topAlerts = useAlertSummary().data?.top_alerts ?? [];
  const isStale = useIsDataStale(openQuery);
  useScrollToTop(listRef);

  function listRows(openAlerts: AlertRead[]): AlertRow[] {
    if (openQuery.hasNextPage) {
      // Pages are newest first, so a burst of other alerts can push Help onto a later one.
      const listedTopAlerts = topAlerts.filter(
        (alert) => !tabletId || alert.tablet_id === tabletId,
      );
      return buildAlertRows(addUnloadedHelpAlerts(openAlerts, listedTopAlerts), []);
    }
    // "No new alerts" would be a guess while the list cannot be refreshed.
    return buildAlertRows(openAlerts, earlierQuery.data ?? []).filter(
      (row) => row !== 'none' || !isStale,
    );
  }

  function loadNextPage(): void {
    const lastQuery = openQuery.hasNextPage ? openQuery : earlierQuery;
    if (lastQuery.hasNextPage && !lastQuery.isFetching) void lastQuery.fetchNextPage();
  }

  return (
    <>
      <StaleDataNotice
        query={{
          ...openQuery,
          error: openQuery.error ?? earlierQuery.error,
          refetch: refreshProps.onRefresh,
        }}
        className="mx-5 mb-2.5"
      />
      <QueryState query={openQuery} isInset>
        {(openAlerts) => (
          <FlashList
            ref={listRef}
            data={listRows(openAlerts)}
            renderItem={renderRow}
            keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
            getItemType={(row) => (typeof row === 'string' ? row : 'alert')}
            // The default holds the scroll position, which would add a new alert out of sight.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={LIST_CONTENT_STYLE}
            ItemSeparatorComponent={ListSeparator}
            {...refreshProps}
            onEndReached={loadNextPage}
          />
        )}
      </QueryState>
    </>
  );
}
