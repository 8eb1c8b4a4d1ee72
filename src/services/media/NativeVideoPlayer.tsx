import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';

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

  // expo-video pauses in the background and does not resume, which only its controls could do.
  useEffect(() => {
    if (hasControls) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') player.play();
    });
    return () => subscription.remove();
  }, [hasControls, player]);

  return (
    <VideoView
      player={player}
      style={StyleSheet.absoluteFill}
      contentFit="contain"
      nativeControls={hasControls}
      // The native full-screen view would cover an incoming call and a Help alert.
      fullscreenOptions={{ enable: false }}
      // A SurfaceView ignores the rounded corners and opacity of its parents on Android.
      surfaceType="textureView"
    />
  );
}
