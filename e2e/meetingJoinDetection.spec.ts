import { expect, test, type Page } from '@playwright/test';

import { JOIN_DETECTION_SCRIPT, JOINED_MESSAGE } from '../src/domain/meetings/pageScripts';

/** Opens a page that plays the camera, directly or through a peer connection, and runs the script. */
async function openMeetingPage(page: Page, source: 'camera' | 'peer') {
  await page.route('**/meeting', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<video autoplay muted></video>' }),
  );
  await page.goto('/meeting');
  await page.evaluate(async (isRemote) => {
    const video = document.querySelector('video')!;
    const camera = await navigator.mediaDevices.getUserMedia({ video: true });
    if (!isRemote) return void (video.srcObject = camera);
    const [sender, receiver] = [new RTCPeerConnection(), new RTCPeerConnection()];
    sender.onicecandidate = ({ candidate }) => void receiver.addIceCandidate(candidate);
    receiver.ontrack = ({ track }) => void (video.srcObject = new MediaStream([track]));
    sender.addTrack(camera.getVideoTracks()[0]!);
    await sender.setLocalDescription();
    await receiver.setRemoteDescription(sender.localDescription!);
    await receiver.setLocalDescription();
    await sender.setRemoteDescription(receiver.localDescription!);
  }, source === 'peer');
  await page.evaluate(
    'window.messages = []; window.ReactNativeWebView = { postMessage: (message) => messages.push(message) }',
  );
  await page.evaluate(JOIN_DETECTION_SCRIPT);
}

test("another participant's video counts as joined", async ({ page }) => {
  await openMeetingPage(page, 'peer');

  await expect.poll(() => page.evaluate('window.messages')).toEqual([JOINED_MESSAGE]);
});

test('a camera preview does not count as joined', async ({ page }) => {
  await openMeetingPage(page, 'camera');

  await page.waitForFunction("document.querySelector('video').currentTime > 2");

  expect(await page.evaluate('window.messages')).toEqual([]);
});
