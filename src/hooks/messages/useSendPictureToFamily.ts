import { useAtomValue, useSetAtom } from 'jotai';

import { enqueueMessageAtom } from '@/stores/outbox';
import { pairedTabletIdAtom } from '@/stores/session';

import { useMediaUploader } from '../media/useMediaUploader';

interface Picture {
  uri: string;
  caption?: string;
}

/** Returns a function that queues a picture from the tablet and resolves once it is on disk. */
export function useSendPictureToFamily(): (picture: Picture) => Promise<void> {
  const tabletId = useAtomValue(pairedTabletIdAtom);
  const enqueueMessage = useSetAtom(enqueueMessageAtom);
  const { stageMedia } = useMediaUploader();

  return async ({ uri, caption }) => {
    const media = await stageMedia({ uri, kind: 'image', name: 'picture' });
    await enqueueMessage({ tabletId, media, body: caption });
  };
}
