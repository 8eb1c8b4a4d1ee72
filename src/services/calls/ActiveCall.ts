import { getErrorCode } from '@/common/errors';
import {
  type CallEndReason,
  type CallEvent,
  type CallIdentity,
  type CallOutcome,
  type CallState,
  createCallState,
  isAwaitingAnswer,
  type MediaFlags,
  reduceCall,
} from '@/domain/calls/callState';
import type { CallSignaling, CallStatus, CallTarget } from '@/domain/calls/protocol';
import type { CallSignal, IceServer } from '@/domain/calls/signals';
import { getPhaseTimeout, SYNC_INTERVAL_MS } from '@/domain/calls/timeouts';

import type { MediaSession, VideoCall } from './types';

export interface CallDependencies {
  videoCall: VideoCall;
  signaling: CallSignaling;
  getTime(): number;
  reportError(error: unknown): void;
}

const OUTCOME_BY_ERROR_CODE: Record<string, CallOutcome> = {
  upgrade_required: 'plus_required',
  forbidden: 'access_revoked',
  not_found: 'access_revoked',
  call_already_answered: 'answered_elsewhere',
};

function findRefusalOutcome(error: unknown): CallOutcome | undefined {
  return OUTCOME_BY_ERROR_CODE[getErrorCode(error) ?? ''];
}

/** Runs one call on either device, from its first ring to the release of its media. */
export class ActiveCall {
  state: CallState;
  private readonly session: MediaSession;
  private phaseTimer: ReturnType<typeof setTimeout> | undefined;
  private syncTimer: ReturnType<typeof setInterval> | undefined;
  /** Whether the server may have stored the call. */
  private isRegistered = false;
  private isAnswering = false;
  /** Set from a local end until the server acknowledges it. */
  private unreportedEndReason: CallEndReason | null = null;

  constructor(
    identity: CallIdentity,
    private readonly dependencies: CallDependencies,
    private readonly onChange: (state: CallState) => void,
  ) {
    this.state = createCallState(identity);
    this.session = dependencies.videoCall.createSession(identity.side, {
      onSignal: (signal) => this.sendSignal(signal),
      onRemoteStream: (remoteStreamId) => this.updateState({ remoteStreamId }),
      onFlowChange: (isFlowing) => this.handleFlowChange(isFlowing),
      onError: (error) => {
        dependencies.reportError(error);
        this.end('connection_failed');
      },
    });
  }

  get isLive(): boolean {
    return this.state.phase !== 'ended';
  }

  async dial(target: CallTarget): Promise<void> {
    // A phone may show a permission prompt, which must be settled before the tablet rings.
    const capture = this.openCapture();
    if (this.state.side === 'phone') await capture;
    if (!this.isLive) return;
    try {
      const reply = await this.dependencies.signaling.startRing(this.state.id, target);
      this.isRegistered = true;
      this.applyStatus(reply);
      if (!this.isLive) return this.reportEnd();
      this.startConnection(reply.ice_servers);
      if (this.state.side === 'phone') this.session.startNegotiation();
    } catch (error) {
      if (getErrorCode(error) === 'rate_limited') return this.end('hung_up', 'rate_limited');
      // Only the reply may have been lost, in which case the other device is ringing.
      this.isRegistered = true;
      this.handleRequestFailure(error);
    }
  }

  receiveRing(iceServers: IceServer[]): void {
    this.isRegistered = true;
    this.startConnection(iceServers);
    this.trackRequest(this.dependencies.signaling.confirmRing(this.state.id));
    // The camera starts during the ring so that the first frame is ready when the ring ends.
    if (this.state.side === 'tablet') void this.openCapture();
  }

  async answer(): Promise<void> {
    if (this.isAnswering || this.state.phase !== 'ringing') return;
    this.isAnswering = true;
    if (this.state.side === 'phone') await this.openCapture();
    if (!this.isLive) return;
    try {
      this.applyStatus(await this.dependencies.signaling.answerCall(this.state.id));
      if (!this.isLive) return;
      if (this.state.side === 'phone') this.session.startNegotiation();
      this.startSending();
    } catch (error) {
      this.handleRequestFailure(error);
    }
  }

  /** Ends the call on this device at once, then tells the server `reason`. */
  end(reason: CallEndReason, outcome: CallOutcome = reason): void {
    if (!this.isLive) return;
    this.dispatchEvent({ type: 'ended', outcome });
    this.unreportedEndReason = reason;
    this.reportEnd();
  }

  setMediaFlags(flags: Partial<MediaFlags>): void {
    this.updateState({ localMedia: { ...this.state.localMedia, ...flags } });
    this.session.setMediaFlags(this.state.localMedia);
    this.sendMediaFlags();
  }

  flipCamera(): void {
    const cameraFacing = this.state.cameraFacing === 'user' ? 'environment' : 'user';
    this.session
      .setCameraFacing(cameraFacing)
      .then(() => this.updateState({ cameraFacing }), this.dependencies.reportError);
  }

  handleDelivery(): void {
    this.dispatchEvent({ type: 'delivered' });
  }

  receiveSignal(signal: CallSignal): void {
    if (signal.type !== 'media') return this.session.receiveSignal(signal);
    const { is_microphone_on: isMicrophoneOn, is_camera_on: isCameraOn } = signal;
    this.updateState({ remoteMedia: { isMicrophoneOn, isCameraOn } });
  }

  applyStatus(status: CallStatus): void {
    if (status.end_reason !== null) {
      this.unreportedEndReason = null;
      this.dispatchEvent({ type: 'ended', outcome: status.end_reason });
      this.updateState({ isCallRequestSent: status.is_call_request_sent });
    } else if (status.is_answered && isAwaitingAnswer(this.state) && !this.isAnswering) {
      if (this.state.direction === 'outgoing') this.startSending();
      else this.dispatchEvent({ type: 'ended', outcome: 'answered_elsewhere' });
    }
  }

  /** Keeps the server's record alive, and recovers events lost while the socket was down. */
  syncWithServer(): void {
    if (!this.isLive) return this.reportEnd();
    if (!this.isRegistered) return;
    const isConnected = this.state.phase === 'connected';
    this.trackRequest(this.dependencies.signaling.syncCall(this.state.id, isConnected));
  }

  private async openCapture(): Promise<void> {
    const capture = await this.session.openCapture();
    // A tablet with either device is worth connecting to; a phone user can fix the permission.
    if (!capture || (this.state.side === 'phone' && !capture.isMicrophoneOn)) {
      return this.end('permission_denied', 'capture_denied');
    }
    const { streamId, ...flags } = capture;
    this.updateState({ localStreamId: streamId, availableMedia: flags, localMedia: flags });
  }

  private startConnection(iceServers: IceServer[]): void {
    this.syncTimer = setInterval(() => this.syncWithServer(), SYNC_INTERVAL_MS);
    this.restartPhaseTimer();
    this.session.createConnection(iceServers);
  }

  private startSending(): void {
    this.session.startSending();
    this.dispatchEvent({ type: 'answered' });
    this.sendMediaFlags();
  }

  private handleFlowChange(isFlowing: boolean): void {
    if (!isFlowing) return this.dispatchEvent({ type: 'flowStopped' });
    this.dispatchEvent({ type: 'flowStarted' });
    this.syncWithServer();
    this.sendMediaFlags();
  }

  private sendMediaFlags(): void {
    const { isMicrophoneOn, isCameraOn } = this.state.localMedia;
    this.sendSignal({ type: 'media', is_microphone_on: isMicrophoneOn, is_camera_on: isCameraOn });
  }

  private sendSignal(signal: CallSignal): void {
    if (!this.isLive || !this.isRegistered) return;
    this.trackRequest(this.dependencies.signaling.relaySignal(this.state.id, signal));
  }

  /** Media is peer to peer, so only a refusal ends the call; an unreachable server does not. */
  private trackRequest(request: Promise<CallStatus>): void {
    request.then(
      (status) => this.applyStatus(status),
      (error: unknown) => {
        if (findRefusalOutcome(error)) this.handleRequestFailure(error);
      },
    );
  }

  private handleRequestFailure(error: unknown): void {
    const outcome = findRefusalOutcome(error);
    if (outcome) this.dispatchEvent({ type: 'ended', outcome });
    else this.end('connection_failed', 'server_unreachable');
    this.updateState({ isCallRequestSent: false });
  }

  private reportEnd(): void {
    if (!this.isRegistered || this.unreportedEndReason === null) return;
    this.dependencies.signaling.endCall(this.state.id, this.unreportedEndReason).then(
      (status) => this.applyStatus(status),
      () => this.updateState({ isCallRequestSent: false }),
    );
  }

  private dispatchEvent(event: CallEvent): void {
    const nextState = reduceCall(this.state, event, this.dependencies.getTime());
    if (nextState === this.state) return;
    this.state = nextState;
    this.restartPhaseTimer();
    if (!this.isLive) {
      clearInterval(this.syncTimer);
      this.session.close();
    }
    this.onChange(nextState);
  }

  private updateState(changes: Partial<CallState>): void {
    this.state = { ...this.state, ...changes };
    this.onChange(this.state);
  }

  private restartPhaseTimer(): void {
    clearTimeout(this.phaseTimer);
    const timeout = getPhaseTimeout(this.state);
    if (!timeout) return;
    const { action, delayMs } = timeout;
    this.phaseTimer = setTimeout(
      () => (action === 'answer' ? void this.answer() : this.end(action)),
      delayMs,
    );
  }
}
