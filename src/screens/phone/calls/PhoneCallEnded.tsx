import { useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Crown from 'lucide-react-native/icons/crown';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Settings from 'lucide-react-native/icons/settings';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { IconBox } from '@/components/IconBox';
import type { ColorName } from '@/config/tokens';
import type { CallOutcome, CallState } from '@/domain/calls/callState';
import { getPhoneEndNotice } from '@/domain/calls/wording';
import { dismissCallAtom, startCallAtom } from '@/stores/call';

import { CallFrame, CallTitle } from './CallFrame';

const OUTCOME_ICONS: Record<CallOutcome, { icon: LucideIcon; color: ColorName }> = {
  hung_up: { icon: PhoneOff, color: 'purple' },
  answered_elsewhere: { icon: PhoneOff, color: 'purple' },
  declined: { icon: Clock, color: 'blue' },
  no_answer: { icon: Clock, color: 'blue' },
  rate_limited: { icon: Clock, color: 'blue' },
  busy: { icon: Video, color: 'blue' },
  unreachable: { icon: WifiOff, color: 'orange' },
  connection_failed: { icon: WifiOff, color: 'orange' },
  server_unreachable: { icon: WifiOff, color: 'orange' },
  capture_denied: { icon: VideoOff, color: 'orange' },
  permission_denied: { icon: VideoOff, color: 'orange' },
  access_revoked: { icon: Lock, color: 'orange' },
  plus_required: { icon: Crown, color: 'yellow' },
};

export function PhoneCallEnded({ call }: { call: CallState }): ReactElement {
  const navigation = useNavigation();
  const startCall = useSetAtom(startCallAtom);
  const dismissCall = useSetAtom(dismissCallAtom);
  const { tabletId, peerName } = call;
  const outcome = call.outcome ?? 'hung_up';
  const canCall = !['access_revoked', 'plus_required', 'rate_limited'].includes(outcome);
  const isUnavailable = ['declined', 'busy', 'unreachable', 'no_answer', 'rate_limited'].includes(
    outcome,
  );
  const hasFailed = outcome === 'connection_failed' || outcome === 'server_unreachable';

  function openMessages(): void {
    dismissCall();
    navigation.navigate('Messages', { tabletId });
  }

  const actions = (
    <>
      {outcome === 'capture_denied' && (
        <ActionButton
          label="Open Settings"
          icon={Settings}
          onPress={() => void Linking.openSettings()}
        />
      )}
      {isUnavailable && (
        <ActionButton label="Send a message" icon={MessageSquare} onPress={openMessages} />
      )}
      {canCall && (
        <ActionButton
          label="Call again"
          icon={Video}
          variant={hasFailed ? 'primary' : 'secondary'}
          onPress={() => startCall({ tablet_id: tabletId }, peerName)}
        />
      )}
      <ActionButton label="Close" variant="dark" onPress={dismissCall} />
    </>
  );
  return (
    <CallFrame color="page" footer={actions}>
      <View className="pb-3">
        <IconBox {...OUTCOME_ICONS[outcome]} size={96} />
      </View>
      <CallTitle {...getPhoneEndNotice(call)} />
    </CallFrame>
  );
}
