import type { MediaServices } from '@/services/media/types';

import { exposeControls } from '../controls';
import { BlobStore } from './media/blobStore';
import { createBrowserFileCache } from './media/browserFileCache';
import { browserMediaPicker } from './media/browserMediaPicker';
import { createBrowserMediaStaging } from './media/browserMediaStaging';
import { BrowserVideoPlayer, createBrowserTrackPlayer } from './media/browserPlayers';

export function createDevMediaServices({ deviceName }: { deviceName: string }): MediaServices {
  const stagingStore = new BlobStore(`${deviceName}:uploads`);
  const cacheStore = new BlobStore(`${deviceName}:photos`);
  exposeControls('media', { countCachedPhotos: async () => (await cacheStore.listKeys()).length });
  return {
    mediaPicker: browserMediaPicker,
    mediaStaging: createBrowserMediaStaging(stagingStore),
    photoCache: createBrowserFileCache(cacheStore),
    createTrackPlayer: createBrowserTrackPlayer,
    VideoPlayer: BrowserVideoPlayer,
    async deleteAllMedia() {
      await Promise.all([stagingStore.deleteAllBlobs(), cacheStore.deleteAllBlobs()]);
    },
  };
}
