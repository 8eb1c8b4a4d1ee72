import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createSoundPlayer } from '@/services/core/sounds';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function mockNextPlayer() {
  const player = {
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    reportFinish: () => player.addListener.mock.lastCall[1]({ didJustFinish: true }),
  };
  (createAudioPlayer as jest.Mock).mockReturnValueOnce(player);
  return player;
}

test('sounds play in silent mode and take no audio focus', () => {
  createSoundPlayer();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('a finished sound releases its player', async () => {
  const player = mockNextPlayer();
  const playback = createSoundPlayer().playSound('chime');
  player.reportFinish();
  await playback;
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('a looping sound continues after its first pass', () => {
  const player = mockNextPlayer();
  void createSoundPlayer().playSound('ringtone', { isLooping: true });
  player.reportFinish();
  expect(player.pause).not.toHaveBeenCalled();
});

test('playing a sound again stops its earlier player', async () => {
  const sounds = createSoundPlayer();
  const [firstPlayer] = [mockNextPlayer(), mockNextPlayer()];
  const firstPlayback = sounds.playSound('chime');
  void sounds.playSound('chime');
  await firstPlayback;
  expect(firstPlayer.release).toHaveBeenCalledTimes(1);
});

test('a sound that fails to load releases its player', async () => {
  const player = mockNextPlayer();
  const playback = createSoundPlayer().playSound('chime');
  player.addListener.mock.lastCall[1]({ error: 'Source error' });
  await playback;
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('a sound that cannot start rejects and releases its player', async () => {
  const player = mockNextPlayer();
  player.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });
  await expect(createSoundPlayer().playSound('chime')).rejects.toThrow('Session activation failed');
  expect(player.release).toHaveBeenCalledTimes(1);
});
