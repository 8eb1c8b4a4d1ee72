import type { ReactElement } from 'react';

import { FittedText } from '@/components/tablet/FittedText';
import { TabletCard } from '@/components/tablet/TabletCard';
import { MINUTE_MS } from '@/domain/time';
import { useAnnouncement } from '@/hooks/useAnnouncer';
import { useClockTimeout } from '@/hooks/useClockTimeout';
import type { HomeMessage } from '@/stores/home';

import { SenderHeading } from '../messages/SenderHeading';
import { RecipientPage } from '../RecipientPage';
import { HomeButton } from '../HomeButton';
import { useTabletScale } from '@/components/tablet/useTabletScale';

interface HomeMessagePageProps {
  message: HomeMessage;
  onClose: () => void;
}

export function HomeMessagePage({ message, onClose }: HomeMessagePageProps): ReactElement {
  const { isPortrait } = useTabletScale();
  useAnnouncement({ text: `From ${message.authorName}. ${message.text}` });
  useClockTimeout(onClose, MINUTE_MS);

  return (
    <RecipientPage
      color="yellowTint"
      header={
        <>
          <HomeButton onPress={onClose} />
          <SenderHeading name={message.authorName} hasAvatar={!isPortrait} />
        </>
      }
    >
      <TabletCard className="flex-1">
        <FittedText variant="headline" isFilling isCentered>
          {message.text}
        </FittedText>
      </TabletCard>
    </RecipientPage>
  );
}
