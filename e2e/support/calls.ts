import { expect, type Page } from '@playwright/test';

/** What `recordWebRtcActivity` keeps in the page, as `window.webRtc`. */
interface WebRtcRecord {
  connections: RTCPeerConnection[];
  capturedTracks: MediaStreamTrack[];
  /** Epoch milliseconds at which each track was given to a sender. */
  attachTimes: number[];
}

declare const webRtc: WebRtcRecord;

/** Observes the page's use of WebRTC. `iceTransportPolicy: 'relay'` forbids direct routes. */
export async function recordWebRtcActivity(
  page: Page,
  iceTransportPolicy: RTCIceTransportPolicy = 'all',
): Promise<void> {
  await page.evaluate((policy) => {
    const record: WebRtcRecord = { connections: [], capturedTracks: [], attachTimes: [] };
    Object.assign(window, { webRtc: record });
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super({ ...configuration, iceTransportPolicy: policy });
        record.connections.push(this);
      }
    };
    const { replaceTrack } = RTCRtpSender.prototype;
    RTCRtpSender.prototype.replaceTrack = function (track) {
      record.attachTimes.push(Date.now());
      return replaceTrack.call(this, track);
    };
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      record.capturedTracks.push(...stream.getTracks());
      return stream;
    };
  }, iceTransportPolicy);
}

/** Returns the statistics of `type` from the page's newest connection. */
export function readStats(page: Page, type: RTCStatsType): Promise<Record<string, unknown>[]> {
  return page.evaluate(async (statsType) => {
    const entries: Record<string, unknown>[] = [];
    (await webRtc.connections.at(-1)?.getStats())?.forEach((entry) => entries.push(entry));
    return entries.filter((entry) => entry.type === statsType);
  }, type);
}

async function sumInboundStats(page: Page, kind: string, field: string): Promise<number> {
  const entries = (await readStats(page, 'inbound-rtp')).filter((entry) => entry.kind === kind);
  return entries.reduce((sum, entry) => sum + Number(entry[field] ?? 0), 0);
}

/** Waits until each page has decoded new video frames, received new audio, and shows the video. */
export async function expectMediaBothWays(...pages: [Page, Page]): Promise<void> {
  for (const page of pages) {
    for (const [kind, field] of [
      ['video', 'framesDecoded'],
      ['audio', 'packetsReceived'],
    ] as const) {
      const initialCount = await sumInboundStats(page, kind, field);
      await expect.poll(() => sumInboundStats(page, kind, field)).toBeGreaterThan(initialCount + 5);
    }
    await expect(page.getByTestId('remote-video')).not.toHaveJSProperty('videoWidth', 0);
  }
}

export function readAttachTimes(page: Page): Promise<number[]> {
  return page.evaluate(() => webRtc.attachTimes);
}

export async function expectDevicesReleased(page: Page): Promise<void> {
  const countOpenResources = () =>
    page.evaluate(
      () =>
        webRtc.capturedTracks.filter(({ readyState }) => readyState === 'live').length +
        webRtc.connections.filter(({ signalingState }) => signalingState !== 'closed').length,
    );
  await expect.poll(countOpenResources).toBe(0);
}
