import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import type { CallState } from '@/domain/calls/callState';
import type { ActiveCall } from '@/services/calls/ActiveCall';

import { RoundCallButton } from './RoundCallButton';

interface CallControlsProps {
  call: CallState;
  activeCall: ActiveCall;
}

export function CallControls({ call, activeCall }: CallControlsProps): ReactElement {
  const { isMicrophoneOn, isCameraOn } = call.localMedia;
  const hasCapture = call.localStreamId !== null;

  return (
    <Card color="page" className="flex-row rounded-panel px-2 py-3">
      <RoundCallButton
        label={isMicrophoneOn ? 'Mute' : 'Unmute'}
        icon={isMicrophoneOn ? Mic : MicOff}
        color={isMicrophoneOn ? 'surface' : 'yellow'}
        isDisabled={!hasCapture}
        onPress={() => activeCall.setMediaFlags({ isMicrophoneOn: !isMicrophoneOn })}
      />
      <RoundCallButton
        label="Camera"
        accessibilityLabel={isCameraOn ? 'Turn camera off' : 'Turn camera on'}
        icon={isCameraOn ? Video : VideoOff}
        color={isCameraOn ? 'surface' : 'yellow'}
        isDisabled={!hasCapture || !call.availableMedia.isCameraOn}
        onPress={() => activeCall.setMediaFlags({ isCameraOn: !isCameraOn })}
      />
      <RoundCallButton
        label="Flip"
        accessibilityLabel="Flip camera"
        icon={SwitchCamera}
        isDisabled={!hasCapture || !isCameraOn}
        onPress={() => activeCall.flipCamera()}
      />
      <RoundCallButton
        label="End"
        accessibilityLabel="End call"
        icon={PhoneOff}
        color="red"
        onPress={() => activeCall.end('hung_up')}
      />
    </Card>
  );
}
