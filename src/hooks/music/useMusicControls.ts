import { useAtomValue, useStore } from 'jotai';
import { useMemo } from 'react';

import { findTrack } from '@/domain/music/tracks';
import { chooseScreenAtom } from '@/stores/activity';
import { hasTracksAtom, isMusicOpenAtom, playbackAtom, tracksAtom } from '@/stores/music';

interface MusicControls {
  hasTracks: boolean;
  /**
   * Opens the Music screen at the track that `query` names, or else at the first track. Returns
   * false when there are no tracks.
   */
  playMusic(query?: string): boolean;
  stopMusic(): void;
}

export function useMusicControls(): MusicControls {
  const store = useStore();
  const hasTracks = useAtomValue(hasTracksAtom);

  return useMemo(
    () => ({
      hasTracks,
      playMusic(query = '') {
        if (!hasTracks) return false;
        const trackId = findTrack(store.get(tracksAtom), query)?.id ?? null;
        store.set(playbackAtom, { trackId, status: 'playing' });
        store.set(chooseScreenAtom, 'music');
        return true;
      },
      stopMusic() {
        if (store.get(isMusicOpenAtom)) store.set(chooseScreenAtom, null);
      },
    }),
    [hasTracks, store],
  );
}
