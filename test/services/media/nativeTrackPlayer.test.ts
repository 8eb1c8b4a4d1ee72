import { createAudioPlayer } from 'expo-audio';

import { createNativeTrackPlayer } from '@/services/media/nativeTrackPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));

test.each([
  [{ currentTime: 3 }, 'onProgress'],
  [{ didJustFinish: true }, 'onEnd'],
  [{ error: 'Source error' }, 'onError'],
])('the status %j calls only %s', (status, expectedCallback) => {
  const addListener = jest.fn();
  (createAudioPlayer as jest.Mock).mockReturnValue({ addListener });
  const listener = { onProgress: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };
  createNativeTrackPlayer({ uri: 'https://api.example/media/key', headers: {} }, listener);

  addListener.mock.lastCall[1](status);

  const calledEntries = Object.entries(listener).filter(([, { mock }]) => mock.calls.length > 0);
  expect(calledEntries.map(([name]) => name)).toEqual([expectedCallback]);
});

test('an audio session that cannot be activated is an error, not an exception', () => {
  const play = jest.fn(() => {
    throw new Error('Session activation failed');
  });
  (createAudioPlayer as jest.Mock).mockReturnValue({ addListener: jest.fn(), play });
  const listener = { onProgress: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };

  createNativeTrackPlayer({ uri: 'https://api.example/media/key', headers: {} }, listener).play();

  expect(listener.onError).toHaveBeenCalledTimes(1);
});
