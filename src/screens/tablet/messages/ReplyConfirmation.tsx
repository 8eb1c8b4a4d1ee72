import { useAtomValue } from 'jotai';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';

import { SECOND_MS } from '@/domain/time';
import { useAnnouncement } from '@/hooks/useAnnouncer';
import { useClockTimeout } from '@/hooks/useClockTimeout';
import { isOfflineAtom } from '@/stores/connection';

import { NoticePage } from '../NoticePage';

const CONFIRMATION_DURATION_MS = 5 * SECOND_MS;

interface ReplyConfirmationProps {
  senderName: string;
  onClose: () => void;
}

export function ReplyConfirmation({ senderName, onClose }: ReplyConfirmationProps): ReactElement {
  const text = useAtomValue(isOfflineAtom)
    ? `I'll tell ${senderName} when the internet is back`
    : `Your reply is on its way to ${senderName}`;
  useAnnouncement({ text });
  useClockTimeout(onClose, CONFIRMATION_DURATION_MS);

  return <NoticePage color="greenTint" icon={Send} iconColor="green" title={text} />;
}
