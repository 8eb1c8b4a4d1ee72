import { act } from '@testing-library/react-native';

import type { CallRead } from '@/apis/generated';
import type { CallStatus } from '@/domain/calls/protocol';
import { isSocketConnectedAtom } from '@/stores/connection';

import { TABLET_ID, type TestApp } from '../support/render';

export function buildCall(fields: Partial<CallRead> = {}): CallRead {
  return {
    id: '0b9d6c1e-52a4-4f0e-8c55-0f6a3a1d7e11',
    caller: { id: '4f1c2a9e-7d35-4b8a-9e02-6c1b5d3f8a27', display_name: 'Dana' },
    direction: 'to_tablet',
    state: 'ended',
    end_reason: 'hung_up',
    started_at: '2027-01-11T14:00:00Z',
    connected_at: '2027-01-11T14:00:03Z',
    ended_at: '2027-01-11T14:12:10Z',
    ...fields,
  };
}

/** Acknowledges call requests as the server does. `ringReply` overrides the reply to a ring. */
export function mockCallRequests(
  { services, store }: TestApp,
  ringReply: Partial<CallStatus> = {},
) {
  store.set(isSocketConnectedAtom, true);
  services.socket.request.mockImplementation(async (eventName, payload) => {
    const { call_id, reason = null } = payload as { call_id: string; reason?: string };
    return {
      call_id,
      is_answered: eventName === 'call:answer',
      end_reason: reason,
      is_call_request_sent: reason === 'no_answer' || reason === 'unreachable',
      ice_servers: [],
      ...(eventName === 'call:ring' && ringReply),
    };
  });
}

export function listRequestPayloads({ services }: TestApp, eventName: string) {
  return services.socket.request.mock.calls.flatMap(([name, payload]) =>
    name === eventName ? [payload] : [],
  );
}

export function emitRing({ services }: TestApp, callerName: string, callId = 'call-1') {
  const ring = { call_id: callId, tablet_id: TABLET_ID, caller_name: callerName, ice_servers: [] };
  return act(async () => services.socket.emit('call:ring', ring));
}
