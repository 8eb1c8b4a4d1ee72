import { atom } from 'jotai';
import { atomWithReset } from 'jotai/utils';
import { z } from 'zod';

import { zTrackRead } from '@/apis/generated/zod.gen';
import { selectOpenScreen } from '@/domain/tablet/selectActiveScreen';

import { idleStateAtom } from './activity';
import { createPersistedAtom } from './persistence';
import { enabledFeaturesAtom } from './tablet';

interface Playback {
  /** Null selects the first track. */
  trackId: string | null;
  /** `finished` follows the last track, and `failed` a list in which the last track did not load. */
  status: 'playing' | 'paused' | 'finished' | 'failed';
}

export const tracksAtom = createPersistedAtom('tracks', z.array(zTrackRead), []);
export const hasTracksAtom = atom(
  (get) => get(tracksAtom).length > 0 && get(enabledFeaturesAtom).includes('music'),
);

/** Reset when the Music screen closes, so that opening it starts the first track with one tap. */
export const playbackAtom = atomWithReset<Playback>({ trackId: null, status: 'playing' });
export const trackPositionAtom = atom(0);

export const trackIndexAtom = atom((get) => {
  const index = get(tracksAtom).findIndex(({ id }) => id === get(playbackAtom).trackId);
  return Math.max(index, 0);
});
export const currentTrackAtom = atom((get) =>
  get(hasTracksAtom) ? get(tracksAtom).at(get(trackIndexAtom)) : undefined,
);

/** Stays true while a reminder or call covers the Music screen. */
export const isMusicOpenAtom = atom((get) => selectOpenScreen(get(idleStateAtom)) === 'music');

export const isMusicPlayingAtom = atom(
  (get) => get(isMusicOpenAtom) && get(hasTracksAtom) && get(playbackAtom).status === 'playing',
);

/** Plays the track `offset` positions away, wrapping at both ends. */
export const skipTrackAtom = atom(null, (get, set, offset: number) => {
  const tracks = get(tracksAtom);
  const track = tracks.at((get(trackIndexAtom) + offset) % tracks.length);
  set(playbackAtom, { trackId: track?.id ?? null, status: 'playing' });
});

/** Plays the next track. After the last one, playback stops with `endStatus`. */
export const endTrackAtom = atom(null, (get, set, endStatus: 'finished' | 'failed') => {
  const isLastTrack = get(trackIndexAtom) === get(tracksAtom).length - 1;
  if (isLastTrack) set(playbackAtom, { trackId: null, status: endStatus });
  else set(skipTrackAtom, 1);
});

export const togglePlaybackAtom = atom(null, (get, set) => {
  const { trackId, status } = get(playbackAtom);
  set(playbackAtom, { trackId, status: status === 'playing' ? 'paused' : 'playing' });
});
