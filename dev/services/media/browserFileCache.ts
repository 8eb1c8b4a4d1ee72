import type { FileCache } from '@/services/media/types';

import type { BlobStore } from './blobStore';
import { fetchBlob } from './remoteSource';

export function createBrowserFileCache(store: BlobStore): FileCache {
  return {
    async listFiles() {
      const keys = await store.listKeys();
      const entries = keys.map(async (key) => [key, await store.getUrl(key)] as const);
      return Object.fromEntries(await Promise.all(entries));
    },

    async downloadFile(key, source) {
      await store.putBlob(key, await fetchBlob(source));
      return store.getUrl(key);
    },

    deleteFile: (key) => store.deleteBlob(key),
  };
}
