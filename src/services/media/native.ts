import { Image } from 'expo-image';

import { nativeFileCache, openCacheDirectory } from './nativeFileCache';
import { nativeMediaPicker } from './nativeMediaPicker';
import { nativeMediaStaging, openStagingDirectory } from './nativeMediaStaging';
import { createNativeTrackPlayer } from './nativeTrackPlayer';
import { NativeVideoPlayer } from './NativeVideoPlayer';
import type { MediaServices } from './types';

async function deleteAllMedia(): Promise<void> {
  openCacheDirectory().delete();
  openStagingDirectory().delete();
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}

export function createNativeMediaServices(): MediaServices {
  return {
    mediaPicker: nativeMediaPicker,
    mediaStaging: nativeMediaStaging,
    photoCache: nativeFileCache,
    createTrackPlayer: createNativeTrackPlayer,
    VideoPlayer: NativeVideoPlayer,
    deleteAllMedia,
  };
}
