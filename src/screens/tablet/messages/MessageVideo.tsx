import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { MediaVideo } from '@/components/media/MediaVideo';
import { TabletButton } from '@/components/tablet/TabletButton';
import { MINUTE_MS } from '@/domain/time';
import { useAudioClaim } from '@/hooks/useAudioClaim';
import { useClockTimeout } from '@/hooks/useClockTimeout';

/** A video lasts at most a minute. One that stalls must not hold the audio claim forever. */
const PLAYBACK_TIMEOUT_MS = 3 * MINUTE_MS;

interface MessageVideoProps {
  mediaKey: string;
  /** False while the message is being announced. */
  isReady: boolean;
  onEnd?: () => void;
  onError: () => void;
}

function VideoPlayback(props: Required<Omit<MessageVideoProps, 'isReady'>>): ReactElement {
  useClockTimeout(props.onError, PLAYBACK_TIMEOUT_MS);
  return <MediaVideo hasControls={false} {...props} />;
}

export function MessageVideo({
  mediaKey,
  isReady,
  onEnd,
  onError,
}: MessageVideoProps): ReactElement {
  const [hasEnded, setHasEnded] = useState(false);
  const isPlaying = useAudioClaim('video', isReady && !hasEnded);

  function handleEnd(): void {
    setHasEnded(true);
    onEnd?.();
  }

  if (isPlaying) return <VideoPlayback mediaKey={mediaKey} onEnd={handleEnd} onError={onError} />;
  return (
    <>
      <MediaImage
        mediaKey={mediaKey}
        variant="thumbnail"
        contentFit="contain"
        accessibilityLabel="Video"
      />
      {hasEnded && (
        <View className="absolute inset-0 items-center justify-center">
          <TabletButton label="Play again" icon={RotateCcw} onPress={() => setHasEnded(false)} />
        </View>
      )}
    </>
  );
}
