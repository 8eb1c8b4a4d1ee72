import { atom } from 'jotai';
import { z } from 'zod';

import { stagedMediaSchema } from '@/domain/media/types';

import { createPersistedAtom } from './persistence';

const queuedUploadSchema = z.object({
  /** Becomes the ID of the photo or track, so that a retry never duplicates it. */
  id: z.string(),
  tabletId: z.string(),
  /** An image becomes a slideshow photo, and audio becomes a track. */
  media: stagedMediaSchema,
  /** Set once the file is on the server. */
  mediaKey: z.string().optional(),
  /** Set after a refusal. The entry is then skipped until the user retries or removes it. */
  errorMessage: z.string().optional(),
});

export type QueuedUpload = z.infer<typeof queuedUploadSchema>;

export const uploadQueueAtom = createPersistedAtom('uploadQueue', z.array(queuedUploadSchema), []);

/** The number of picked files not yet in the queue, by `tabletId:kind`. */
export const preparingCountAtom = atom<Record<string, number>>({});

type UploadActivity =
  | { state: 'idle' }
  | { state: 'uploading'; id: string; fraction: number }
  | { state: 'waiting'; reason: string };

export const uploadActivityAtom = atom<UploadActivity>({ state: 'idle' });

export const updateUploadAtom = atom(null, (_get, set, id: string, change: Partial<QueuedUpload>) =>
  set(uploadQueueAtom, (queue) =>
    queue.map((upload) => (upload.id === id ? { ...upload, ...change } : upload)),
  ),
);

export const removeUploadAtom = atom(null, (_get, set, id: string) =>
  set(uploadQueueAtom, (queue) => queue.filter((upload) => upload.id !== id)),
);
