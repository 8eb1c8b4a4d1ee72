import type { StaticScreenProps } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorCode, getErrorMessage } from '@/common/errors';
import { ActionButton } from '@/components/ActionButton';
import { DetailPage } from '@/components/DetailPage';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { LIST_CONTENT_STYLE } from '@/components/PhonePage';
import { QueryState } from '@/components/QueryState';
import { buildThreadRows } from '@/domain/messages/thread';
import { getDeviceTimezone } from '@/domain/time';
import { useMessageThread } from '@/hooks/messages/useMessageThread';
import { useTablet } from '@/hooks/tablets/useTablet';
import { outboxAtom } from '@/stores/outbox';

import { DeliveryNotice } from './DeliveryNotice';
import { MessageComposer } from './MessageComposer';
import { ThreadList } from './ThreadList';

export function MessageThreadScreen({ route }: StaticScreenProps<{ tabletId: string }>): ReactNode {
  const { tabletId } = route.params;
  const tablet = useTablet(tabletId).data;
  const thread = useMessageThread(tabletId);
  const outbox = useAtomValue(outboxAtom);
  const timezone = tablet?.timezone ?? getDeviceTimezone();
  const recipientName = tablet?.recipient_name;
  const rows = useMemo(() => {
    const entries = outbox.filter((entry) => entry.tabletId === tabletId);
    const allRows = buildThreadRows(thread.data ?? [], entries, timezone);
    // The list keeps its first visible row in position. An older page can continue the first day,
    // which would move that day's separator up and the reader with it.
    return thread.hasNextPage ? allRows.slice(1) : allRows;
  }, [thread.data, thread.hasNextPage, outbox, tabletId, timezone]);

  const isRevoked = getErrorCode(thread.error) === 'not_found';
  const hasRows = rows.length > 0 && !isRevoked;

  function loadOlderMessages(): void {
    if (thread.hasNextPage && !thread.isError) void thread.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <DetailPage
      title={recipientName ? `Messages with ${recipientName}` : 'Messages'}
      isScrollable={false}
      footer={
        !isRevoked && (
          <>
            {tablet && <DeliveryNotice tablet={tablet} />}
            <MessageComposer tabletId={tabletId} tablet={tablet} />
          </>
        )
      }
    >
      {hasRows && thread.error ? (
        <View className="px-5 pb-2">
          <Notice tone="unknown" message={getErrorMessage(thread.error)}>
            <ActionButton
              label="Retry"
              variant="secondary"
              isCompact
              isLoading={thread.isFetching}
              onPress={() => void thread.refetch()}
            />
          </Notice>
        </View>
      ) : null}
      {hasRows ? (
        <ThreadList
          tabletId={tabletId}
          rows={rows}
          timezone={timezone}
          isLoadingOlder={thread.isFetchingNextPage}
          onStartReached={loadOlderMessages}
        />
      ) : (
        <QueryState query={thread} isInset>
          {() => (
            <View style={LIST_CONTENT_STYLE}>
              <EmptyState
                icon={MessageSquare}
                iconColor="blue"
                title="Say hello"
                message="Your message fills the tablet's screen and is read aloud. One tap sends a reply."
              />
            </View>
          )}
        </QueryState>
      )}
    </DetailPage>
  );
}
