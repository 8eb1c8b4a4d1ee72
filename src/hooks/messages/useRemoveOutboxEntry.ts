import { useSetAtom } from 'jotai';

import { removeEntry, type OutboxEntry } from '@/domain/messages/outbox';
import { outboxAtom } from '@/stores/outbox';

import { useMediaUploader } from '../media/useMediaUploader';

/** Returns a function that removes an entry from the outbox and deletes its staged file. */
export function useRemoveOutboxEntry(): (entry: OutboxEntry) => Promise<void> {
  const setOutbox = useSetAtom(outboxAtom);
  const { deleteStagedMedia } = useMediaUploader();

  return async (entry) => {
    await setOutbox((outbox) => removeEntry(outbox, entry.id));
    if (entry.media) await deleteStagedMedia(entry.media);
  };
}
