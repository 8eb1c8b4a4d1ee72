import type { CandidateSignal, PeerSignal } from '@/domain/calls/signals';

import type { PeerConnection } from './platform';

export const OFFER_RETRY_INTERVAL_MS = 5000;

export interface NegotiatorListener {
  onSignal(signal: PeerSignal): void;
  /** Called after each completed offer and answer exchange. */
  onNegotiated(): void;
  onError(error: unknown): void;
}

/**
 * Exchanges offers, answers and ICE candidates for one peer connection. Both transceivers are
 * negotiated without a track, so a connection can be made during the ring and carry nothing.
 */
export class Negotiator<Track> {
  /** The newest offer made or received. */
  private revision = 0;
  /** The offer whose remote description is applied. */
  private remoteRevision = 0;
  private queuedCandidates: CandidateSignal[] = [];
  private operations: Promise<void> = Promise.resolve();
  private retryTimer: ReturnType<typeof setInterval> | undefined;
  private isStopped = false;

  constructor(
    private readonly connection: PeerConnection<Track>,
    private readonly listener: NegotiatorListener,
  ) {
    connection.addEventListener('icecandidate', ({ candidate }) => {
      if (!candidate?.candidate || this.isStopped) return;
      listener.onSignal({
        type: 'candidate',
        revision: this.revision,
        candidate: candidate.candidate,
        sdp_mid: candidate.sdpMid ?? null,
        sdp_m_line_index: candidate.sdpMLineIndex ?? null,
      });
    });
  }

  /** Sends the first offer, then restarts ICE at an interval for as long as it is not connected. */
  startOffering(): void {
    this.enqueueOperation(async () => {
      this.connection.addTransceiver('audio', { direction: 'sendrecv' });
      this.connection.addTransceiver('video', { direction: 'sendrecv' });
      await this.sendOffer();
    });
    this.retryTimer = setInterval(() => {
      const { connectionState, signalingState } = this.connection;
      // A first attempt that is still checking candidates is left to finish or fail.
      const isHealthy = ['connecting', 'connected'].includes(connectionState);
      if (!isHealthy || signalingState !== 'stable') this.restartIce();
    }, OFFER_RETRY_INTERVAL_MS);
  }

  /** Has no effect on the answering side. */
  restartIce(): void {
    if (this.retryTimer !== undefined) this.enqueueOperation(() => this.sendOffer());
  }

  receiveSignal(signal: PeerSignal): void {
    this.enqueueOperation(async () => {
      if (signal.type === 'candidate') this.queuedCandidates.push(signal);
      else if (signal.type === 'offer') await this.acceptOffer(signal.revision, signal.sdp);
      else await this.acceptAnswer(signal.revision, signal.sdp);
      await this.applyQueuedCandidates();
    });
  }

  stop(): void {
    this.isStopped = true;
    clearInterval(this.retryTimer);
  }

  /** Runs operations one at a time: react-native-webrtc has no operations chain of its own. */
  private enqueueOperation(operation: () => Promise<void>): void {
    this.operations = this.operations
      .then(() => (this.isStopped ? undefined : operation()))
      .catch((error: unknown) => {
        if (!this.isStopped) this.listener.onError(error);
      });
  }

  private async sendOffer(): Promise<void> {
    const { sdp = '' } = await this.connection.createOffer({ iceRestart: this.revision > 0 });
    this.revision += 1;
    await this.connection.setLocalDescription({ type: 'offer', sdp });
    this.listener.onSignal({ type: 'offer', revision: this.revision, sdp });
  }

  private async acceptOffer(revision: number, offerSdp: string): Promise<void> {
    if (revision <= this.revision) return;
    await this.connection.setRemoteDescription({ type: 'offer', sdp: offerSdp });
    this.revision = revision;
    this.remoteRevision = revision;
    // Transceivers that an offer creates start as recvonly.
    for (const transceiver of this.connection.getTransceivers()) transceiver.direction = 'sendrecv';
    const { sdp = '' } = await this.connection.createAnswer();
    await this.connection.setLocalDescription({ type: 'answer', sdp });
    this.listener.onSignal({ type: 'answer', revision, sdp });
    this.listener.onNegotiated();
  }

  private async acceptAnswer(revision: number, sdp: string): Promise<void> {
    if (revision !== this.revision || revision === this.remoteRevision) return;
    await this.connection.setRemoteDescription({ type: 'answer', sdp });
    this.remoteRevision = revision;
    this.listener.onNegotiated();
  }

  private async applyQueuedCandidates(): Promise<void> {
    const candidates = this.queuedCandidates;
    this.queuedCandidates = candidates.filter(({ revision }) => revision > this.remoteRevision);
    // One unusable candidate must not fail the call, since another may connect.
    await Promise.allSettled(
      candidates
        .filter(({ revision }) => revision === this.remoteRevision)
        .map(({ candidate, sdp_mid, sdp_m_line_index }) =>
          this.connection.addIceCandidate({
            candidate,
            sdpMid: sdp_mid,
            sdpMLineIndex: sdp_m_line_index,
          }),
        ),
    );
  }
}
