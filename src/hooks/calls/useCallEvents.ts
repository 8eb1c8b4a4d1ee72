import { useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { CallSide } from '@/domain/calls/callState';
import { callStatusSchema, incomingRingSchema, relayedSignalSchema } from '@/domain/calls/protocol';
import type { ActiveCall } from '@/services/calls/ActiveCall';
import { activeCallAtom, receiveRingAtom } from '@/stores/call';
import { isSocketConnectedAtom } from '@/stores/connection';

import { useSocketEvent } from '../useSocketEvent';

/** Routes the socket's call events to the active call. Mounted once per session. */
export function useCallEvents(side: CallSide): void {
  const store = useStore();
  const isSocketConnected = useAtomValue(isSocketConnectedAtom);

  /** Every phone of an account receives the events of a call that only one of them takes. */
  function findCall({ call_id }: { call_id: string }): ActiveCall | undefined {
    const call = store.get(activeCallAtom);
    return call?.state.id === call_id ? call : undefined;
  }

  useSocketEvent('call:ring', incomingRingSchema, (ring) => {
    // An app in the background cannot show the ring, so it must not confirm it or answer unseen.
    if (AppState.currentState !== 'background') store.set(receiveRingAtom, side, ring);
  });
  useSocketEvent('call:ringing', callStatusSchema, (status) => findCall(status)?.handleDelivery());
  useSocketEvent('call:answer', callStatusSchema, (status) =>
    findCall(status)?.applyStatus(status),
  );
  useSocketEvent('call:end', callStatusSchema, (status) => findCall(status)?.applyStatus(status));
  useSocketEvent('call:signal', relayedSignalSchema, (relayed) =>
    findCall(relayed)?.receiveSignal(relayed.signal),
  );

  useEffect(() => {
    if (isSocketConnected) store.get(activeCallAtom)?.syncWithServer();
  }, [isSocketConnected, store]);

  // Signing out or unpairing must release the camera.
  useEffect(() => () => store.get(activeCallAtom)?.end('hung_up'), [store]);
}
