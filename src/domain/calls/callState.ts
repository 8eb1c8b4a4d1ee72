export type CallSide = 'phone' | 'tablet';
export type CameraFacing = 'user' | 'environment';

export type CallPhase =
  /** Outgoing, and not yet known to ring on the other device. */
  | 'dialing'
  | 'ringing'
  /** Answered, and no media has arrived yet. */
  | 'connecting'
  | 'connected'
  | 'reconnecting'
  | 'ended';

/** The reasons that the server stores. */
export const CALL_END_REASONS = [
  'hung_up',
  'declined',
  'no_answer',
  'unreachable',
  'busy',
  'connection_failed',
  'permission_denied',
  'access_revoked',
] as const;

export type CallEndReason = (typeof CALL_END_REASONS)[number];

/** Why a call ended: a stored reason, or one that only this device knows. */
export type CallOutcome =
  | CallEndReason
  | 'capture_denied'
  | 'server_unreachable'
  | 'plus_required'
  | 'rate_limited'
  | 'answered_elsewhere';

export interface MediaFlags {
  isMicrophoneOn: boolean;
  isCameraOn: boolean;
}

export interface CallIdentity {
  id: string;
  tabletId: string;
  side: CallSide;
  direction: 'outgoing' | 'incoming';
  peerName: string;
}

export interface CallState extends CallIdentity {
  phase: CallPhase;
  outcome: CallOutcome | null;
  /** Epoch milliseconds of the first media. */
  connectedAt: number | null;
  endedAt: number | null;
  localStreamId: string | null;
  remoteStreamId: string | null;
  /** The devices that opened, and so can be switched on. */
  availableMedia: MediaFlags;
  localMedia: MediaFlags;
  remoteMedia: MediaFlags;
  cameraFacing: CameraFacing;
  /** Whether the server confirmed that it told the person called. Null until that is known. */
  isCallRequestSent: boolean | null;
}

export type CallEvent =
  | { type: 'delivered' }
  | { type: 'answered' }
  | { type: 'flowStarted' }
  | { type: 'flowStopped' }
  | { type: 'ended'; outcome: CallOutcome };

const ALL_MEDIA_ON: MediaFlags = { isMicrophoneOn: true, isCameraOn: true };

export function createCallState(identity: CallIdentity): CallState {
  return {
    ...identity,
    phase: identity.direction === 'outgoing' ? 'dialing' : 'ringing',
    outcome: null,
    connectedAt: null,
    endedAt: null,
    localStreamId: null,
    remoteStreamId: null,
    availableMedia: ALL_MEDIA_ON,
    localMedia: ALL_MEDIA_ON,
    remoteMedia: ALL_MEDIA_ON,
    cameraFacing: 'user',
    isCallRequestSent: null,
  };
}

export function isAwaitingAnswer({ phase }: CallState): boolean {
  return phase === 'dialing' || phase === 'ringing';
}

/** Returns `call` itself when `event` does not apply to its phase: late or repeated. */
export function reduceCall(call: CallState, event: CallEvent, now: number): CallState {
  if (call.phase === 'ended') return call;
  switch (event.type) {
    case 'delivered':
      return call.phase === 'dialing' ? { ...call, phase: 'ringing' } : call;
    case 'answered':
      return isAwaitingAnswer(call) ? { ...call, phase: 'connecting' } : call;
    case 'flowStarted':
      if (call.phase !== 'connecting' && call.phase !== 'reconnecting') return call;
      return { ...call, phase: 'connected', connectedAt: call.connectedAt ?? now };
    case 'flowStopped':
      return call.phase === 'connected' ? { ...call, phase: 'reconnecting' } : call;
    case 'ended':
      return {
        ...call,
        phase: 'ended',
        outcome: event.outcome,
        endedAt: now,
        localStreamId: null,
        remoteStreamId: null,
      };
  }
}
