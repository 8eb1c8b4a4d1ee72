import { atom, useAtomValue, useSetAtom } from 'jotai';

import { markMessageSeen, type MessageRead } from '@/apis/generated';
import { listInboxMessagesOptions } from '@/apis/generated/@tanstack/react-query.gen';
import { isPermanentRefusal } from '@/common/errors';
import { pruneReceipts, selectUnreportedIds } from '@/domain/messages/inbox';
import { pairedTabletIdAtom } from '@/stores/session';
import { inboxAtom, receiptsAtom, recordReceiptAtom } from '@/stores/tabletMessages';

import { useRetriedTask } from '../useRetriedTask';
import { useSyncedQuery } from '../useSyncedQuery';
import { useOutboxDelivery } from './useOutboxDelivery';

const storeInboxAtom = atom(null, async (get, set, inbox: MessageRead[]) => {
  await set(inboxAtom, inbox);
  await set(receiptsAtom, (receipts) => pruneReceipts(get(inboxAtom), receipts));
});

/** Syncs the tablet's inbox, reports what was seen and sends the recipient's replies. */
export function useMessageRuntime(): void {
  const tabletId = useAtomValue(pairedTabletIdAtom);
  const unreportedIds = selectUnreportedIds(useAtomValue(receiptsAtom));
  const recordReceipt = useSetAtom(recordReceiptAtom);

  useSyncedQuery(listInboxMessagesOptions({ path: { tablet_id: tabletId } }), storeInboxAtom);
  useOutboxDelivery();
  useRetriedTask(unreportedIds.length > 0, async () => {
    for (const messageId of unreportedIds) {
      const path = { tablet_id: tabletId, message_id: messageId };
      await markMessageSeen({ path, throwOnError: true }).catch((error: unknown) => {
        if (!isPermanentRefusal(error)) throw error;
      });
      await recordReceipt(messageId, 'reported');
    }
  });
}
