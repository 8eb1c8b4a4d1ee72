import { TopmostLayer } from '@/components/TopmostLayer';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement } from 'react';
import { View } from 'react-native';

import type { CallState } from '@/domain/calls/callState';
import { useCallEvents } from '@/hooks/calls/useCallEvents';
import { useRingtone } from '@/hooks/calls/useRingtone';
import type { ActiveCall } from '@/services/calls/ActiveCall';
import { activeCallAtom, callStateAtom, dismissCallAtom } from '@/stores/call';

import { PhoneCallEnded } from './PhoneCallEnded';
import { PhoneIncomingCall } from './PhoneIncomingCall';
import { PhoneLiveCall } from './PhoneLiveCall';

function isIncomingRing(call: CallState | null): boolean {
  return call?.direction === 'incoming' && call.phase === 'ringing';
}

/** A call that never started needs no notice when this user declined it or hung up. */
function hasNothingToShow({ outcome, direction, connectedAt }: CallState): boolean {
  if (outcome === null || connectedAt !== null) return false;
  if (outcome === 'hung_up') return true;
  return (
    direction === 'incoming' &&
    ['declined', 'no_answer', 'unreachable', 'answered_elsewhere'].includes(outcome)
  );
}

function renderCall(call: CallState, activeCall: ActiveCall): ReactElement {
  if (call.phase === 'ended') return <PhoneCallEnded call={call} />;
  if (isIncomingRing(call)) return <PhoneIncomingCall call={call} activeCall={activeCall} />;
  return <PhoneLiveCall call={call} activeCall={activeCall} />;
}

/** Receives calls and shows the current one above every screen and sheet of the phone. */
export function PhoneCallHost(): ReactElement | null {
  const call = useAtomValue(callStateAtom);
  const activeCall = useAtomValue(activeCallAtom);
  const dismissCall = useSetAtom(dismissCallAtom);
  const isVisible = call !== null && !hasNothingToShow(call);
  useCallEvents('phone');
  useRingtone(isIncomingRing(call));

  if (!isVisible || !activeCall) return null;
  return (
    <TopmostLayer label={`Call with ${call.peerName}`} onRequestClose={dismissCall}>
      <View className="absolute inset-0 bg-ink">{renderCall(call, activeCall)}</View>
    </TopmostLayer>
  );
}
