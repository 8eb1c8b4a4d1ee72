import { useAtom, useAtomValue, useSetAtom, useStore } from 'jotai';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';

import type { MessageRead } from '@/apis/generated';
import { isUnseen } from '@/domain/messages/inbox';
import { useChooseScreen } from '@/hooks/useChooseScreen';
import { recordDismissalAtom } from '@/stores/activity';
import {
  isVideoReplayAtom,
  receiptsAtom,
  recordReceiptAtom,
  replayMessagesAtom,
} from '@/stores/tabletMessages';

import { HomeButton } from '../HomeButton';
import { MessagePage } from './MessagePage';

/** Returns the messages that were unseen at the mount, then the others; each group newest first. */
function useOrderedMessages(): MessageRead[] {
  const store = useStore();
  const messages = useAtomValue(replayMessagesAtom);
  const [unseenIds] = useState(() =>
    messages.filter((message) => isUnseen(message, store.get(receiptsAtom))).map(({ id }) => id),
  );
  return [
    ...messages.filter(({ id }) => unseenIds.includes(id)),
    ...messages.filter(({ id }) => !unseenIds.includes(id)),
  ];
}

export function RecentMessagesScreen(): ReactElement | null {
  const chooseScreen = useChooseScreen();
  const messages = useOrderedMessages();
  const [isVideoReplay, setIsVideoReplay] = useAtom(isVideoReplayAtom);
  const recordReceipt = useSetAtom(recordReceiptAtom);
  const recordDismissal = useSetAtom(recordDismissalAtom);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const index = Math.max(
    0,
    messages.findIndex(({ id }) => id === selectedId),
  );
  const message = messages[index];
  const nextMessage = messages[index + 1];

  useEffect(() => () => setIsVideoReplay(false), [setIsVideoReplay]);

  useEffect(() => {
    if (!message) chooseScreen(null);
    else if (!message.media_key && !message.seen_at) void recordReceipt(message.id, 'seen');
  }, [message, chooseScreen, recordReceipt]);

  if (!message) return null;

  const recordMediaSeen = (): void => {
    if (!message.seen_at) void recordReceipt(message.id, 'seen');
  };
  const showNext = (): void => {
    if (nextMessage) return setSelectedId(nextMessage.id);
    recordDismissal();
    chooseScreen(null);
  };

  return (
    <MessagePage
      key={message.id}
      message={message}
      headerStart={<HomeButton />}
      // Without a last button, "Call me" would move to where the recipient has been tapping Next.
      action={
        nextMessage
          ? { label: 'Next', icon: ArrowRight, onPress: showNext }
          : { label: 'Close', icon: X, onPress: showNext }
      }
      onReplied={showNext}
      onPhotoLoad={recordMediaSeen}
      onVideoEnd={() => {
        recordMediaSeen();
        if (isVideoReplay && nextMessage) showNext();
      }}
    />
  );
}
