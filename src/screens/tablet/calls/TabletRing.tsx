import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';

import { TabletButton } from '@/components/tablet/TabletButton';
import { TabletPill } from '@/components/tablet/TabletPill';
import type { CallState } from '@/domain/calls/callState';
import { getRingTitle } from '@/domain/calls/wording';
import { useTapGuard } from '@/hooks/useTapGuard';

import { CallHeadline } from './CallHeadline';
import { RecipientPage } from '../RecipientPage';

interface TabletRingProps {
  call: CallState;
  onEnd: () => void;
}

export function TabletRing({ call, onEnd }: TabletRingProps): ReactElement {
  const isIncoming = call.direction === 'incoming';
  // End appears where the contact's tile was, so a tremor's second tap would cancel the call.
  const isTapAllowed = useTapGuard(call.id);

  return (
    <RecipientPage color="greenTint" header={<TabletPill icon={Video} label="Video call" />}>
      <CallHeadline
        name={call.peerName}
        title={getRingTitle(call)}
        message={isIncoming ? 'The call will start by itself.' : 'Waiting for an answer.'}
        isPulsing
      />
      {isIncoming ? (
        <TabletButton label="Not now" icon={PhoneOff} size="huge" onPress={onEnd} />
      ) : (
        <TabletButton
          label="End"
          icon={PhoneOff}
          color="red"
          size="huge"
          onPress={() => isTapAllowed && onEnd()}
        />
      )}
    </RecipientPage>
  );
}
