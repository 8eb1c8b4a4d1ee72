const CACHED_PHOTO_COUNT = 200;

export interface CachePlan {
  keysToDelete: string[];
  keysToDownload: string[];
}

/** Lists the changes that leave exactly the first CACHED_PHOTO_COUNT of `newestKeys` on disk. */
export function planPhotoCache(
  newestKeys: readonly string[],
  cachedKeys: readonly string[],
): CachePlan {
  const expectedKeys = new Set(newestKeys.slice(0, CACHED_PHOTO_COUNT));
  const existingKeys = new Set(cachedKeys);
  return {
    keysToDelete: cachedKeys.filter((key) => !expectedKeys.has(key)),
    keysToDownload: [...expectedKeys].filter((key) => !existingKeys.has(key)),
  };
}
