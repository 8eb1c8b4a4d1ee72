import type { ImageSource } from 'expo-image';
import { useStore } from 'jotai';
import { useState } from 'react';

import { isOfflineAtom } from '@/stores/connection';
import { cachedPhotoUrisAtom, evictPhotoAtom } from '@/stores/photos';

import { useMediaSource } from '../media/useMediaSource';

interface PhotoSources {
  source: ImageSource;
  backdropSource: ImageSource;
  /** Deletes a cached file that did not decode, so that the next sync downloads it again. */
  evictCachedFile(): void;
}

/** Prefers the file on disk. The choice is made once, so a sync never reloads a visible photo. */
export function usePhotoSources(mediaKey: string): PhotoSources {
  const store = useStore();
  const remoteSource = useMediaSource(mediaKey);
  const thumbnailSource = useMediaSource(mediaKey, 'thumbnail');
  const [cachedSource] = useState(() => {
    const uri = store.get(cachedPhotoUrisAtom)[mediaKey];
    return uri ? { uri } : undefined;
  });

  return {
    source: cachedSource ?? remoteSource,
    backdropSource: cachedSource ?? thumbnailSource,
    evictCachedFile() {
      if (cachedSource && !store.get(isOfflineAtom)) void store.set(evictPhotoAtom, mediaKey);
    },
  };
}
