import { DAY_MS } from '../time';

const NEW_PHOTO_AGE_MS = DAY_MS;

interface SlideshowPhoto {
  id: string;
  created_at: string;
}

/** The IDs of the photos tried in the current pass, oldest first. */
export type SlideshowPass = readonly string[];

interface SlideOptions {
  shuffle: boolean;
  nowMs: number;
  /** In the range [0, 1). */
  randomValue: number;
}

interface NextSlide<Photo> {
  photo: Photo;
  pass: SlideshowPass;
}

/** Photos added in the last day are shuffled ahead of the rest, so that they are seen soon. */
function pickShuffledPhoto<Photo extends SlideshowPhoto>(
  candidates: readonly Photo[],
  { nowMs, randomValue }: SlideOptions,
): Photo | undefined {
  const newPhotos = candidates.filter(
    (photo) => nowMs - Date.parse(photo.created_at) < NEW_PHOTO_AGE_MS,
  );
  const pool = newPhotos.length > 0 ? newPhotos : candidates;
  return pool[Math.floor(randomValue * pool.length)];
}

/**
 * Picks the next photo, or null when `photos` is empty. Each photo appears once per pass, and a
 * pass never starts with the photo that ended the previous one. The pass holds IDs rather than an
 * index, so `photos` may change between calls without restarting it.
 */
export function selectNextSlide<Photo extends SlideshowPhoto>(
  photos: readonly Photo[],
  pass: SlideshowPass,
  options: SlideOptions,
): NextSlide<Photo> | null {
  const triedIds = new Set(pass);
  const remainingPhotos = photos.filter((photo) => !triedIds.has(photo.id));
  const startsNewPass = remainingPhotos.length === 0;
  const candidates = startsNewPass
    ? photos.filter((photo) => photos.length === 1 || photo.id !== pass.at(-1))
    : remainingPhotos;
  const photo = options.shuffle ? pickShuffledPhoto(candidates, options) : candidates[0];
  if (!photo) return null;
  return { photo, pass: startsNewPass ? [photo.id] : [...pass, photo.id] };
}
