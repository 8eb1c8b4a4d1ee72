import type { TrackRead } from '@/apis/generated';

import { createMorningReminder, test } from '../support/callFixtures';
import { advanceDeviceClock, getButton, pressButton } from '../support/device';
import { expect } from '../support/fixtures';
import { addPhotos, addTrack, createPictureFile, uploadFile, waitForSlide } from '../support/media';
import { changeSettings, postMessage } from '../support/messages';
import { captureWithButton, captureWithText, showHelpBanner } from './tabletSteps';

test('Classes while it loads and after it fails', async ({ tablet }) => {
  await tablet.route(
    () => true,
    (route) => (route.request().isNavigationRequest() ? undefined : route.fallback()),
  );
  await pressButton(tablet, 'Classes');
  await captureWithText(tablet, 'Opening classes', 'classes-loading');
  await tablet.evaluate('setInterval(() => window.kinlight.page.failLoad(), 10)');
  await captureWithText(tablet, "Classes aren't available", 'classes-failed');
});

test('a screen that fails to render', async ({ tablet }) => {
  await tablet.evaluate(() => {
    const createElement = document.createElement.bind(document);
    const createElementExceptFrame = (tagName: string) => {
      if (tagName === 'iframe') throw new Error('Simulated render error for tagName iframe');
      return createElement(tagName);
    };
    Object.assign(document, { createElement: createElementExceptFrame });
  });
  await pressButton(tablet, 'Classes');
  await captureWithText(tablet, "You don't need to do anything", 'render-error');
});

test('Music that fails or is removed while open', async ({ api, family, tablet }) => {
  await addTrack(api, family, 'Moon River');
  await tablet.route(`${api.url}/media/**`, (route) => route.abort());
  await pressButton(tablet, 'Music');
  await captureWithText(tablet, "The music isn't playing", 'music-failed');

  const path = `/tablets/${family.tabletId}/tracks`;
  const [track] = await family.owner.request<TrackRead[]>('GET', path);
  await family.owner.request('DELETE', `${path}/${track?.id}`);
  await captureWithText(tablet, 'No music yet', 'music-empty');
});

test('Call family when Plus ends while it is open', async ({ api, family, tablet }) => {
  await pressButton(tablet, 'Call family');
  await api.request('POST', `/dev/tablets/${family.tabletId}/tier`, { tier: 'free' });
  await captureWithText(tablet, 'No one to call yet', 'call-family-empty');
});

test('a photo message that fails, and an offline reply', async ({ api, family, tablet }) => {
  const media_key = await uploadFile(api, family, createPictureFile(1));
  await tablet.route(`${api.url}/media/**`, (route) => route.abort());
  await postMessage(family, { kind: 'photo', media_key, body: 'We made it to your lighthouse!' });
  await expect(tablet.getByText("isn't ready")).toBeVisible();
  await captureWithButton(tablet, 'Close', 'message-failed');
  await tablet.context().setOffline(true);
  await pressButton(tablet, 'Thank you');
  await captureWithText(tablet, 'when the internet is back', 'message-replied-offline');
});

test('a Help request that nobody answers', async ({ tablet, advanceTime }) => {
  await showHelpBanner(tablet, advanceTime);
  await advanceTime(30 * 60);
  await captureWithText(tablet, 'Nobody has answered yet', 'help-banner-unanswered');
});

test('a reminder after its last snooze', async ({ family, tablet, advanceTime }) => {
  await createMorningReminder(family);
  for (let snoozeCount = 0; snoozeCount < 3; snoozeCount += 1) {
    await advanceTime(10 * 60 + 5);
    await pressButton(tablet, 'Later');
    await expect(getButton(tablet, 'Done')).toBeHidden();
  }
  await advanceTime(10 * 60 + 5);
  await captureWithButton(tablet, 'Done', 'reminder-last-snooze');
});

test('paused reminders and a low battery', async ({ api, family, tablet }) => {
  await changeSettings(family, { idle_delay_s: 600, show_clock: false });
  await addPhotos(api, family, ['Sunset at the lake']);
  await family.owner.request('PUT', `/tablets/${family.tabletId}/reminder-pause`, {
    resume_date: '2027-03-10',
  });
  await tablet.evaluate('window.kinlight.device.setBattery({ percent: 9, isCharging: false })');
  await captureWithText(tablet, 'Reminders are paused', 'home-paused');
  await tablet.context().setOffline(true);
  await advanceDeviceClock(tablet, 600);
  await waitForSlide(tablet, 'Sunset at the lake');
  await captureWithText(tablet, 'Please plug me in', 'slideshow-battery');
});

test('setup on an iPad with nothing allowed yet', async ({ tablet }) => {
  await tablet.evaluate(`{
    const { device, microphone } = window.kinlight;
    device.operatingSystem = 'ios';
    for (const kind of Object.keys(device.permissions)) device.setPermission(kind, 'denied');
    microphone.voiceMode = 'language_missing';
  }`);
  await pressButton(tablet, 'Finish setup');
  await pressButton(tablet, 'Camera on');
  await captureWithButton(tablet, 'Allow microphone', 'checklist-permissions-denied');
  await pressButton(tablet, 'Next');
  await pressButton(tablet, 'Next');
  await captureWithButton(tablet, 'Download', 'checklist-voice-download');
  await pressButton(tablet, 'Next');
  await captureWithText(tablet, 'Start Guided Access', 'checklist-guided-access');
});

test('Sunny by tap only', async ({ family, tablet }) => {
  await changeSettings(family, { wake_enabled: false });
  await pressButton(tablet, 'Talk');
  await captureWithText(tablet, 'Ready', 'sunny-tap-only');
});

test('pairing while the server is slow or busy', async ({ api, openTablet }) => {
  const tablet = await openTablet();
  await tablet.route(`${api.url}/pairings`, () => undefined);
  await pressButton(tablet, 'Set up this tablet');
  await captureWithText(tablet, 'Getting a code', 'pairing-loading');
  await tablet.route(`${api.url}/pairings`, (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited', detail: 'Too many pairings' } }),
  );
  await tablet.reload();
  await captureWithText(tablet, 'Kinlight is busy', 'pairing-busy');
});
