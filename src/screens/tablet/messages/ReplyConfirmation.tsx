import { useAtomValue } from 'jotai';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconBox } from '@/components/IconBox';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletPage } from '@/components/tablet/TabletPage';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { SECOND_MS } from '@/domain/time';
import { useAnnouncement } from '@/hooks/useAnnouncer';
import { useClockTimeout } from '@/hooks/useClockTimeout';
import { isOfflineAtom } from '@/stores/connection';

import { HelpButton } from '../help/HelpButton';

const CONFIRMATION_DURATION_MS = 5 * SECOND_MS;

interface ReplyConfirmationProps {
  senderName: string;
  onClose: () => void;
}

export function ReplyConfirmation({ senderName, onClose }: ReplyConfirmationProps): ReactElement {
  const { scale } = useTabletScale();
  const text = useAtomValue(isOfflineAtom)
    ? `I'll tell ${senderName} when the internet is back`
    : `Your reply is on its way to ${senderName}`;
  useAnnouncement({ text });
  useClockTimeout(onClose, CONFIRMATION_DURATION_MS);

  return (
    <TabletPage color="greenTint" headerEnd={<HelpButton />}>
      <View className="flex-1 items-center justify-center pb-24" style={{ gap: scale(32) }}>
        <IconBox icon={Send} color="green" size={scale(180)} />
        <FittedText variant="headline" maxLines={2} isCentered>
          {text}
        </FittedText>
      </View>
    </TabletPage>
  );
}
