import { useAtomValue } from 'jotai';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MessageRead } from '@/apis/generated';
import { AppText } from '@/components/AppText';
import { DeleteButton } from '@/components/DeleteButton';
import { MediaImage } from '@/components/media/MediaImage';
import { MediaVideo } from '@/components/media/MediaVideo';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useDeleteMessage } from '@/hooks/messages/useMessageThread';
import { isCallActiveAtom } from '@/stores/call';

interface MessageSheetProps {
  tabletId: string;
  message: MessageRead;
  onClose: () => void;
}

export function MessageSheet({ tabletId, message, onClose }: MessageSheetProps): ReactElement {
  const deleteMessage = useDeleteMessage(tabletId);
  const [hasMediaFailed, setHasMediaFailed] = useState(false);
  const { kind, media_key: mediaKey, sender_name: senderName } = message;
  // A video would play on under the call, and on iOS it takes the audio session from the call.
  const isCallActive = useAtomValue(isCallActiveAtom);
  const onError = (): void => setHasMediaFailed(true);

  return (
    <Sheet
      title={`From ${senderName}`}
      icon={MessageSquare}
      iconColor="blue"
      onClose={onClose}
      footer={
        <DeleteButton
          noun="message"
          message="It will be removed from the tablet and from everyone's phone."
          onDelete={() => deleteMessage(message.id).then(onClose)}
        />
      }
    >
      {hasMediaFailed && (
        <Notice tone="unknown" message={`This ${kind} didn't load. Check your connection.`} />
      )}
      {mediaKey && !hasMediaFailed && !isCallActive ? (
        <View className="aspect-square overflow-hidden rounded-card border-2 border-ink bg-ink">
          {kind === 'video' ? (
            <MediaVideo mediaKey={mediaKey} hasControls onError={onError} />
          ) : (
            <MediaImage
              mediaKey={mediaKey}
              variant="full"
              contentFit="contain"
              accessibilityLabel={`Photo from ${senderName}`}
              onError={onError}
            />
          )}
        </View>
      ) : null}
      {message.body ? <AppText selectable>{message.body}</AppText> : null}
    </Sheet>
  );
}
