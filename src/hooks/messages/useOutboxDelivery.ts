import { useAtomValue, useStore } from 'jotai';

import { createMessage } from '@/apis/generated';
import { getErrorMessage, isPermanentRefusal } from '@/common/errors';
import {
  buildMessageCreate,
  markTabletWaiting,
  selectNextEntry,
  updateEntry,
  type OutboxEntry,
} from '@/domain/messages/outbox';
import { hasEntriesToSendAtom, outboxAtom, uploadProgressAtom } from '@/stores/outbox';
import { sessionAtom } from '@/stores/session';

import { useMediaUploader } from '../media/useMediaUploader';
import { useRetriedTask } from '../useRetriedTask';
import { useCacheSentMessage } from './useMessageThread';
import { useRemoveOutboxEntry } from './useRemoveOutboxEntry';

/** Returns a function that uploads or sends one entry, and rejects when it must be retried. */
function useDeliverEntry(): (entry: OutboxEntry) => Promise<void> {
  const store = useStore();
  const { uploadMedia } = useMediaUploader();
  const cacheSentMessage = useCacheSentMessage();
  const removeOutboxEntry = useRemoveOutboxEntry();

  function saveChanges({ id }: OutboxEntry, changes: Partial<OutboxEntry>): Promise<void> {
    return store.set(outboxAtom, (outbox) => updateEntry(outbox, id, changes));
  }

  async function runNextStep(entry: OutboxEntry): Promise<void> {
    if (entry.media && !entry.mediaKey) {
      const { media_key } = await uploadMedia(entry.tabletId, entry.media, (fraction) =>
        store.set(uploadProgressAtom, { entryId: entry.id, fraction }),
      ).finally(() => store.set(uploadProgressAtom, null));
      return saveChanges(entry, { mediaKey: media_key });
    }
    const { data: message } = await createMessage({
      path: { tablet_id: entry.tabletId },
      body: buildMessageCreate(entry),
      throwOnError: true,
    });
    cacheSentMessage(entry.tabletId, message);
    await removeOutboxEntry(entry);
  }

  return (entry) =>
    runNextStep(entry).catch((error: unknown) => {
      if (!isPermanentRefusal(error)) throw error;
      // The tablet has no screen on which a refused message could be retried.
      if (store.get(sessionAtom)?.kind === 'device') return removeOutboxEntry(entry);
      const refusalReason = getErrorMessage(error);
      // The server deletes an upload that no message uses, so a later retry uploads again.
      return saveChanges(entry, { status: 'refused', refusalReason, mediaKey: undefined });
    });
}

/** Sends the outbox in order, and retries until the server has accepted or refused each entry. */
export function useOutboxDelivery(): void {
  const store = useStore();
  const deliverEntry = useDeliverEntry();

  useRetriedTask(useAtomValue(hasEntriesToSendAtom), async () => {
    const blockedTabletIds = new Set<string>();
    for (;;) {
      const entry = selectNextEntry(store.get(outboxAtom), blockedTabletIds);
      if (!entry) break;
      await deliverEntry(entry).catch(() => {
        blockedTabletIds.add(entry.tabletId);
        return store.set(outboxAtom, (outbox) => markTabletWaiting(outbox, entry.tabletId));
      });
    }
    if (blockedTabletIds.size > 0) {
      throw new Error(`Message delivery failed for ${blockedTabletIds.size} tablet(s)`);
    }
  });
}
