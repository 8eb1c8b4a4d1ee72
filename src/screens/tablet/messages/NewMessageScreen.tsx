import { useAtomValue, useSetAtom } from 'jotai';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';

import type { MessageRead } from '@/apis/generated';
import { MINUTE_MS } from '@/domain/time';
import { useClockTimeout } from '@/hooks/useClockTimeout';
import { newMessageAtom, recordReceiptAtom } from '@/stores/tabletMessages';

import { MessagePage } from './MessagePage';
import { recordDismissalAtom } from '@/stores/activity';

/** Long enough for the longest text to be read aloud and the longest video to play. */
const UNATTENDED_TIMEOUT_MS = 3 * MINUTE_MS;

function NewMessage({ message }: { message: MessageRead }): ReactElement {
  const recordReceipt = useSetAtom(recordReceiptAtom);
  const recordDismissal = useSetAtom(recordDismissalAtom);
  const [hasMediaFailed, setHasMediaFailed] = useState(false);
  const closeMessage = (): void => {
    recordDismissal();
    void recordReceipt(message.id, hasMediaFailed ? 'presented' : 'seen');
  };
  useClockTimeout(() => void recordReceipt(message.id, 'presented'), UNATTENDED_TIMEOUT_MS);

  return (
    <MessagePage
      message={message}
      hasChime
      action={{ label: 'Close', icon: X, onPress: closeMessage }}
      onReplied={closeMessage}
      onMediaError={() => setHasMediaFailed(true)}
    />
  );
}

export function NewMessageScreen(): ReactElement | null {
  const message = useAtomValue(newMessageAtom);
  return message && <NewMessage key={message.id} message={message} />;
}
