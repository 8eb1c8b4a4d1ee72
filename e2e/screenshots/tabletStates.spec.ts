import { createMorningReminder, test } from '../support/callFixtures';
import { advanceDeviceClock, getTabletScreen, pressButton } from '../support/device';
import { expect } from '../support/fixtures';
import { addPhotos, addTrack, waitForSlide } from '../support/media';
import { scheduleMeeting } from '../support/meetings';
import { changeSettings, postMessage } from '../support/messages';
import { sayToTablet } from '../support/voice';
import { captureScreen } from './capture';
import { captureWithButton, LONGEST_REPLY, showHelpBanner } from './tabletSteps';

const LONGEST_NAME = 'Wilhelmina Featherstonehaugh-Montgomery de la Cruz Rodriguez';
const DUE_TIME = '2027-03-01T09:00:00-05:00';

test('the Help banner above each tile', async ({ api, family, tablet, advanceTime }) => {
  await changeSettings(family, { idle_delay_s: 600, slide_interval_s: 60, shuffle: false });
  await addPhotos(api, family, ['Sunset at the lake', 'Our week on Cape Cod']);
  await addTrack(api, family, 'Moon River');
  await showHelpBanner(tablet, advanceTime);

  for (const tile of ['Call family', 'Photos', 'Music', 'Classes', 'Finish setup', 'Talk']) {
    await pressButton(tablet, tile);
    await captureWithButton(tablet, 'Help', `help-banner-${tile.toLowerCase().replace(' ', '-')}`);
    await pressButton(tablet, 'Home');
  }
  await advanceTime(600);
  await waitForSlide(tablet, 'Sunset at the lake');
  await captureScreen(tablet, 'help-banner-slideshow');
});

test('the Help banner above the setup steps', async ({ tablet, advanceTime }) => {
  await showHelpBanner(tablet, advanceTime);
  await pressButton(tablet, 'Finish setup');
  for (const step of ['sound', 'voice', 'alarms', 'pinning', 'safety']) {
    await pressButton(tablet, 'Next');
    await captureScreen(tablet, `help-banner-checklist-${step}`);
  }
});

test('the Help banner above Sunny', async ({ tablet, advanceTime }) => {
  await showHelpBanner(tablet, advanceTime);
  await tablet.evaluate(`window.kinlight.companion.replies.push('${LONGEST_REPLY}')`);
  await sayToTablet(tablet, 'Hey Sunny, I used to grow roses');
  await captureWithButton(tablet, 'Tell me more', 'help-banner-longest-reply');
  await sayToTablet(tablet, 'Hey Sunny, set a timer for five minutes');
  await pressButton(tablet, 'Trivia');
  await captureWithButton(tablet, 'Back', 'help-banner-trivia');
  await pressButton(tablet, 'Back');
  await pressButton(tablet, 'Painting');
  await captureWithButton(tablet, 'Sailboat', 'help-banner-painting-guides');
  await pressButton(tablet, 'Sailboat');
  await captureWithButton(tablet, 'Next step', 'help-banner-painting');
  await advanceTime(5 * 60);
  await captureWithButton(tablet, 'Stop', 'help-banner-timer');
});

test('the Help banner above overlays', async ({ family, phone, tablet, setTime, advanceTime }) => {
  await createMorningReminder(family);
  await showHelpBanner(tablet, advanceTime);
  await postMessage(family, { body: 'I am on my way, Mom. Stay in your chair.' });
  await captureWithButton(tablet, 'Close', 'help-banner-message');
  await pressButton(tablet, 'Close');

  await setTime(DUE_TIME);
  await captureWithButton(tablet, 'Later', 'help-banner-reminder');
  await scheduleMeeting(family, { passcode: 'wrong', starts_at: '2027-03-01T09:03:00-05:00' });
  await setTime('2027-03-01T09:02:00-05:00');
  await captureWithButton(tablet, 'Leave', 'both-banners-meeting');
  await pressButton(phone, "I'm on it");
  await pressButton(phone, 'Call');
  await expect(tablet.getByText('Talking with Dana')).toBeVisible();
  await captureWithButton(tablet, 'Done', 'both-banners-call');
});

test('a tablet at night', async ({ tablet, setTime, advanceTime }) => {
  await setTime('2027-03-02T02:10:00-05:00');
  await getTabletScreen(tablet, 'night').click();
  await expect(tablet.getByText('Tuesday, before dawn')).toBeVisible();
  await captureScreen(tablet, 'night-home');
  await showHelpBanner(tablet, advanceTime);
  await expect(getTabletScreen(tablet, 'night')).toBeVisible();
  await captureWithButton(tablet, "I'm OK", 'help-banner-night');
});

test('an offline free tablet with the longest name', async ({ createFamily, openTablet }) => {
  const family = await createFamily('free');
  const path = `/tablets/${family.tabletId}`;
  await family.owner.request('PATCH', path, { recipient_name: LONGEST_NAME });
  await createMorningReminder(family);
  const tablet = await openTablet(family);
  await expect(tablet.getByText('Blood pressure pill')).toBeVisible();
  await tablet.context().setOffline(true);
  await expect(tablet.getByText('No internet')).toBeVisible();
  await captureScreen(tablet, 'home-free-offline');

  await pressButton(tablet, 'Photos');
  await captureWithButton(tablet, 'Home', 'photos-empty');
  await advanceDeviceClock(tablet, 10 * 60);
  await captureWithButton(tablet, 'Done', 'reminder-longest-name');
});
