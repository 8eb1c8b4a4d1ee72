import { type ReactElement, useEffect, useRef } from 'react';

import type { RemoteSource } from '@/domain/media/types';
import type { TrackListener, TrackPlayer, VideoPlayerProps } from '@/services/media/types';

import { attachSource } from './remoteSource';

export function createBrowserTrackPlayer(
  source: RemoteSource,
  listener: TrackListener,
): TrackPlayer {
  const audio = new Audio();
  const subscription = new AbortController();
  const options = { signal: subscription.signal };
  audio.addEventListener('timeupdate', () => listener.onProgress(audio.currentTime), options);
  audio.addEventListener('ended', listener.onEnd, options);
  audio.addEventListener('error', listener.onError, options);
  const detachSource = attachSource(audio, source);
  return {
    play() {
      // `autoplay` covers a source that is still loading; failures arrive as `error` events.
      audio.autoplay = true;
      if (audio.src) audio.play().catch(() => undefined);
    },
    pause() {
      audio.autoplay = false;
      audio.pause();
    },
    release() {
      subscription.abort();
      detachSource();
    },
  };
}

export function BrowserVideoPlayer({
  source,
  hasControls,
  onEnd,
  onError,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(
    () => (videoRef.current ? attachSource(videoRef.current, source) : undefined),
    [source],
  );

  return (
    <video
      ref={videoRef}
      autoPlay
      playsInline
      controls={hasControls}
      onEnded={onEnd}
      onError={onError}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'contain',
      }}
    />
  );
}
