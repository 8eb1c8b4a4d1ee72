import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  mediaDevices,
  MediaStream,
  type MediaStreamTrack,
  RTCPeerConnection,
  RTCView,
} from 'react-native-webrtc';

import type { StreamHandle, WebRtcPlatform } from './platform';
import type { CallServices, VideoViewProps } from './types';
import { WebRtcSession } from './WebRtcSession';

function createStreamHandle(stream: MediaStream): StreamHandle<MediaStreamTrack> {
  // track.stop() only disables a track; release() frees the camera and the microphone.
  return { id: stream.toURL(), tracks: stream.getTracks(), release: () => stream.release() };
}

const nativePlatform: WebRtcPlatform<MediaStreamTrack> = {
  createPeerConnection: (iceServers) =>
    // The constructor rewrites the server objects that it is given.
    new RTCPeerConnection({
      iceServers: iceServers.map((server) => ({ ...server })),
      bundlePolicy: 'max-bundle',
    }),
  // With only one of the two permissions granted, the stream holds only that track.
  openUserMedia: async () =>
    createStreamHandle(
      await mediaDevices.getUserMedia({ audio: true, video: { facingMode: 'user' } }),
    ),
  createRemoteStream: (tracks) => createStreamHandle(new MediaStream(tracks)),
  // The video mode selects the loudspeaker unless a headset is connected.
  startAudioRoute: () => InCallManager.start({ media: 'video' }),
  stopAudioRoute: (side) => {
    InCallManager.stop();
    // stop() clears the same window flag that keeps the tablet's screen awake.
    if (side === 'tablet') InCallManager.setKeepScreenOn(true);
  },
};

function NativeVideoView(props: VideoViewProps): ReactElement {
  return (
    <RTCView
      streamURL={props.streamId}
      mirror={props.isMirrored}
      objectFit={props.fit}
      zOrder={props.isSelfView ? 1 : 0}
      onDimensionsChange={({ nativeEvent }) => props.onVideoSizeChange?.(nativeEvent)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createNativeCallServices(): CallServices {
  return {
    videoCall: {
      createSession: (side, listener) => new WebRtcSession(nativePlatform, side, listener),
      VideoView: NativeVideoView,
    },
  };
}
