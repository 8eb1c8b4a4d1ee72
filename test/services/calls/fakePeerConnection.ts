import type {
  IceCandidate,
  MediaTrack,
  PeerConnection,
  StatsEntry,
  Transceiver,
} from '@/services/calls/platform';

export function createFakeTrack(kind: string): MediaTrack {
  return { kind, enabled: true, applyConstraints: jest.fn(async () => undefined) };
}

function createTransceiver(kind: string, direction: string): Transceiver<MediaTrack> {
  const sender = {
    track: null as MediaTrack | null,
    async replaceTrack(track: MediaTrack) {
      sender.track = track;
    },
  };
  return { direction, sender, receiver: { track: createFakeTrack(kind) } };
}

/** Follows the WebRTC specification's signaling states and its errors for misordered calls. */
export class FakePeerConnection implements PeerConnection<MediaTrack> {
  connectionState = 'new';
  signalingState = 'stable';
  remoteSdp: string | null = null;
  addedCandidates: string[] = [];
  stats: StatsEntry[] = [];
  emitCandidate: (event: { candidate: IceCandidate | null }) => void = () => undefined;
  private transceivers: Transceiver<MediaTrack>[] = [];

  addEventListener(_type: string, listener: typeof this.emitCandidate) {
    this.emitCandidate = listener;
  }

  addTransceiver(kind: string, { direction }: { direction: string }) {
    this.transceivers.push(createTransceiver(kind, direction));
  }

  getTransceivers() {
    return this.transceivers;
  }

  getSentKinds() {
    return this.transceivers.flatMap(({ sender }) => sender.track?.kind ?? []);
  }

  async createOffer({ iceRestart }: { iceRestart: boolean }) {
    return { sdp: iceRestart ? 'restart offer' : 'first offer' };
  }

  async createAnswer() {
    return { sdp: this.transceivers.map(({ direction }) => direction).join() };
  }

  async setLocalDescription({ type }: { type: string }) {
    this.signalingState = type === 'offer' ? 'have-local-offer' : 'stable';
  }

  async setRemoteDescription({ type, sdp }: { type: string; sdp: string }) {
    if (type === 'answer' && this.signalingState === 'stable') throw new Error('InvalidStateError');
    if (this.transceivers.length === 0) {
      this.transceivers = ['audio', 'video'].map((kind) => createTransceiver(kind, 'recvonly'));
    }
    this.remoteSdp = sdp;
    this.signalingState = type === 'offer' ? 'have-remote-offer' : 'stable';
  }

  async addIceCandidate({ candidate }: IceCandidate) {
    if (this.remoteSdp === null) throw new Error('InvalidStateError');
    if (candidate === 'malformed') throw new Error('OperationError');
    this.addedCandidates.push(candidate);
  }

  async getStats() {
    return this.stats;
  }

  close() {
    this.connectionState = 'closed';
  }
}
