import { render } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { createElement } from 'react';
import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, MediaStream, RTCPeerConnection, RTCView } from 'react-native-webrtc';

import type { CallSide } from '@/domain/calls/callState';
import { createNativeCallServices } from '@/services/calls/native';
import type { MediaTrack } from '@/services/calls/platform';
import { getPermissions } from '@/services/device/permissions';

import { createFakeTrack, FakePeerConnection } from './fakePeerConnection';

jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  MediaStream: jest.fn(),
  RTCPeerConnection: jest.fn(),
  RTCView: jest.fn(() => null),
}));
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  getIsWiredHeadsetPluggedIn: jest.fn(),
}));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('@/services/device/permissions', () => ({ getPermissions: jest.fn() }));

const ALL_GRANTED = { camera: 'granted', microphone: 'granted', notifications: 'granted' } as const;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.useFakeTimers();
  jest.mocked(getPermissions).mockResolvedValue(ALL_GRANTED);
});
afterEach(() => jest.useRealTimers());

function createStream(tracks: MediaTrack[]) {
  return { toURL: () => 'stream-tag', getTracks: () => tracks, release: jest.fn() };
}

function createSession(side: CallSide = 'tablet', grantedKinds = ['audio', 'video']) {
  const connection = new FakePeerConnection();
  const localStream = createStream(grantedKinds.map(createFakeTrack));
  const remoteStream = createStream([]);
  (RTCPeerConnection as unknown as jest.Mock).mockImplementation(() => connection);
  (MediaStream as unknown as jest.Mock).mockImplementation(() => remoteStream);
  (mediaDevices.getUserMedia as jest.Mock).mockResolvedValue(localStream);
  const listener = {
    onSignal: jest.fn(),
    onRemoteStream: jest.fn(),
    onFlowChange: jest.fn(),
    onError: jest.fn(),
  };
  const session = createNativeCallServices().videoCall.createSession(side, listener);
  session.createConnection([]);
  async function receiveOffer() {
    session.receiveSignal({ type: 'offer', revision: 1, sdp: 'offer' });
    await jest.advanceTimersByTimeAsync(0);
  }
  return { connection, localStream, remoteStream, listener, session, receiveOffer };
}

test('attaches no track while the call rings', async () => {
  const { connection, session, receiveOffer } = createSession();
  await session.openCapture();
  await receiveOffer();
  expect(connection.getSentKinds()).toEqual([]);
});

test.each([
  ['capture', 'offer', 'answer'],
  ['offer', 'answer', 'capture'],
  ['answer', 'capture', 'offer'],
] as const)('attaches both tracks after %s, %s and %s', async (...steps) => {
  const { connection, session, receiveOffer } = createSession();
  const actions = {
    capture: () => session.openCapture(),
    offer: receiveOffer,
    answer: () => session.startSending(),
  };
  for (const step of steps) await actions[step]();
  expect(connection.getSentKinds()).toEqual(['audio', 'video']);
});

test('reports a replaceTrack that resolves without attaching the track', async () => {
  const { connection, listener, session, receiveOffer } = createSession();
  await session.openCapture();
  await receiveOffer();
  for (const { sender } of connection.getTransceivers()) sender.replaceTrack = async () => {};
  session.startSending();
  await jest.advanceTimersByTimeAsync(0);
  expect(listener.onError).toHaveBeenCalledWith(new Error('replaceTrack failed for kind=video'));
});

test('reports the camera as off when only the microphone is permitted', async () => {
  const { session } = createSession('phone', ['audio']);
  expect(await session.openCapture()).toMatchObject({ isMicrophoneOn: true, isCameraOn: false });
});

test.each([
  ['camera', { audio: true, video: false }],
  ['microphone', { audio: false, video: { facingMode: 'user' } }],
])('a tablet does not prompt for a missing %s permission', async (kind, expectedConstraints) => {
  jest.mocked(getPermissions).mockResolvedValue({ ...ALL_GRANTED, [kind]: 'undetermined' });
  await createSession('tablet').session.openCapture();
  expect(mediaDevices.getUserMedia).toHaveBeenCalledWith(expectedConstraints);
});

test('has no capture when both permissions are denied', async () => {
  const { session } = createSession();
  (mediaDevices.getUserMedia as jest.Mock).mockRejectedValue({ name: 'SecurityError' });
  expect(await session.openCapture()).toBeNull();
});

test('muting disables only the audio track', async () => {
  const { localStream, session } = createSession('phone');
  await session.openCapture();
  session.setMediaFlags({ isMicrophoneOn: false, isCameraOn: true });
  expect(localStream.getTracks().map(({ enabled }) => enabled)).toEqual([false, true]);
});

test('starts the loudspeaker route when sending starts', () => {
  createSession().session.startSending();
  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
});

test('closing releases the streams, the connection, the audio route and every timer', async () => {
  const { connection, localStream, remoteStream, session, receiveOffer } = createSession('phone');
  await session.openCapture();
  await receiveOffer();
  session.startSending();
  session.close();
  await jest.advanceTimersByTimeAsync(0);
  expect(localStream.release).toHaveBeenCalledTimes(1);
  expect(remoteStream.release).toHaveBeenCalledTimes(1);
  expect(connection.connectionState).toBe('closed');
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('releases a camera that finishes opening after the call closed', async () => {
  const { localStream, session } = createSession();
  const capture = session.openCapture();
  session.close();
  await capture;
  expect(localStream.release).toHaveBeenCalledTimes(1);
});

test('iOS returns to the playback mode after a ring that was never answered', async () => {
  createSession().session.close();
  await jest.advanceTimersByTimeAsync(0);
  expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
});

test('iOS keeps the call mode until InCallManager has stopped', async () => {
  jest.mocked(InCallManager.getIsWiredHeadsetPluggedIn).mockReturnValueOnce(new Promise(() => {}));
  createSession().session.close();
  await jest.advanceTimersByTimeAsync(0);
  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

test.each([
  ['phone', 31, 1],
  ['phone', 30, 0],
  ['tablet', 31, 0],
] as const)(
  'an Android %s at API level %i asks for Bluetooth %i times',
  async (side, apiLevel, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    await createSession(side).session.openCapture();
    expect(request).toHaveBeenCalledTimes(expectedCount);
  },
);

test.each([
  ['ios', 1],
  ['android', 0],
] as const)("%s reports a video's size %i times", (operatingSystem, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  const onVideoSizeChange = jest.fn();
  const props = { streamId: 'remote', isSelfView: false, isMirrored: false, onVideoSizeChange };
  render(
    createElement(createNativeCallServices().videoCall.VideoView, { ...props, fit: 'contain' }),
  );
  const [{ onDimensionsChange }] = (RTCView as unknown as jest.Mock).mock.lastCall;
  onDimensionsChange({ nativeEvent: { width: 1280, height: 720 } });
  expect(onVideoSizeChange).toHaveBeenCalledTimes(expectedCount);
});
