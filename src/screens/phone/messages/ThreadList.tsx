import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useAtomValue } from 'jotai';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, View, type LayoutChangeEvent } from 'react-native';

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

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  // A message that arrives during the animation finds the list away from its end, and stops it.
  animateAutoScrollToBottom: false,
};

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
  const heightRef = useRef(0);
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

  /** The keyboard or a growing composer shrinks the list, which would cover its lowest rows. */
  function keepBottomRowVisible({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const lostHeight = heightRef.current - layout.height;
    heightRef.current = layout.height;
    if (lostHeight <= 0 || !listRef.current) return;
    const offset = listRef.current.getAbsoluteLastScrollOffset() + lostHeight;
    // Until the new size is mounted, the scroll view would clamp the offset to the old one.
    requestAnimationFrame(() => listRef.current?.scrollToOffset({ offset, animated: false }));
  }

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
    <View className="flex-1" onLayout={keepBottomRowVisible}>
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
    </View>
  );
}
