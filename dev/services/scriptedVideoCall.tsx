import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CameraFacing, MediaFlags } from '@/domain/calls/callState';
import type {
  Capture,
  MediaSession,
  MediaSessionListener,
  VideoCall,
  VideoViewProps,
} from '@/services/calls/types';

export interface CallScript {
  /** What `openCapture` resolves to; null is a denied permission. */
  capture: Capture | null;
  /** Whether the other party's media arrives as soon as sending starts. */
  isConnectable: boolean;
}

/** A `MediaSession` that carries no media and records what it was asked to do. */
export class ScriptedSession implements MediaSession {
  mediaFlags: MediaFlags | null = null;
  cameraFacing: CameraFacing = 'user';
  hasOpenedCapture = false;
  hasSentMedia = false;
  isClosed = false;

  constructor(
    private readonly script: CallScript,
    readonly listener: MediaSessionListener,
  ) {}

  async openCapture(): Promise<Capture | null> {
    this.hasOpenedCapture = true;
    return this.script.capture;
  }

  createConnection(): void {}

  startNegotiation(): void {}

  receiveSignal(): void {}

  startSending(): void {
    this.hasSentMedia = true;
    if (!this.script.isConnectable) return;
    void Promise.resolve().then(() => {
      this.listener.onRemoteStream('remote');
      this.listener.onFlowChange(true);
    });
  }

  setMediaFlags(flags: MediaFlags): void {
    this.mediaFlags = flags;
  }

  async setCameraFacing(facing: CameraFacing): Promise<void> {
    this.cameraFacing = facing;
  }

  close(): void {
    this.isClosed = true;
  }
}

export interface ScriptedVideoCall extends VideoCall {
  script: CallScript;
  sessions: ScriptedSession[];
}

function ScriptedVideoView({ isSelfView }: VideoViewProps): ReactElement {
  return <View testID={isSelfView ? 'self-video' : 'remote-video'} />;
}

export function createScriptedVideoCall(): ScriptedVideoCall {
  const script: CallScript = {
    capture: { streamId: 'local', isMicrophoneOn: true, isCameraOn: true },
    isConnectable: true,
  };
  const sessions: ScriptedSession[] = [];
  return {
    script,
    sessions,
    createSession: (_side, listener) => {
      const session = new ScriptedSession(script, listener);
      sessions.push(session);
      return session;
    },
    VideoView: ScriptedVideoView,
  };
}
