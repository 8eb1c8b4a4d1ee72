import { type ReactElement, useEffect, useRef } from 'react';

import type { StreamHandle, WebRtcPlatform } from '@/services/calls/platform';
import type { CallServices, VideoViewProps } from '@/services/calls/types';
import { WebRtcSession } from '@/services/calls/WebRtcSession';

import { createDrawnStream } from './drawnStream';
import { createScriptedVideoCall } from './scriptedVideoCall';

const streamsById = new Map<string, MediaStream>();

function registerStream(
  stream: MediaStream,
  onRelease?: () => void,
): StreamHandle<MediaStreamTrack> {
  streamsById.set(stream.id, stream);
  return {
    id: stream.id,
    tracks: stream.getTracks(),
    release: () => {
      streamsById.delete(stream.id);
      stream.getTracks().forEach((track) => track.stop());
      onRelease?.();
    },
  };
}

async function openUserMedia(): Promise<StreamHandle<MediaStreamTrack>> {
  try {
    return registerStream(await navigator.mediaDevices.getUserMedia({ audio: true, video: true }));
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') throw error;
    const { stream, stopDrawing } = createDrawnStream();
    return registerStream(stream, stopDrawing);
  }
}

const browserPlatform: WebRtcPlatform<MediaStreamTrack> = {
  createPeerConnection: (iceServers) =>
    new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' }),
  openUserMedia,
  createRemoteStream: (tracks) => registerStream(new MediaStream(tracks)),
  // A browser has no audio route to select.
  startAudioRoute: () => undefined,
  stopAudioRoute: async () => undefined,
};

function BrowserVideoView(props: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const video = videoRef.current;
    if (!video) return;
    video.srcObject = streamsById.get(props.streamId) ?? null;
    // The autoplay policy can refuse sound in a tab that has had no click.
    video.play().catch(() => {
      video.muted = true;
      video.play().catch(() => undefined);
    });
  }, [props.streamId]);

  return (
    <video
      ref={videoRef}
      data-testid={props.isSelfView ? 'self-video' : 'remote-video'}
      muted={props.isSelfView}
      playsInline
      onResize={({ currentTarget: { videoWidth: width, videoHeight: height } }) =>
        props.onVideoSizeChange?.({ width, height })
      }
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: props.fit,
        transform: props.isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

/** Real WebRTC, or the scripted fake in a browser that has WebRTC turned off. */
export function createDevCallServices(): CallServices {
  if (typeof RTCPeerConnection === 'undefined') return { videoCall: createScriptedVideoCall() };
  return {
    videoCall: {
      createSession: (side, listener) => new WebRtcSession(browserPlatform, side, listener),
      VideoView: BrowserVideoView,
    },
  };
}
