import {
  type CallSignaling,
  type CallStatus,
  callStatusSchema,
  ringReplySchema,
} from '@/domain/calls/protocol';
import { SECOND_MS } from '@/domain/time';
import type { RealtimeConnection } from '@/services/core/types';

const CONNECTION_WAIT_TIMEOUT_MS = 5 * SECOND_MS;

type SendRequest = (eventName: string, payload: object) => Promise<unknown>;

export function createCallSignaling(sendRequest: SendRequest): CallSignaling {
  async function requestStatus(eventName: string, payload: object): Promise<CallStatus> {
    return callStatusSchema.parse(await sendRequest(eventName, payload));
  }

  return {
    startRing: async (call_id, target) =>
      ringReplySchema.parse(await sendRequest('call:ring', { call_id, ...target })),
    confirmRing: (call_id) => requestStatus('call:ringing', { call_id }),
    answerCall: (call_id) => requestStatus('call:answer', { call_id }),
    relaySignal: (call_id, signal) => requestStatus('call:signal', { call_id, signal }),
    syncCall: (call_id, is_connected) => requestStatus('call:sync', { call_id, is_connected }),
    endCall: (call_id, reason) => requestStatus('call:end', { call_id, reason }),
  };
}

/** Resolves at the socket's next connection, or after a timeout. */
export function waitForConnection(connection: RealtimeConnection): Promise<void> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(stopWaiting, CONNECTION_WAIT_TIMEOUT_MS);
    const unsubscribe = connection.subscribe('connect', stopWaiting);
    function stopWaiting(): void {
      clearTimeout(timeoutId);
      unsubscribe();
      resolve();
    }
  });
}
