import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncer';
import { recipientNameAtom } from '@/stores/tablet';

import { NoticePage } from '../NoticePage';

export function CheckInThanks(): ReactElement {
  const text = `Thank you, ${useAtomValue(recipientNameAtom)}`;
  useAnnouncement({ text });

  return (
    <NoticePage
      color="greenTint"
      icon={Check}
      iconColor="green"
      title={text}
      message="That was the last question."
    />
  );
}
