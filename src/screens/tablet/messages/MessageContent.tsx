import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MessageRead } from '@/apis/generated';
import { MediaImage } from '@/components/media/MediaImage';
import { TabletCard } from '@/components/tablet/TabletCard';
import { TabletNotice } from '@/components/tablet/TabletNotice';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { flattenLines, replaceLinks } from '@/domain/messages/inbox';

import { LONG_TEXT_LENGTH, PagedText } from '../PagedText';
import { MessageVideo } from './MessageVideo';

interface MessageContentProps {
  message: MessageRead;
  isVideoReady: boolean;
  onPhotoLoad?: () => void;
  onVideoEnd?: () => void;
  onMediaError?: () => void;
}

export function MessageContent({
  message,
  isVideoReady,
  onPhotoLoad,
  onVideoEnd,
  onMediaError,
}: MessageContentProps): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  const [hasFailed, setHasFailed] = useState(false);
  const { kind, body, media_key: mediaKey, sender_name: senderName } = message;
  const text = flattenLines(replaceLinks(body ?? ''));

  function handleMediaError(): void {
    setHasFailed(true);
    onMediaError?.();
  }

  return (
    <View className={isPortrait ? 'flex-1' : 'flex-1 flex-row'} style={{ gap: scale(20) }}>
      {mediaKey && hasFailed ? (
        <TabletCard className="flex-1" style={{ padding: scale(8) }}>
          <TabletNotice
            icon={Hourglass}
            iconColor="blue"
            title={`This ${kind} isn't ready`}
            message="It will be in Messages later."
          />
        </TabletCard>
      ) : null}
      {mediaKey && !hasFailed ? (
        <TabletCard color="ink" className="flex-1 overflow-hidden" style={{ padding: 0 }}>
          {kind === 'video' ? (
            <MessageVideo
              mediaKey={mediaKey}
              isReady={isVideoReady}
              onEnd={onVideoEnd}
              onError={handleMediaError}
            />
          ) : (
            <MediaImage
              mediaKey={mediaKey}
              variant="full"
              contentFit="contain"
              accessibilityLabel={`Photo from ${senderName}`}
              onLoad={onPhotoLoad}
              onError={handleMediaError}
            />
          )}
        </TabletCard>
      ) : null}
      {text ? (
        <PagedText text={text} flex={!mediaKey || text.length > LONG_TEXT_LENGTH ? 2 : 0.55} />
      ) : null}
    </View>
  );
}
