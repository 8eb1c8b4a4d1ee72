import { act, fireEvent, screen } from '@testing-library/react-native';

import { useMusicPlayback } from '@/hooks/music/useMusicPlayback';
import { MusicPlayerScreen } from '@/screens/tablet/music/MusicPlayerScreen';
import { activeScreenAtom } from '@/stores/activeScreen';
import { chooseScreenAtom, claimAudioAtom } from '@/stores/activity';
import { hasNetworkAtom } from '@/stores/connection';
import { hasTracksAtom, tracksAtom } from '@/stores/music';

import { buildTracks } from '../../api/media';
import { createTestTablet, FREE_FEATURES } from '../../support/createTestTablet';

function MusicPlayer() {
  useMusicPlayback();
  return <MusicPlayerScreen />;
}

async function openMusic() {
  const app = await createTestTablet();
  await app.store.set(tracksAtom, buildTracks('first', 'second'));
  app.store.set(chooseScreenAtom, 'music');
  app.render(<MusicPlayer />);
  const players = app.services.trackPlayers;
  return {
    ...app,
    /** Each player created so far, as "title state". */
    listPlayers: () =>
      players.map(({ source, state }) => `${source.uri.split('/').pop()} ${state}`),
    emitEvent: (name: 'onEnd' | 'onError') => act(() => players.at(-1)?.listener[name]()),
  };
}

afterEach(() => void jest.useRealTimers());

test('opening Music plays the first track', async () => {
  const { listPlayers } = await openMusic();

  expect(listPlayers()).toEqual(['first playing']);
});

test('Pause keeps the track loaded', async () => {
  const { listPlayers } = await openMusic();

  fireEvent.press(screen.getByRole('button', { name: 'Pause' }));

  expect(listPlayers()).toEqual(['first paused']);
});

test('Back on the first track plays the last one', async () => {
  const { listPlayers } = await openMusic();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(listPlayers()).toEqual(['first released', 'second playing']);
});

test.each(['onEnd', 'onError'] as const)('the next track plays after %s', async (eventName) => {
  const { listPlayers, emitEvent } = await openMusic();

  emitEvent(eventName);

  expect(listPlayers()).toEqual(['first released', 'second playing']);
});

test('a track that makes no progress for 30 seconds is skipped', async () => {
  jest.useFakeTimers();
  const { listPlayers } = await openMusic();

  act(() => jest.advanceTimersByTime(30_000));

  expect(listPlayers()).toEqual(['first released', 'second playing']);
});

test('playback stops after the last track', async () => {
  const { listPlayers, emitEvent } = await openMusic();

  emitEvent('onEnd');
  emitEvent('onEnd');

  expect(listPlayers()).toEqual(['first released', 'second released']);
  expect(screen.getByText('That was the last song')).toBeOnTheScreen();
});

test('an offline tablet says why nothing plays', async () => {
  const { store, emitEvent } = await openMusic();
  act(() => store.set(hasNetworkAtom, false));

  emitEvent('onError');
  emitEvent('onError');

  expect(screen.getByText('Music needs the internet')).toBeOnTheScreen();
});

test('music pauses for an announcement and then resumes', async () => {
  const { store, listPlayers } = await openMusic();
  let releaseAudio = () => {};

  act(() => void (releaseAudio = store.set(claimAudioAtom, 'announcement')));
  expect(listPlayers()).toEqual(['first paused']);

  act(releaseAudio);
  expect(listPlayers()).toEqual(['first playing']);
});

test('the screen stays open while music plays', async () => {
  const { store, setTime } = await openMusic();

  await setTime('2027-01-11T12:00:00-05:00');

  expect(store.get(activeScreenAtom)).toBe('music');
});

test('Home stops the music', async () => {
  const { listPlayers } = await openMusic();

  fireEvent.press(screen.getByRole('button', { name: 'Home' }));

  expect(listPlayers()).toEqual(['first released']);
});

test('night stops the music', async () => {
  const { listPlayers, setTime } = await openMusic();

  await setTime('2027-01-11T21:00:00-05:00');

  expect(listPlayers()).toEqual(['first released']);
});

test('a free tablet offers no music', async () => {
  const { store } = await createTestTablet({ device: { tier: 'free', features: FREE_FEATURES } });

  await store.set(tracksAtom, buildTracks('first'));

  expect(store.get(hasTracksAtom)).toBe(false);
});
