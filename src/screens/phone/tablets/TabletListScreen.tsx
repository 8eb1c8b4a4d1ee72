import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import Tablet from 'lucide-react-native/icons/tablet';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { LIST_CONTENT_STYLE, PhonePage } from '@/components/PhonePage';
import { QueryState } from '@/components/QueryState';
import { SearchField } from '@/components/SearchField';
import { SectionLabel } from '@/components/SectionLabel';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import {
  buildTabletListRows,
  MIN_SEARCHABLE_TABLET_COUNT,
  searchTablets,
  type TabletListRow,
} from '@/domain/tablets/attention';
import { useReceivedInvitations } from '@/hooks/contacts/useContacts';
import { useTabletList } from '@/hooks/tablets/useTabletList';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { ReceivedInvitationCard } from '../contacts/ReceivedInvitationCard';
import { TabletListCard } from './list/TabletListCard';
import { TabletListHeader } from './list/TabletListHeader';

function EmptyTabletList({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const navigation = useNavigation();
  if (isFiltered) return <EmptyState icon={SearchX} message="No tablet matches your search." />;
  return (
    <EmptyState
      icon={Tablet}
      message="Turn any tablet into a simple screen for calls, reminders and family photos."
      action={{ label: 'Add your first tablet', onPress: () => navigation.navigate('TabletSetup') }}
    />
  );
}

export function TabletListScreen(): ReactElement {
  const listRef = useRef<FlashListRef<TabletListRow>>(null);
  const tabletsQuery = useTabletList();
  const [searchText, setSearchText] = useState('');
  const tablets = tabletsQuery.data ?? [];
  const isSearchable = tablets.length >= MIN_SEARCHABLE_TABLET_COUNT || searchText !== '';
  const rows = buildTabletListRows(searchTablets(tablets, searchText));
  const invitations = useReceivedInvitations().data ?? [];
  const refreshProps = usePullToRefresh('tablets', 'contacts');
  useScrollToTop(listRef);

  return (
    <PhonePage isScrollable={false}>
      <FlashList
        ref={listRef}
        {...refreshProps}
        data={rows}
        keyExtractor={(row) => ('id' in row ? row.id : row.title)}
        getItemType={(row) => ('id' in row ? 'tablet' : 'heading')}
        // A tablet that moves to the top must come into view instead of extending the list upward.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <View className="gap-3.5 pb-3">
            <TabletListHeader />
            <StaleDataNotice query={tabletsQuery} />
            {invitations.map((invitation) => (
              <ReceivedInvitationCard key={invitation.id} invitation={invitation} />
            ))}
            {isSearchable && (
              <SearchField label="Search tablets" value={searchText} onChangeText={setSearchText} />
            )}
          </View>
        }
        ListEmptyComponent={
          <QueryState query={tabletsQuery}>
            {() =>
              // An invited person's next step is to accept, not to add a tablet.
              (tablets.length > 0 || invitations.length === 0) && (
                <EmptyTabletList isFiltered={tablets.length > 0} />
              )
            }
          </QueryState>
        }
        renderItem={({ item: row }) =>
          'id' in row ? (
            <View className="pb-3.5">
              <TabletListCard tablet={row} />
            </View>
          ) : (
            <SectionLabel className="pb-2.5">
              {isSearchable ? `${row.title} · ${row.tabletCount}` : row.title}
            </SectionLabel>
          )
        }
      />
    </PhonePage>
  );
}
