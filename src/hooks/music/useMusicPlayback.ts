import { useAtomValue, useStore } from 'jotai';
import { RESET } from 'jotai/utils';
import { useEffect, useRef } from 'react';

import { SECOND_MS } from '@/domain/time';
import type { TrackPlayer } from '@/services/media/types';
import { activeScreenAtom } from '@/stores/activeScreen';
import { buildMediaSourceAtom } from '@/stores/media';
import {
  currentTrackAtom,
  endTrackAtom,
  isMusicOpenAtom,
  isMusicPlayingAtom,
  playbackAtom,
  trackPositionAtom,
} from '@/stores/music';

import { useAudioClaim } from '../useAudioClaim';
import { useServices } from '../useServices';

const STALL_TIMEOUT_MS = 30 * SECOND_MS;

/** A player can buffer forever without reporting an error, which would keep the screen open. */
function useStallTimeout(playingMediaKey: string | undefined): void {
  const store = useStore();

  useEffect(() => {
    if (!playingMediaKey) return;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    function restartTimeout(): void {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => store.set(endTrackAtom, 'failed'), STALL_TIMEOUT_MS);
    }
    restartTimeout();
    const unsubscribe = store.sub(trackPositionAtom, restartTimeout);
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [playingMediaKey, store]);
}

/**
 * Drives the track player from `playbackAtom`. It outlives the Music screen, so that a track
 * resumes where it was after a reminder, a message or a call.
 */
export function useMusicPlayback(): void {
  const store = useStore();
  const { createTrackPlayer } = useServices();
  const buildSource = useAtomValue(buildMediaSourceAtom);
  const isOpen = useAtomValue(isMusicOpenAtom);
  const isVisible = useAtomValue(activeScreenAtom) === 'music';
  const hasAudio = useAudioClaim('music', useAtomValue(isMusicPlayingAtom));
  const { status } = useAtomValue(playbackAtom);
  const track = useAtomValue(currentTrackAtom);
  const playerRef = useRef<TrackPlayer>(null);

  const hasLoadedTrack = isOpen && (status === 'playing' || status === 'paused');
  const mediaKey = hasLoadedTrack ? track?.media_key : undefined;
  const shouldPlay = hasAudio && isVisible;
  useStallTimeout(shouldPlay ? mediaKey : undefined);

  useEffect(() => {
    if (!mediaKey) return;
    const player = createTrackPlayer(buildSource(mediaKey), {
      onProgress: (positionS) => store.set(trackPositionAtom, Math.floor(positionS)),
      onEnd: () => store.set(endTrackAtom, 'finished'),
      onError: () => store.set(endTrackAtom, 'failed'),
    });
    playerRef.current = player;
    return () => {
      playerRef.current = null;
      player.release();
      store.set(trackPositionAtom, 0);
    };
  }, [buildSource, createTrackPlayer, mediaKey, store]);

  // Runs again for each new player, hence the dependencies of the effect above.
  useEffect(() => {
    if (shouldPlay) playerRef.current?.play();
    else playerRef.current?.pause();
  }, [buildSource, createTrackPlayer, mediaKey, shouldPlay]);

  useEffect(() => {
    if (!isOpen) store.set(playbackAtom, RESET);
  }, [isOpen, store]);
}
