import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CallAvatar } from '@/components/call/CallAvatar';
import { RemoteVideo } from '@/components/call/RemoteVideo';
import { SelfView } from '@/components/call/SelfView';
import { TabletButton } from '@/components/tablet/TabletButton';
import { TabletPill, type TabletPillProps } from '@/components/tablet/TabletPill';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import type { CallState } from '@/domain/calls/callState';
import { describeRemoteMedia } from '@/domain/calls/wording';

import { RecipientPage } from '../RecipientPage';
import { useScreenReaderAnnouncement } from '@/components/useScreenReaderAnnouncement';

interface TabletLiveCallProps {
  call: CallState;
  onEnd: () => void;
}

function getStatusPill(call: CallState): TabletPillProps {
  if (call.phase === 'reconnecting')
    return { icon: WifiOff, color: 'yellow', label: 'Reconnecting…' };
  if (call.phase === 'connecting') return { icon: Video, color: 'surface', label: 'Connecting…' };
  const warning = describeRemoteMedia(call);
  if (warning) {
    return {
      icon: call.remoteMedia.isCameraOn ? MicOff : VideoOff,
      color: 'yellow',
      label: warning,
    };
  }
  return { icon: Video, color: 'surface', label: `Talking with ${call.peerName}` };
}

export function TabletLiveCall({ call, onEnd }: TabletLiveCallProps): ReactElement {
  const { scale } = useTabletScale();
  const { isCameraOn } = call.remoteMedia;
  const statusPill = getStatusPill(call);
  useScreenReaderAnnouncement(statusPill.label);

  return (
    <View className="flex-1 bg-ink">
      <RemoteVideo call={call} />
      <RecipientPage
        color={isCameraOn ? 'transparent' : 'greenTint'}
        header={<TabletPill {...statusPill} />}
      >
        <View className="flex-1 items-center justify-center">
          {!isCameraOn && <CallAvatar name={call.peerName} size={scale(200)} isPulsing={false} />}
        </View>
        <View className="flex-row items-end justify-between">
          <SelfView call={call} longSide={scale(250)} />
          <TabletButton
            label="End"
            icon={PhoneOff}
            color="red"
            size="huge"
            style={{ minWidth: scale(340) }}
            onPress={onEnd}
          />
        </View>
      </RecipientPage>
    </View>
  );
}
