import type { PeerConnection } from './platform';

const FIRST_MEDIA_POLL_INTERVAL_MS = 100;
const POLL_INTERVAL_MS = 1000;
const STALLED_POLL_COUNT = 3;

type StatsSource = Pick<PeerConnection<unknown>, 'getStats'>;

async function readBytesReceived(connection: StatsSource, statsType: string): Promise<number> {
  let byteCount = 0;
  // getStats rejects on a connection that is closing, which counts as nothing received.
  const report = await connection.getStats().catch(() => undefined);
  report?.forEach((entry) => {
    if (entry.type === statsType) byteCount += entry.bytesReceived ?? 0;
  });
  return byteCount;
}

/**
 * Reports when media starts, stalls and resumes, and returns a function that stops the monitor.
 *
 * Track and connection events fire before any media arrives, so this reads the statistics. The
 * start needs RTP payload. After that, transport bytes count, because they include the RTCP that
 * a party with its microphone and camera off still sends.
 */
export function monitorMediaFlow(
  connection: StatsSource,
  onFlowChange: (isFlowing: boolean) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let previousByteCount = 0;
  let idlePollCount = 0;

  async function pollForFirstMedia(): Promise<void> {
    const hasMedia = (await readBytesReceived(connection, 'inbound-rtp')) > 0;
    if (isStopped) return;
    timer = hasMedia
      ? setTimeout(pollForStall, POLL_INTERVAL_MS)
      : setTimeout(pollForFirstMedia, FIRST_MEDIA_POLL_INTERVAL_MS);
    if (hasMedia) onFlowChange(true);
  }

  async function pollForStall(): Promise<void> {
    const byteCount = await readBytesReceived(connection, 'transport');
    if (isStopped) return;
    const wasFlowing = idlePollCount < STALLED_POLL_COUNT;
    idlePollCount = byteCount > previousByteCount ? 0 : idlePollCount + 1;
    previousByteCount = byteCount;
    timer = setTimeout(pollForStall, POLL_INTERVAL_MS);
    const isFlowing = idlePollCount < STALLED_POLL_COUNT;
    if (isFlowing !== wasFlowing) onFlowChange(isFlowing);
  }

  void pollForFirstMedia();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
