import { useAtomValue, useStore } from 'jotai';

import { createPhoto, createTrack } from '@/apis/generated';
import { getErrorCode, getErrorMessage, isPermanentRefusal } from '@/common/errors';
import { deriveTrackTitle } from '@/domain/music/tracks';
import {
  type QueuedUpload,
  removeUploadAtom,
  updateUploadAtom,
  uploadActivityAtom,
  uploadQueueAtom,
} from '@/stores/uploadQueue';

import { useInvalidateResources } from '../useInvalidateResources';
import { useRetriedTask } from '../useRetriedTask';
import { useMediaUploader } from './useMediaUploader';

const OFFLINE_REASON = "Saved on this phone. We'll keep trying until you're back online.";

async function attachMedia({ id, tabletId, media }: QueuedUpload, mediaKey: string): Promise<void> {
  const options = { path: { tablet_id: tabletId }, throwOnError: true } as const;
  const body = { id, media_key: mediaKey };
  if (media.kind === 'audio') {
    await createTrack({ ...options, body: { ...body, title: deriveTrackTitle(media.name) } });
  } else {
    await createPhoto({ ...options, body });
  }
}

/** Uploads queued photos and tracks one at a time, whichever screen is open. Mounted once. */
export function useUploadQueueRuntime(): void {
  const store = useStore();
  const { uploadMedia, deleteStagedMedia } = useMediaUploader();
  const invalidateResources = useInvalidateResources();
  const nextUpload = useAtomValue(uploadQueueAtom).find((upload) => !upload.errorMessage);

  async function processUpload(upload: QueuedUpload): Promise<void> {
    const { id, tabletId, media } = upload;
    const reportProgress = (fraction: number): void =>
      store.set(uploadActivityAtom, { state: 'uploading', id, fraction });
    try {
      const mediaKey =
        upload.mediaKey ?? (await uploadMedia(tabletId, media, reportProgress)).media_key;
      await store.set(updateUploadAtom, id, { mediaKey });
      await attachMedia(upload, mediaKey);
      await store.set(removeUploadAtom, id);
      await deleteStagedMedia(media);
      void invalidateResources(media.kind === 'audio' ? 'music' : 'photos', 'media');
    } catch (error) {
      const errorMessage = getErrorMessage(error);
      if (!isPermanentRefusal(error)) {
        const reason = getErrorCode(error) ? errorMessage : OFFLINE_REASON;
        store.set(uploadActivityAtom, { state: 'waiting', reason });
        throw error;
      }
      // The server deletes unattached files after a day, so a later retry uploads again.
      await store.set(updateUploadAtom, id, { errorMessage, mediaKey: undefined });
    }
    store.set(uploadActivityAtom, { state: 'idle' });
  }

  useRetriedTask(nextUpload !== undefined, async () => nextUpload && processUpload(nextUpload));
}
