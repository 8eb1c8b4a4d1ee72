import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Heart from 'lucide-react-native/icons/heart';
import Phone from 'lucide-react-native/icons/phone';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MessageRead, QuickReply } from '@/apis/generated';
import { AppText } from '@/components/AppText';
import { MediaImage } from '@/components/media/MediaImage';
import { mergeClassNames } from '@/components/mergeClassNames';
import { Touchable } from '@/components/Touchable';
import { buildAnnouncement } from '@/domain/messages/inbox';
import { formatTime } from '@/domain/time';

import { MessageBubble, MessageStatus } from './MessageBubble';

const REPLY_ICONS: Record<QuickReply, LucideIcon> = {
  heart: Heart,
  thank_you: ThumbsUp,
  call_me: Phone,
};

interface StoredMessageRowProps {
  message: MessageRead;
  isOwn: boolean;
  timezone: string;
  onOpen: (message: MessageRead) => void;
}

export function StoredMessageRow({
  message,
  isOwn,
  timezone,
  onOpen,
}: StoredMessageRowProps): ReactElement {
  const { sender_name, addressee_name, media_key, quick_reply } = message;
  const time = formatTime(message.created_at, timezone);
  const isSeen = message.seen_at !== null;

  return (
    <View
      className={mergeClassNames('gap-1 pb-3', isOwn ? 'items-end pl-10' : 'items-start pr-10')}
    >
      {!isOwn && (
        <AppText variant="label" numberOfLines={1} className="max-w-full px-1">
          {addressee_name ? `${sender_name} to ${addressee_name}` : sender_name}
        </AppText>
      )}
      <Touchable
        accessibilityLabel={buildAnnouncement(message)}
        className="max-w-full"
        onPress={() => onOpen(message)}
      >
        <MessageBubble
          isOwn={isOwn}
          body={message.body}
          icon={quick_reply ? REPLY_ICONS[quick_reply] : undefined}
          isVideo={message.kind === 'video'}
          preview={
            media_key && (
              <MediaImage mediaKey={media_key} variant="thumbnail" accessibilityLabel="Preview" />
            )
          }
        />
      </Touchable>
      {message.sender_id === null ? (
        <MessageStatus label={time} />
      ) : (
        <MessageStatus
          label={`${time} · ${isSeen ? 'Seen' : 'Sent'}`}
          icon={isSeen ? CheckCheck : Check}
          color={isSeen ? 'doneText' : 'muted'}
        />
      )}
    </View>
  );
}
