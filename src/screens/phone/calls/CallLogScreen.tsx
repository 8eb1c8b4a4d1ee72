import { ActionButton } from '@/components/ActionButton';
import { TimezoneNotice } from '@/components/TimezoneNotice';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useAtomValue } from 'jotai';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CallRead, TabletRead } from '@/apis/generated';
import { DetailPage } from '@/components/DetailPage';
import { EmptyState } from '@/components/EmptyState';
import { LIST_CONTENT_STYLE, ListSeparator } from '@/components/PhonePage';
import { QueryState } from '@/components/QueryState';
import { SectionLabel } from '@/components/SectionLabel';
import { formatRelativeDate, getLocalDate } from '@/domain/time';
import { useCallLog } from '@/hooks/calls/useCallLog';
import { useTablet } from '@/hooks/tablets/useTablet';
import { currentMinuteAtom } from '@/stores/clock';

import { CallLogRow } from './CallLogRow';

function CallList({ tablet, onCall }: { tablet: TabletRead; onCall: () => void }): ReactNode {
  const query = useCallLog(tablet.id);
  const now = useAtomValue(currentMinuteAtom);

  const today = getLocalDate(now, tablet.timezone);

  function getCallDate(call: CallRead | undefined): string | undefined {
    return call && getLocalDate(call.started_at, tablet.timezone);
  }

  function renderCall(call: CallRead, previousCall: CallRead | undefined): ReactNode {
    const date = getCallDate(call);
    return (
      <View className="gap-2.5">
        {date && date !== getCallDate(previousCall) ? (
          <SectionLabel>{formatRelativeDate(date, today)}</SectionLabel>
        ) : null}
        <CallLogRow call={call} tablet={tablet} />
      </View>
    );
  }

  return (
    <QueryState query={query} isInset>
      {(calls) => (
        <FlashList
          data={calls}
          keyExtractor={(call) => call.id}
          renderItem={({ item, index }) => <>{renderCall(item, calls[index - 1])}</>}
          ItemSeparatorComponent={ListSeparator}
          contentContainerStyle={LIST_CONTENT_STYLE}
          // A new call belongs in view at the top, not above the scroll position.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => {
            if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
          }}
          ListHeaderComponent={
            <>
              <StaleDataNotice query={query} className="mb-3.5" />
              {calls.length > 0 && <TimezoneNotice tablet={tablet} className="mb-3.5" />}
            </>
          }
          ListFooterComponent={
            query.isFetchNextPageError ? (
              <ActionButton
                label="Retry older calls"
                variant="text"
                onPress={() => void query.fetchNextPage()}
              />
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              icon={Video}
              iconColor="green"
              title="No calls yet"
              message={`Calls to and from ${tablet.recipient_name} will be listed here.`}
              action={{ label: 'Start a call', onPress: onCall }}
            />
          }
        />
      )}
    </QueryState>
  );
}

export function CallLogScreen({ route }: StaticScreenProps<{ tabletId: string }>): ReactNode {
  const { tabletId } = route.params;
  const navigation = useNavigation();
  const openCall = (): void => navigation.navigate('Call', { tabletId });

  return (
    <DetailPage
      title="Call log"
      tabletId={tabletId}
      action={{ icon: Video, label: 'Call', onPress: openCall }}
      isScrollable={false}
    >
      <QueryState query={useTablet(tabletId)} isInset>
        {(tablet) => <CallList tablet={tablet} onCall={openCall} />}
      </QueryState>
    </DetailPage>
  );
}
