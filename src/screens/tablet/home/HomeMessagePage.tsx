import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';

import { FittedText } from '@/components/tablet/FittedText';
import { TabletButton } from '@/components/tablet/TabletButton';
import { TabletCard } from '@/components/tablet/TabletCard';
import { TabletPage } from '@/components/tablet/TabletPage';
import { MINUTE_MS } from '@/domain/time';
import { useAnnouncement } from '@/hooks/useAnnouncer';
import { useClockTimeout } from '@/hooks/useClockTimeout';
import type { HomeMessage } from '@/stores/home';

import { HelpButton } from '../help/HelpButton';
import { SenderHeading } from '../messages/SenderHeading';

interface HomeMessagePageProps {
  message: HomeMessage;
  onClose: () => void;
}

export function HomeMessagePage({ message, onClose }: HomeMessagePageProps): ReactElement {
  useAnnouncement({ text: `From ${message.authorName}. ${message.text}` });
  useClockTimeout(onClose, MINUTE_MS);

  return (
    <TabletPage
      color="yellowTint"
      header={<SenderHeading name={message.authorName} />}
      headerEnd={<HelpButton />}
    >
      <TabletCard className="flex-1">
        <FittedText variant="headline" isFilling isCentered>
          {message.text}
        </FittedText>
      </TabletCard>
      <TabletButton label="Home" icon={House} color="green" size="large" onPress={onClose} />
    </TabletPage>
  );
}
