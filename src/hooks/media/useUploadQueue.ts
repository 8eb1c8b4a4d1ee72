import { useAtomValue, useStore } from 'jotai';

import { getErrorMessage } from '@/common/errors';
import type { MediaKind, PickedMedia } from '@/domain/media/types';
import { useShowToast } from '@/stores/toasts';
import {
  preparingCountAtom,
  type QueuedUpload,
  removeUploadAtom,
  updateUploadAtom,
  uploadQueueAtom,
} from '@/stores/uploadQueue';

import { useServices } from '../useServices';
import { useMediaUploader } from './useMediaUploader';

export interface UploadQueue {
  uploads: QueuedUpload[];
  /** The number of picked files that are still being compressed. */
  preparingCount: number;
  isEmpty: boolean;
  enqueueUploads(files: PickedMedia[]): Promise<void>;
  retryUpload(upload: QueuedUpload): void;
  discardUpload(upload: QueuedUpload): Promise<void>;
}

/** The queued uploads of one kind for one tablet. */
export function useUploadQueue(tabletId: string, kind: MediaKind): UploadQueue {
  const store = useStore();
  const { createId } = useServices();
  const { stageMedia, deleteStagedMedia } = useMediaUploader();
  const showToast = useShowToast();
  const countKey = `${tabletId}:${kind}`;
  const preparingCount = useAtomValue(preparingCountAtom)[countKey] ?? 0;
  const uploads = useAtomValue(uploadQueueAtom).filter(
    (upload) => upload.tabletId === tabletId && upload.media.kind === kind,
  );

  function changePreparingCount(change: number): void {
    store.set(preparingCountAtom, (counts) => ({
      ...counts,
      [countKey]: (counts[countKey] ?? 0) + change,
    }));
  }

  async function enqueueUpload(file: PickedMedia): Promise<void> {
    try {
      const upload = { id: createId(), tabletId, media: await stageMedia(file) };
      await store.set(uploadQueueAtom, (queue) => [...queue, upload]);
    } catch (error) {
      const prefix = file.name ? `${file.name}: ` : '';
      showToast({ tone: 'error', message: `${prefix}${getErrorMessage(error)}` });
    } finally {
      changePreparingCount(-1);
    }
  }

  return {
    uploads,
    preparingCount,
    isEmpty: uploads.length + preparingCount === 0,
    async enqueueUploads(files) {
      changePreparingCount(files.length);
      // One at a time: a decoded camera photo takes up to 200 MB of memory.
      for (const file of files) await enqueueUpload(file);
    },
    retryUpload: ({ id }) => void store.set(updateUploadAtom, id, { errorMessage: undefined }),
    async discardUpload({ id, media }) {
      await store.set(removeUploadAtom, id);
      await deleteStagedMedia(media);
    },
  };
}
