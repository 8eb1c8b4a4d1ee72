import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from './types';

export function NativeVideoPlayer({
  source,
  hasControls,
  onEnd,
  onError,
}: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(source, (createdPlayer) => createdPlayer.play());
  useEventListener(player, 'playToEnd', () => onEnd?.());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError?.();
  });

  return (
    <VideoView
      player={player}
      style={StyleSheet.absoluteFill}
      contentFit="contain"
      nativeControls={hasControls}
      // A SurfaceView ignores the rounded corners and opacity of its parents on Android.
      surfaceType="textureView"
    />
  );
}
