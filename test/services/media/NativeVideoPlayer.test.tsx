import { render } from '@testing-library/react-native';
import { useVideoPlayer, VideoView } from 'expo-video';
import { EventEmitter } from 'node:events';
import { useState } from 'react';
import { AppState } from 'react-native';

import { NativeVideoPlayer } from '@/services/media/NativeVideoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: jest.fn(() => null) }));

const SOURCE = { uri: 'https://api.example/media/key', headers: { Authorization: 'Bearer a' } };

function renderPlayer(hasControls = false) {
  const events = new EventEmitter();
  const player = {
    play: jest.fn(),
    addListener(name: string, listener: (event: unknown) => void) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
  (useVideoPlayer as jest.Mock).mockImplementation(function usePlayer(_source, setUpPlayer) {
    useState(() => setUpPlayer(player));
    return player;
  });
  const callbacks = { onEnd: jest.fn(), onError: jest.fn() };
  render(<NativeVideoPlayer source={SOURCE} hasControls={hasControls} {...callbacks} />);
  return { player, events, ...callbacks };
}

afterEach(() => jest.clearAllMocks());

test('the video plays on mount, from a source with its authorization', () => {
  const { player } = renderPlayer();

  expect(useVideoPlayer).toHaveBeenCalledWith(SOURCE, expect.any(Function));
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('the end of the video is reported', () => {
  const { events, onEnd } = renderPlayer();

  events.emit('playToEnd');

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test.each([
  ['loading', 0],
  ['idle', 0],
  ['error', 1],
])('the status %s reports %d errors', (status, expectedCount) => {
  const { events, onError } = renderPlayer();

  events.emit('statusChange', { status });

  expect(onError).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [false, 1],
  [true, 0],
])('with hasControls=%s, a return to the app resumes %d times', (hasControls, expectedCount) => {
  const { player } = renderPlayer(hasControls);
  player.play.mockClear();

  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));

  expect(player.play).toHaveBeenCalledTimes(expectedCount);
});

test('the controls offer no full screen, which would cover a call', () => {
  renderPlayer(true);

  const [viewProps] = (VideoView as unknown as jest.Mock).mock.lastCall;
  expect(viewProps.fullscreenOptions).toEqual({ enable: false });
});
