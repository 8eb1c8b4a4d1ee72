import { useStore } from 'jotai';
import { useState } from 'react';
import type Svg from 'react-native-svg';

import { SECOND_MS } from '@/domain/time';
import { activeScreenAtom } from '@/stores/activeScreen';
import { isOfflineAtom } from '@/stores/connection';
import { speakReplyAtom, updateConversationAtom } from '@/stores/conversation';
import { EMPTY_PAINTING, openPaintingTitleAtom, paintingsAtom } from '@/stores/painting';

import { useSendPictureToFamily } from '../messages/useSendPictureToFamily';
import { useServices } from '../useServices';

const EXPORT_TIMEOUT_MS = 5 * SECOND_MS;

interface PaintingSender {
  status: 'idle' | 'sending' | 'failed';
  sendPainting(picture: Svg): Promise<void>;
}

/** react-native-svg reports a failed export by never calling back. */
function exportPicture(picture: Svg): Promise<string> {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  return new Promise<string>((resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new Error(`toDataURL did not finish in ${EXPORT_TIMEOUT_MS} ms`)),
      EXPORT_TIMEOUT_MS,
    );
    picture.toDataURL((base64) => {
      resolve(`data:image/png;base64,${base64.replace(/\s/g, '')}`);
    });
  }).finally(() => clearTimeout(timeoutId));
}

/** Queues the painting of guide `title` for the family, and clears it only once it is on disk. */
export function useSendPainting(title: string): PaintingSender {
  const store = useStore();
  const { crashReporter } = useServices();
  const sendPicture = useSendPictureToFamily();
  const [status, setStatus] = useState<PaintingSender['status']>('idle');

  async function sendPainting(picture: Svg): Promise<void> {
    setStatus('sending');
    try {
      await sendPicture({ uri: await exportPicture(picture), caption: 'I painted this for you.' });
    } catch (error) {
      crashReporter.reportError(error);
      return setStatus('failed');
    }
    store.set(paintingsAtom, (paintings) => ({ ...paintings, [title]: EMPTY_PAINTING }));
    store.set(openPaintingTitleAtom, null);
    if (store.get(activeScreenAtom) !== 'companion') return;
    const text = store.get(isOfflineAtom)
      ? 'Your painting is saved. It will go to your family when the internet is back.'
      : 'Your painting is on its way to your family.';
    store.set(updateConversationAtom, { view: 'face' });
    await store.set(speakReplyAtom, { text });
  }

  return { status, sendPainting };
}
