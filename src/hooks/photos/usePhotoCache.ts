import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { planPhotoCache } from '@/domain/photos/cachePlan';
import { MINUTE_MS } from '@/domain/time';
import { isOfflineAtom } from '@/stores/connection';
import { buildMediaSourceAtom } from '@/stores/media';
import { cachedPhotoUrisAtom, evictPhotoAtom, recentPhotosAtom } from '@/stores/photos';
import { servicesAtom } from '@/stores/services';

const SYNC_INTERVAL_MS = 10 * MINUTE_MS;

const lastSyncAtom = atom<Promise<void>>(Promise.resolve());

/** Deletes before it downloads, so that the cache never exceeds its limit. */
const syncCacheAtom = atom(null, async (get, set, signal: AbortSignal) => {
  const { photoCache } = get(servicesAtom);
  const cachedUris = await photoCache.listFiles();
  set(cachedPhotoUrisAtom, cachedUris);
  const recentKeys = get(recentPhotosAtom)?.items.map((photo) => photo.media_key);
  if (!recentKeys) return;

  const plan = planPhotoCache(recentKeys, Object.keys(cachedUris));
  for (const key of plan.keysToDelete) await set(evictPhotoAtom, key);
  for (const key of plan.keysToDownload) {
    if (signal.aborted || get(isOfflineAtom)) return;
    // After a failure the photo is shown from the server, and the next sync tries again.
    const uri = await photoCache
      .downloadFile(key, get(buildMediaSourceAtom)(key))
      .catch(() => null);
    if (uri) set(cachedPhotoUrisAtom, (uris) => ({ ...uris, [key]: uri }));
  }
});

/** Runs syncs one after another, so that two never write the same file. */
const enqueueSyncAtom = atom(null, (get, set, signal: AbortSignal) => {
  const sync = get(lastSyncAtom).then(() => set(syncCacheAtom, signal));
  set(lastSyncAtom, sync.catch(get(servicesAtom).crashReporter.reportError));
});

/** Keeps the files of `recentPhotosAtom`, and no others, on disk. */
export function usePhotoCache(): void {
  const enqueueSync = useSetAtom(enqueueSyncAtom);
  const recentPhotos = useAtomValue(recentPhotosAtom);
  const isOffline = useAtomValue(isOfflineAtom);

  useEffect(() => {
    const controller = new AbortController();
    enqueueSync(controller.signal);
    const intervalId = setInterval(() => enqueueSync(controller.signal), SYNC_INTERVAL_MS);
    return () => {
      controller.abort();
      clearInterval(intervalId);
    };
  }, [enqueueSync, isOffline, recentPhotos]);
}
