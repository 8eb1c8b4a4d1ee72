import { atom, type Getter, type Setter } from 'jotai';

import { createCallSignaling, waitForConnection } from '@/apis/callSignaling';
import type { CallIdentity, CallSide, CallState } from '@/domain/calls/callState';
import type { CallSignaling, CallTarget, IncomingRing } from '@/domain/calls/protocol';
import { ActiveCall } from '@/services/calls/ActiveCall';

import { getCurrentTime } from './clock';
import { isOfflineAtom, isSocketConnectedAtom, realtimeConnectionAtom } from './connection';
import { servicesAtom } from './services';
import { pairedTabletIdAtom } from './session';
import { enabledFeaturesAtom, tabletProfileAtom } from './tablet';

export interface CallableContact {
  account_id: string;
  display_name: string;
}

/** The members whom the recipient can call. Empty on the free tier. */
export const callableContactsAtom = atom((get): CallableContact[] => {
  const contacts = get(tabletProfileAtom)?.contacts ?? [];
  const hasCalls = get(enabledFeaturesAtom).includes('calls');
  return hasCalls ? contacts.filter(({ auto_answer }) => auto_answer) : [];
});

/** The latest call. It is kept after its screen closes, until the server has learned of its end. */
export const activeCallAtom = atom<ActiveCall | null>(null);

/** The call on screen, from its first ring until its end notice is dismissed. */
export const callStateAtom = atom<CallState | null>(null);

export const isCallActiveAtom = atom((get) => get(callStateAtom) !== null);

export const isCallLiveAtom = atom((get) => (get(callStateAtom)?.phase ?? 'ended') !== 'ended');

function createSignaling(get: Getter): CallSignaling {
  return createCallSignaling(async (eventName, payload) => {
    const connection = get(realtimeConnectionAtom);
    if (!connection) throw new Error(`Cannot emit ${eventName}: no socket is open`);
    // An app that has just been opened or resumed is still connecting.
    if (!get(isSocketConnectedAtom) && !get(isOfflineAtom)) await waitForConnection(connection);
    return connection.request(eventName, payload);
  });
}

function createActiveCall(get: Getter, set: Setter, identity: CallIdentity): ActiveCall {
  const { videoCall, crashReporter } = get(servicesAtom);
  const dependencies = {
    videoCall,
    signaling: createSignaling(get),
    getTime: () => getCurrentTime(get),
    reportError: crashReporter.reportError,
  };
  const call = new ActiveCall(identity, dependencies, (state) => {
    if (get(callStateAtom)?.id === state.id) set(callStateAtom, state);
  });
  set(activeCallAtom, call);
  set(callStateAtom, call.state);
  return call;
}

export const startCallAtom = atom(null, (get, set, target: CallTarget, peerName: string) => {
  if (get(isCallLiveAtom)) return;
  const id = get(servicesAtom).createId();
  const side = 'tablet_id' in target ? 'phone' : 'tablet';
  const tabletId = 'tablet_id' in target ? target.tablet_id : get(pairedTabletIdAtom);
  void createActiveCall(get, set, { id, tabletId, side, direction: 'outgoing', peerName }).dial(
    target,
  );
});

export const receiveRingAtom = atom(null, (get, set, side: CallSide, ring: IncomingRing) => {
  if (side === 'phone' && get(isCallLiveAtom)) {
    // If this refusal is lost, the tablet's delivery timeout has the same result.
    createSignaling(get)
      .endCall(ring.call_id, 'busy')
      .catch(() => undefined);
    return;
  }
  // The server allows one call per tablet, so a ring means that the tablet's earlier call is over.
  get(activeCallAtom)?.end('hung_up');
  createActiveCall(get, set, {
    id: ring.call_id,
    tabletId: ring.tablet_id,
    side,
    direction: 'incoming',
    peerName: ring.caller_name,
  }).receiveRing(ring.ice_servers);
});

export const dismissCallAtom = atom(null, (get, set) => {
  if (!get(isCallLiveAtom)) set(callStateAtom, null);
});
