import {
  type CallSignaling,
  type CallStatus,
  callStatusSchema,
  ringReplySchema,
} from '@/domain/calls/protocol';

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
