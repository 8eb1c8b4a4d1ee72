import type { ComponentType } from 'react';

import type { CallSide, CameraFacing, MediaFlags } from '@/domain/calls/callState';
import type { IceServer, PeerSignal } from '@/domain/calls/signals';

export interface VideoViewProps {
  streamId: string;
  /** A self view is silent and is drawn above the other party's video. */
  isSelfView: boolean;
  isMirrored: boolean;
  fit: 'cover' | 'contain';
  /** Reports the size as displayed. Never called on a platform that cannot tell it. */
  onVideoSizeChange?(size: { width: number; height: number }): void;
}

/** The devices that opened. A flag is false when that device is missing or not permitted. */
export interface Capture extends MediaFlags {
  streamId: string;
}

export interface MediaSessionListener {
  onSignal(signal: PeerSignal): void;
  onRemoteStream(streamId: string): void;
  /** Reports when the other party's media starts to arrive, stops, and resumes. */
  onFlowChange(isFlowing: boolean): void;
  onError(error: unknown): void;
}

/** The camera, microphone, audio route and peer connection of one call. */
export interface MediaSession {
  /** Opens the devices without sending anything. Resolves to null when neither opens. */
  openCapture(): Promise<Capture | null>;
  /** Creates the peer connection. It carries no media until `startSending`. */
  createConnection(iceServers: IceServer[]): void;
  /** Sends the first offer. Only the phone offers, so two offers never collide. */
  startNegotiation(): void;
  receiveSignal(signal: PeerSignal): void;
  startSending(): void;
  setMediaFlags(flags: MediaFlags): void;
  setCameraFacing(facing: CameraFacing): Promise<void>;
  /** Releases everything, including a capture that is still opening. */
  close(): void;
}

export interface VideoCall {
  createSession(side: CallSide, listener: MediaSessionListener): MediaSession;
  VideoView: ComponentType<VideoViewProps>;
}

export interface CallServices {
  videoCall: VideoCall;
}
