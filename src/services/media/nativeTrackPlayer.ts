import { createAudioPlayer } from 'expo-audio';

import type { RemoteSource } from '@/domain/media/types';

import type { TrackListener, TrackPlayer } from './types';

const PROGRESS_INTERVAL_MS = 1000;

export function createNativeTrackPlayer(
  source: RemoteSource,
  listener: TrackListener,
): TrackPlayer {
  const player = createAudioPlayer(source, {
    updateInterval: PROGRESS_INTERVAL_MS,
    // Otherwise pausing for an incoming call deactivates the call's audio session on iOS.
    keepAudioSessionActive: true,
  });
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) listener.onError();
    else if (status.didJustFinish) listener.onEnd();
    else listener.onProgress(status.currentTime);
  });
  return {
    play() {
      try {
        player.play();
      } catch {
        // iOS throws when it cannot activate the audio session, as during a FaceTime call.
        listener.onError();
      }
    },
    pause: () => player.pause(),
    release() {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}
