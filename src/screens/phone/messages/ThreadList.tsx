import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useAtomValue } from 'jotai';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { MessageRead } from '@/apis/generated';
import { LIST_CONTENT_STYLE } from '@/components/PhonePage';
import { SectionLabel } from '@/components/SectionLabel';
import { COLORS } from '@/config/tokens';
import type { ThreadRow } from '@/domain/messages/thread';
import { formatRelativeDate, getLocalDate, getTimezoneLabel } from '@/domain/time';
import { useAccount } from '@/hooks/account/useAccount';
import { currentMinuteAtom } from '@/stores/clock';

import { MessageSheet } from './MessageSheet';
import { PendingMessageRow } from './PendingMessageRow';
import { StoredMessageRow } from './StoredMessageRow';

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

interface ThreadListProps {
  tabletId: string;
  rows: ThreadRow[];
  timezone: string;
  isLoadingOlder: boolean;
  onStartReached: () => void;
}

export function ThreadList({
  tabletId,
  rows,
  timezone,
  isLoadingOlder,
  onStartReached,
}: ThreadListProps): ReactElement {
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const accountId = useAccount().data?.id;
  const now = useAtomValue(currentMinuteAtom);
  const [openMessage, setOpenMessage] = useState<MessageRead | null>(null);
  const today = getLocalDate(now, timezone);
  const timezoneLabel = getTimezoneLabel(now, timezone);
  const lastRow = rows.at(-1);
  const lastPendingKey = lastRow?.type === 'pending' ? lastRow.key : null;

  // A message just sent comes into view however far back the thread was scrolled.
  useEffect(() => {
    if (lastPendingKey) listRef.current?.scrollToEnd();
  }, [lastPendingKey]);

  const renderRow = useCallback<ListRenderItem<ThreadRow>>(
    ({ item: row }) => {
      if (row.type === 'pending') return <PendingMessageRow entry={row.entry} />;
      if (row.type === 'day') {
        return (
          <SectionLabel className="pb-3 pt-2 text-center">
            {[formatRelativeDate(row.localDate, today), timezoneLabel].filter(Boolean).join(' · ')}
          </SectionLabel>
        );
      }
      return (
        <StoredMessageRow
          message={row.message}
          isOwn={row.message.sender_id === accountId}
          timezone={timezone}
          onOpen={setOpenMessage}
        />
      );
    },
    [accountId, timezone, timezoneLabel, today],
  );

  return (
    <>
      <FlashList
        ref={listRef}
        testID="message-thread"
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.type === 'message' ? row.message.kind : row.type)}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...LIST_CONTENT_STYLE, paddingBottom: 0 }}
      />
      {isLoadingOlder && (
        <View className="absolute top-2 self-center rounded-full bg-surface p-2">
          <ActivityIndicator accessibilityLabel="Loading older messages" color={COLORS.ink} />
        </View>
      )}
      {openMessage && (
        <MessageSheet
          tabletId={tabletId}
          message={openMessage}
          onClose={() => setOpenMessage(null)}
        />
      )}
    </>
  );
}
