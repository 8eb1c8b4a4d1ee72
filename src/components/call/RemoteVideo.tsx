import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { CallState } from '@/domain/calls/callState';
import { useServices } from '@/hooks/useServices';

/** The other party's video, behind the screen's other content. */
export function RemoteVideo({ call }: { call: CallState }): ReactElement | null {
  const { VideoView } = useServices().videoCall;
  const { width, height } = useWindowDimensions();
  const [isLandscapeVideo, setIsLandscapeVideo] = useState<boolean | null>(null);
  if (call.remoteStreamId === null) return null;

  // Filling a portrait screen with landscape video, or the reverse, would crop the face away.
  const hasSameOrientation = isLandscapeVideo === width > height;
  return (
    <View aria-hidden className="absolute inset-0 bg-ink">
      <VideoView
        streamId={call.remoteStreamId}
        isSelfView={false}
        isMirrored={false}
        fit={hasSameOrientation ? 'cover' : 'contain'}
        onVideoSizeChange={(size) => setIsLandscapeVideo(size.width > size.height)}
      />
    </View>
  );
}
