import type { CallSide, CameraFacing, MediaFlags } from '@/domain/calls/callState';
import type { IceServer, PeerSignal } from '@/domain/calls/signals';

import { monitorMediaFlow } from './monitorMediaFlow';
import { Negotiator } from './Negotiator';
import type { MediaTrack, PeerConnection, StreamHandle, WebRtcPlatform } from './platform';
import type { Capture, MediaSession, MediaSessionListener } from './types';

/** One call's media over any WebRTC implementation. */
export class WebRtcSession<Track extends MediaTrack> implements MediaSession {
  private connection: PeerConnection<Track> | undefined;
  private negotiator: Negotiator<Track> | undefined;
  private localStream: StreamHandle<Track> | undefined;
  private remoteStream: StreamHandle<Track> | undefined;
  private stopFlowMonitor: (() => void) | undefined;
  private isSending = false;
  private isClosed = false;

  constructor(
    private readonly platform: WebRtcPlatform<Track>,
    private readonly side: CallSide,
    private readonly listener: MediaSessionListener,
  ) {}

  async openCapture(): Promise<Capture | null> {
    const stream = await this.platform.openUserMedia(this.side).catch(() => null);
    if (!stream || this.isClosed) {
      stream?.release();
      return null;
    }
    this.localStream = stream;
    this.attachTracks();
    return {
      streamId: stream.id,
      isMicrophoneOn: this.findLocalTrack('audio') !== undefined,
      isCameraOn: this.findLocalTrack('video') !== undefined,
    };
  }

  createConnection(iceServers: IceServer[]): void {
    try {
      const connection = this.platform.createPeerConnection(iceServers);
      this.connection = connection;
      this.negotiator = new Negotiator(connection, {
        onSignal: (signal) => this.listener.onSignal(signal),
        onNegotiated: () => this.handleNegotiated(connection),
        onError: (error) => this.listener.onError(error),
      });
    } catch (error) {
      this.listener.onError(error);
    }
  }

  startNegotiation(): void {
    this.negotiator?.startOffering();
  }

  receiveSignal(signal: PeerSignal): void {
    this.negotiator?.receiveSignal(signal);
  }

  startSending(): void {
    if (!this.connection || this.isSending || this.isClosed) return;
    this.isSending = true;
    this.platform.startAudioRoute();
    this.attachTracks();
    this.stopFlowMonitor = monitorMediaFlow(this.connection, (isFlowing) => {
      if (!isFlowing) this.negotiator?.restartIce();
      this.listener.onFlowChange(isFlowing);
    });
  }

  setMediaFlags({ isMicrophoneOn, isCameraOn }: MediaFlags): void {
    for (const track of this.localStream?.tracks ?? []) {
      track.enabled = track.kind === 'audio' ? isMicrophoneOn : isCameraOn;
    }
  }

  async setCameraFacing(facingMode: CameraFacing): Promise<void> {
    await this.findLocalTrack('video')?.applyConstraints({ facingMode });
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.stopFlowMonitor?.();
    this.negotiator?.stop();
    // The remote stream refers to the connection's tracks, so it is released first.
    this.remoteStream?.release();
    this.connection?.close();
    this.localStream?.release();
    if (this.connection) this.platform.stopAudioRoute().catch(this.listener.onError);
  }

  private findLocalTrack(kind: string | undefined): Track | undefined {
    return this.localStream?.tracks.find((track) => track.kind === kind);
  }

  private handleNegotiated(connection: PeerConnection<Track>): void {
    if (this.remoteStream || this.isClosed) return;
    const tracks = connection.getTransceivers().flatMap(({ receiver }) => receiver.track ?? []);
    this.remoteStream = this.platform.createRemoteStream(tracks);
    this.listener.onRemoteStream(this.remoteStream.id);
    this.attachTracks();
  }

  /** Capture, negotiation and the answer finish in any order; the last of them attaches. */
  private attachTracks(): void {
    if (!this.isSending || !this.remoteStream) return;
    for (const { sender, receiver } of this.connection?.getTransceivers() ?? []) {
      const track = this.findLocalTrack(receiver.track?.kind);
      if (!track) continue;
      sender
        .replaceTrack(track)
        .then(() => {
          // react-native-webrtc resolves replaceTrack on failure too.
          if (sender.track !== track) throw new Error(`replaceTrack failed for kind=${track.kind}`);
        })
        .catch((error: unknown) => {
          if (!this.isClosed) this.listener.onError(error);
        });
    }
  }
}
