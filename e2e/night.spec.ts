import type { Page } from '@playwright/test';

import { getTabletScreen, readSpokenTexts } from './support/device';
import { expect, test as base, type TestFamily } from './support/fixtures';
import { changeSettings, postMessage } from './support/messages';

const test = base.extend<{ family: TestFamily; tablet: Page }>({
  family: async ({ createFamily }, use) => {
    const family = await createFamily('plus');
    await changeSettings(family, { night_start: '21:00', night_end: '07:00' });
    await use(family);
  },
  tablet: async ({ family, openTablet, setTime }, use) => {
    await setTime('2027-03-01T23:00:00-05:00');
    // The device's own zone is hours away from night, which must not matter.
    const tablet = await openTablet(family, { timezoneId: 'Asia/Tokyo' });
    await expect(getTabletScreen(tablet, 'night')).toBeVisible();
    await use(tablet);
  },
});

function isDimmed(tablet: Page): Promise<boolean> {
  return tablet.evaluate('window.kinlight.device.isDimmed');
}

test('at 11 PM the screen is black and dimmed, with a clock @main-flow', async ({ tablet }) => {
  await expect(tablet.getByTestId('night-page')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
  await expect(tablet.getByText(/^11:0\d PM$/)).toBeVisible();
  await expect.poll(() => isDimmed(tablet)).toBe(true);
});

test('a touch at night shows Home for one minute', async ({ tablet, advanceTime }) => {
  await tablet.getByText('Time to rest').click();
  await expect(getTabletScreen(tablet, 'home')).toBeVisible();
  await expect.poll(() => isDimmed(tablet)).toBe(false);

  await advanceTime(61);

  await expect(getTabletScreen(tablet, 'night')).toBeVisible();
});

test('Help starts with one touch at night', async ({ tablet }) => {
  await tablet.getByRole('button', { name: 'Help' }).click();

  await expect(getTabletScreen(tablet, 'helpCountdown')).toBeVisible();
});

test('a message sent at night waits for morning', async ({ family, tablet, setTime }) => {
  const inboxReply = tablet.waitForResponse(
    async (reply) => reply.url().endsWith('/inbox') && (await reply.text()).includes('Sleep well'),
  );
  await postMessage(family, { body: 'Sleep well' });
  await inboxReply;
  await setTime('2027-03-02T06:50:00-05:00');
  await expect(tablet.getByText(/^6:5\d AM$/)).toBeVisible();
  expect(await readSpokenTexts(tablet)).toEqual([]);

  await setTime('2027-03-02T07:00:00-05:00');

  await expect(tablet.getByText('Sleep well')).toBeVisible();
});
