import type { CallSide, CameraFacing } from '@/domain/calls/callState';
import type { IceServer } from '@/domain/calls/signals';

// The subset of WebRTC that react-native-webrtc and browsers implement alike.

export interface MediaTrack {
  readonly kind: string;
  enabled: boolean;
  applyConstraints(constraints: { facingMode: CameraFacing }): Promise<void>;
}

export interface Transceiver<Track> {
  direction: string;
  readonly sender: { readonly track: Track | null; replaceTrack(track: Track): Promise<void> };
  readonly receiver: { readonly track: Track | null };
}

export interface IceCandidate {
  candidate: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

export interface StatsEntry {
  type: string;
  bytesReceived?: number;
}

interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface PeerConnection<Track> {
  readonly connectionState: string;
  readonly signalingState: string;
  addEventListener(
    type: 'icecandidate',
    listener: (event: { candidate: IceCandidate | null }) => void,
  ): void;
  addTransceiver(kind: 'audio' | 'video', init: { direction: 'sendrecv' }): unknown;
  getTransceivers(): Transceiver<Track>[];
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  getStats(): Promise<{ forEach(visit: (entry: StatsEntry) => void): void }>;
  close(): void;
}

export interface StreamHandle<Track> {
  /** The value that `VideoView` takes as `streamId`. */
  id: string;
  tracks: Track[];
  release(): void;
}

export interface WebRtcPlatform<Track extends MediaTrack> {
  createPeerConnection(iceServers: IceServer[]): PeerConnection<Track>;
  /** Opens the front camera and the microphone; rejects when neither is available. */
  openUserMedia(side: CallSide): Promise<StreamHandle<Track>>;
  createRemoteStream(tracks: Track[]): StreamHandle<Track>;
  startAudioRoute(): void;
  /** Returns the audio to playback. Negotiation alone changes it, without `startAudioRoute`. */
  stopAudioRoute(): Promise<void>;
}
