import { atom } from 'jotai';

import type { PhotoRead } from '@/apis/generated';
import { zRecentPhotosRead } from '@/apis/generated/zod.gen';
import { selectNextSlide, type SlideshowPass } from '@/domain/photos/slideshow';

import { nowAtom } from './clock';
import { isOfflineAtom } from './connection';
import { createPersistedAtom } from './persistence';
import { servicesAtom } from './services';
import { tabletSettingsAtom } from './tablet';

/** The newest photos, which are the ones kept on disk. Null until the first sync. */
export const recentPhotosAtom = createPersistedAtom(
  'recentPhotos',
  zRecentPhotosRead.nullable(),
  null,
);

/** Every photo, in memory only. Null unless there are more than `recentPhotosAtom` holds. */
export const allPhotosAtom = atom<PhotoRead[] | null>(null);

/** The local URI of each photo on disk, by media key. */
export const cachedPhotoUrisAtom = atom<Record<string, string>>({});

/** The photos that can be shown now, in the family's order. */
export const availablePhotosAtom = atom((get): PhotoRead[] => {
  const recentPhotos = get(recentPhotosAtom)?.items ?? [];
  if (!get(isOfflineAtom)) return get(allPhotosAtom) ?? recentPhotos;
  const cachedUris = get(cachedPhotoUrisAtom);
  return recentPhotos.filter((photo) => photo.media_key in cachedUris);
});

export const hasPhotosAtom = atom((get) => get(availablePhotosAtom).length > 0);

/** Outlives the slideshow screen, so that the pass continues after an interruption. */
const slideshowPassAtom = atom<SlideshowPass>([]);

export const takeNextSlideAtom = atom(null, (get, set): PhotoRead | undefined => {
  const slide = selectNextSlide(get(availablePhotosAtom), get(slideshowPassAtom), {
    shuffle: get(tabletSettingsAtom).shuffle,
    nowMs: get(nowAtom),
    randomValue: Math.random(),
  });
  if (slide) set(slideshowPassAtom, slide.pass);
  return slide?.photo;
});

export const evictPhotoAtom = atom(null, async (get, set, mediaKey: string) => {
  const { photoCache, crashReporter } = get(servicesAtom);
  set(cachedPhotoUrisAtom, ({ [mediaKey]: _evictedUri, ...uris }) => uris);
  await photoCache.deleteFile(mediaKey).catch(crashReporter.reportError);
});
