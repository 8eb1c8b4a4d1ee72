import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useEffect, useState, type ReactElement } from 'react';

import { useChooseScreen } from '@/hooks/useChooseScreen';
import { isVideoReplayAtom, recordReceiptAtom, replayMessagesAtom } from '@/stores/tabletMessages';

import { HomeButton } from '../HomeButton';
import { MessagePage } from './MessagePage';

export function RecentMessagesScreen(): ReactElement | null {
  const chooseScreen = useChooseScreen();
  const messages = useAtomValue(replayMessagesAtom);
  const [isVideoReplay, setIsVideoReplay] = useAtom(isVideoReplayAtom);
  const recordReceipt = useSetAtom(recordReceiptAtom);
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
    else if (message.seen_at === null) void recordReceipt(message.id, 'seen');
  }, [message, chooseScreen, recordReceipt]);

  if (!message) return null;
  const showNext = (): void => (nextMessage ? setSelectedId(nextMessage.id) : chooseScreen(null));
  return (
    <MessagePage
      key={message.id}
      message={message}
      headerStart={<HomeButton />}
      action={nextMessage && { label: 'Next', icon: ArrowRight, onPress: showNext }}
      onReplied={showNext}
      onVideoEnd={isVideoReplay && nextMessage ? showNext : undefined}
    />
  );
}
