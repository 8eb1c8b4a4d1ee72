import { z } from 'zod';

import { CALL_END_REASONS, type CallEndReason } from './callState';
import { type CallSignal, callSignalSchema, iceServerSchema } from './signals';

/** The reply to every call request, and the payload of `call:ringing`, `call:answer`, `call:end`. */
export const callStatusSchema = z.object({
  call_id: z.string(),
  is_answered: z.boolean(),
  end_reason: z.enum(CALL_END_REASONS).nullable(),
  is_call_request_sent: z.boolean(),
});

export const ringReplySchema = callStatusSchema.extend({ ice_servers: z.array(iceServerSchema) });

export const incomingRingSchema = z.object({
  call_id: z.string(),
  tablet_id: z.string(),
  caller_name: z.string(),
  ice_servers: z.array(iceServerSchema),
});

export const relayedSignalSchema = z.object({ call_id: z.string(), signal: callSignalSchema });

export type CallStatus = z.infer<typeof callStatusSchema>;
export type RingReply = z.infer<typeof ringReplySchema>;
export type IncomingRing = z.infer<typeof incomingRingSchema>;

/** A phone calls a tablet; a tablet calls an account. */
export type CallTarget = { tablet_id: string } | { account_id: string };

/** The requests of the call protocol. Each rejects on a refusal or when the server is unreachable. */
export interface CallSignaling {
  startRing(callId: string, target: CallTarget): Promise<RingReply>;
  confirmRing(callId: string): Promise<CallStatus>;
  answerCall(callId: string): Promise<CallStatus>;
  relaySignal(callId: string, signal: CallSignal): Promise<CallStatus>;
  syncCall(callId: string, isConnected: boolean): Promise<CallStatus>;
  endCall(callId: string, reason: CallEndReason): Promise<CallStatus>;
}
