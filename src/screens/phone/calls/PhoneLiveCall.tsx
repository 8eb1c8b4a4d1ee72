import { useScreenReaderAnnouncement } from '@/components/useScreenReaderAnnouncement';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CallAvatar } from '@/components/call/CallAvatar';
import { RemoteVideo } from '@/components/call/RemoteVideo';
import { SelfView } from '@/components/call/SelfView';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { isAwaitingAnswer, type CallState } from '@/domain/calls/callState';
import { describeRemoteMedia, formatCallDuration } from '@/domain/calls/wording';
import type { ActiveCall } from '@/services/calls/ActiveCall';
import { nowAtom } from '@/stores/clock';

import { CallControls } from './CallControls';
import { CallFrame, CallTitle } from './CallFrame';

const PHASE_LABELS = {
  dialing: 'Calling…',
  ringing: 'Ringing…',
  connecting: 'Connecting…',
  connected: 'Connected',
  reconnecting: 'Reconnecting…',
  ended: 'Call ended',
};

interface PhoneLiveCallProps {
  call: CallState;
  activeCall: ActiveCall;
}

function CallStatusCard({ call }: { call: CallState }): ReactElement {
  const now = useAtomValue(nowAtom);
  const isConnected = call.phase === 'connected';
  const duration = isConnected ? ` · ${formatCallDuration(now - (call.connectedAt ?? now))}` : '';
  useScreenReaderAnnouncement(PHASE_LABELS[call.phase]);
  return (
    <Card color={call.phase === 'reconnecting' ? 'yellow' : 'surface'} className="shrink px-4 py-2">
      <AppText role="heading" variant="bodyStrong" numberOfLines={1}>
        {call.peerName}
      </AppText>
      <AppText variant="caption" hasTabularFigures>
        {PHASE_LABELS[call.phase] + duration}
      </AppText>
    </Card>
  );
}

function CallWarning({ call }: { call: CallState }): ReactElement | null {
  if (call.phase === 'reconnecting') {
    return (
      <Notice
        tone="unknown"
        icon={WifiOff}
        message="The connection dropped. Trying to get it back."
      />
    );
  }
  const message = call.availableMedia.isCameraOn
    ? describeRemoteMedia(call)
    : `${call.peerName} can't see you. Allow the camera in your phone's Settings.`;
  return message ? <Notice tone="unknown" message={message} /> : null;
}

export function PhoneLiveCall({ call, activeCall }: PhoneLiveCallProps): ReactElement {
  const isRinging = isAwaitingAnswer(call);
  const hasVideo = !isRinging && call.remoteMedia.isCameraOn;

  const header = (
    <View className="flex-row items-start justify-between gap-3">
      {isRinging ? <View /> : <CallStatusCard call={call} />}
      <SelfView call={call} longSide={132} />
    </View>
  );
  const footer = (
    <>
      <CallWarning call={call} />
      <CallControls call={call} activeCall={activeCall} />
    </>
  );
  return (
    <>
      <StatusBar style={hasVideo ? 'light' : 'dark'} />
      <RemoteVideo call={call} />
      <CallFrame color={hasVideo ? 'transparent' : 'greenTint'} header={header} footer={footer}>
        {!hasVideo && <CallAvatar name={call.peerName} size={120} isPulsing={isRinging} />}
        {isRinging && <CallTitle title={call.peerName} message={PHASE_LABELS[call.phase]} />}
      </CallFrame>
    </>
  );
}
