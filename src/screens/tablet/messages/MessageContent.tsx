import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MessageRead } from '@/apis/generated';
import { MediaImage } from '@/components/media/MediaImage';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletCard } from '@/components/tablet/TabletCard';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { flattenLines, replaceLinks } from '@/domain/messages/inbox';

import { MessageVideo } from './MessageVideo';

const LONG_TEXT_LENGTH = 160;

interface MessageContentProps {
  message: MessageRead;
  isVideoReady: boolean;
  onVideoEnd?: () => void;
  onMediaError?: () => void;
}

function TextCard({ text, flex }: { text: string; flex: number }): ReactElement {
  const isShort = text.length <= LONG_TEXT_LENGTH;
  return (
    <TabletCard style={{ flex, paddingVertical: 6 }}>
      <FittedText variant="headline" isFilling isBold={isShort} isCentered={isShort}>
        {text}
      </FittedText>
    </TabletCard>
  );
}

export function MessageContent({
  message,
  isVideoReady,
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
        <TextCard flex={1} text={`This ${kind} isn't ready yet. It will be in Messages.`} />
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
              onError={handleMediaError}
            />
          )}
        </TabletCard>
      ) : null}
      {text ? (
        <TextCard text={text} flex={!mediaKey || text.length > LONG_TEXT_LENGTH ? 2 : 0.55} />
      ) : null}
    </View>
  );
}
