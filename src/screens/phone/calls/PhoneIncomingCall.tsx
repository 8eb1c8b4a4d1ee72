import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import { useEffect, type ReactElement } from 'react';
import { Vibration, View } from 'react-native';

import { CallAvatar } from '@/components/call/CallAvatar';
import type { CallState } from '@/domain/calls/callState';
import { getRingTitle } from '@/domain/calls/wording';
import type { ActiveCall } from '@/services/calls/ActiveCall';

import { CallFrame, CallTitle } from './CallFrame';
import { RoundCallButton } from './RoundCallButton';

const VIBRATION_PATTERN_MS = [0, 700, 1300];

interface PhoneIncomingCallProps {
  call: CallState;
  activeCall: ActiveCall;
}

export function PhoneIncomingCall({ call, activeCall }: PhoneIncomingCallProps): ReactElement {
  useEffect(() => {
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    return () => Vibration.cancel();
  }, []);

  const controls = (
    <View className="flex-row pb-6">
      <RoundCallButton
        label="Decline"
        icon={PhoneOff}
        color="red"
        size={80}
        onPress={() => activeCall.end('declined')}
      />
      <RoundCallButton
        label="Answer"
        icon={Video}
        color="green"
        size={80}
        onPress={() => void activeCall.answer()}
      />
    </View>
  );
  return (
    <CallFrame color="greenTint" footer={controls}>
      <CallAvatar name={call.peerName} size={132} isPulsing />
      <CallTitle title={getRingTitle(call)} message="Video call from the tablet" />
    </CallFrame>
  );
}
