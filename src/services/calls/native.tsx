import type { ReactElement } from 'react';
import { PermissionsAndroid, Platform, StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  mediaDevices,
  MediaStream,
  type MediaStreamTrack,
  RTCPeerConnection,
  RTCView,
} from 'react-native-webrtc';

import type { CallSide } from '@/domain/calls/callState';

import { setPlaybackAudioMode } from '../core/audioMode';
import { getPermissions } from '../device/permissions';
import type { StreamHandle, WebRtcPlatform } from './platform';
import type { CallServices, VideoViewProps } from './types';
import { WebRtcSession } from './WebRtcSession';

const FRONT_CAMERA = { facingMode: 'user' };

function createStreamHandle(stream: MediaStream): StreamHandle<MediaStreamTrack> {
  // track.stop() only disables a track; release() frees the camera and the microphone.
  return { id: stream.toURL(), tracks: stream.getTracks(), release: () => stream.release() };
}

/**
 * getUserMedia prompts for each permission that is missing, and opens nothing until it is answered.
 * A tablet is unattended, so it asks only for the devices that are permitted.
 */
async function openTabletMedia(): Promise<MediaStream> {
  const { camera, microphone } = await getPermissions();
  return mediaDevices.getUserMedia({
    audio: microphone === 'granted',
    video: camera === 'granted' && FRONT_CAMERA,
  });
}

async function openPhoneMedia(): Promise<MediaStream> {
  // From Android 12 (API level 31), InCallManager ignores Bluetooth headsets without this
  // permission.
  if (Platform.OS === 'android' && Platform.Version >= 31) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  }
  // With only one of the two permissions granted, the stream holds only that track.
  return mediaDevices.getUserMedia({ audio: true, video: FRONT_CAMERA });
}

async function openUserMedia(side: CallSide): Promise<StreamHandle<MediaStreamTrack>> {
  return createStreamHandle(await (side === 'tablet' ? openTabletMedia() : openPhoneMedia()));
}

async function stopAudioRoute(): Promise<void> {
  InCallManager.stop();
  if (Platform.OS !== 'ios') return;
  // WebRTC selects the voice call category during the ring, before InCallManager saves the one
  // that stop() restores. Left in place, it plays later sounds quietly or through the earpiece.
  // stop() returns no promise, but the module runs its methods in order.
  await InCallManager.getIsWiredHeadsetPluggedIn();
  await setPlaybackAudioMode();
}

const nativePlatform: WebRtcPlatform<MediaStreamTrack> = {
  createPeerConnection: (iceServers) =>
    // The constructor rewrites the server objects that it is given.
    new RTCPeerConnection({
      iceServers: iceServers.map((server) => ({ ...server })),
      bundlePolicy: 'max-bundle',
    }),
  openUserMedia,
  createRemoteStream: (tracks) => createStreamHandle(new MediaStream(tracks)),
  // The video mode selects the loudspeaker unless a headset is connected.
  startAudioRoute: () => InCallManager.start({ media: 'video' }),
  stopAudioRoute,
};

function NativeVideoView(props: VideoViewProps): ReactElement {
  // Android reports a frame's size before its rotation, so an upright phone's video would count as
  // landscape.
  const onVideoSizeChange = Platform.OS === 'android' ? undefined : props.onVideoSizeChange;
  return (
    <RTCView
      streamURL={props.streamId}
      mirror={props.isMirrored}
      objectFit={props.fit}
      zOrder={props.isSelfView ? 1 : 0}
      onDimensionsChange={({ nativeEvent }) => onVideoSizeChange?.(nativeEvent)}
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
