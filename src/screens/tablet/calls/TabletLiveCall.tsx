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
import { TabletPage } from '@/components/tablet/TabletPage';
import { TabletPill } from '@/components/tablet/TabletPill';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import type { CallState } from '@/domain/calls/callState';
import { describeRemoteMedia } from '@/domain/calls/wording';

import { HelpButton } from '../help/HelpButton';

interface TabletLiveCallProps {
  call: CallState;
  onEnd: () => void;
}

function CallStatusPill({ call }: { call: CallState }): ReactElement {
  if (call.phase === 'reconnecting') {
    return <TabletPill icon={WifiOff} color="yellow" label="Reconnecting…" />;
  }
  if (call.phase === 'connecting') {
    return <TabletPill icon={Video} color="surface" label="Connecting…" />;
  }
  const warning = describeRemoteMedia(call);
  if (warning) {
    const icon = call.remoteMedia.isCameraOn ? MicOff : VideoOff;
    return <TabletPill icon={icon} color="yellow" label={warning} />;
  }
  return <TabletPill icon={Video} color="surface" label={`Talking with ${call.peerName}`} />;
}

export function TabletLiveCall({ call, onEnd }: TabletLiveCallProps): ReactElement {
  const { scale } = useTabletScale();
  const { isCameraOn } = call.remoteMedia;

  return (
    <View className="flex-1 bg-ink">
      <RemoteVideo call={call} />
      <TabletPage
        color={isCameraOn ? 'transparent' : 'greenTint'}
        header={<CallStatusPill call={call} />}
        headerEnd={<HelpButton />}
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
      </TabletPage>
    </View>
  );
}
