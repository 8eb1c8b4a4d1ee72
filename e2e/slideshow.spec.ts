import type { Page } from '@playwright/test';

import { advanceDeviceClock, getTabletScreen } from './support/device';
import { expect, test as base, type TestFamily } from './support/fixtures';
import { addPhotos, countCachedPhotos, waitForSlide } from './support/media';

const CAPTIONS = ['The lake', 'Cape Cod', 'The farm'];
const SETTINGS = { idle_delay_s: 60, slide_interval_s: 5, shuffle: false, show_clock: true };

const test = base.extend<{ family: TestFamily; tablet: Page }>({
  family: async ({ api, createFamily }, use) => {
    const family = await createFamily('free');
    await family.owner.request('PATCH', `/tablets/${family.tabletId}/settings`, SETTINGS);
    await family.owner.request('POST', `/tablets/${family.tabletId}/reminders`, {
      kind: 'medication',
      title: 'Blood pressure pill',
      time_local: '09:00',
      rrule: 'FREQ=DAILY',
    });
    await addPhotos(api, family, CAPTIONS);
    await use(family);
  },

  /** On Home, with its photos and reminder on disk. */
  tablet: async ({ family, openTablet }, use) => {
    const tablet = await openTablet(family);
    await expect(tablet.getByText('Blood pressure pill')).toBeVisible();
    await expect.poll(() => countCachedPhotos(tablet)).toBe(CAPTIONS.length);
    await use(tablet);
  },
});

/** Resolves on the first frame in which a second slide is partly transparent over an opaque one. */
async function waitForCrossfade(tablet: Page): Promise<void> {
  await tablet.waitForFunction(() => {
    const [lowerOpacity, upperOpacity = 0] = Array.from(
      document.querySelectorAll('[data-testid=photo-slide]'),
      (slide) => Number(getComputedStyle(slide).opacity),
    );
    return lowerOpacity === 1 && upperOpacity > 0 && upperOpacity < 1;
  });
}

test('an idle tablet crossfades through its photos, with the clock @main-flow', async ({
  tablet,
  advanceTime,
}) => {
  await advanceTime(60);

  await waitForSlide(tablet, 'The lake');
  await expect(tablet.getByTestId('slideshow-clock')).toContainText(/8:5\dAMMonday morning/);
  await waitForCrossfade(tablet);
  await waitForSlide(tablet, 'Cape Cod');
  await waitForSlide(tablet, 'The farm');
});

test('the clock leaves the slideshow when the caregiver turns it off', async ({
  family,
  tablet,
  advanceTime,
}) => {
  await advanceTime(60);
  await expect(tablet.getByTestId('slideshow-clock')).toBeVisible();

  await family.owner.request('PATCH', `/tablets/${family.tabletId}/settings`, {
    show_clock: false,
  });

  await expect(tablet.getByTestId('slideshow-clock')).toBeHidden();
  await expect(getTabletScreen(tablet, 'slideshow')).toBeVisible();
});

test('a touch returns to Home without pressing the tile beneath it', async ({
  tablet,
  advanceTime,
}) => {
  const helpTile = await tablet.getByRole('button', { name: 'Help' }).boundingBox();
  await advanceTime(60);
  await waitForSlide(tablet, 'The lake');

  await tablet.mouse.click((helpTile?.x ?? 0) + 50, (helpTile?.y ?? 0) + 50, { delay: 300 });

  await expect(getTabletScreen(tablet, 'home')).toBeVisible();
});

test('an offline tablet runs its slideshow under the banner, and still reminds @main-flow', async ({
  tablet,
}) => {
  await tablet.context().setOffline(true);
  await expect(tablet.getByText(/No internet/)).toBeVisible();

  await advanceDeviceClock(tablet, 60);
  await waitForSlide(tablet, 'The lake');
  await waitForSlide(tablet, 'Cape Cod');
  await expect(tablet.getByText(/No internet/)).toBeVisible();

  await advanceDeviceClock(tablet, 9 * 60);
  await expect(getTabletScreen(tablet, 'reminder')).toContainText('Blood pressure pill');
});

test('a cold start without the server reaches Home, photos and reminders', async ({
  api,
  tablet,
}) => {
  await tablet.route(`${api.url}/**`, (route) => route.abort('internetdisconnected'));
  await tablet.routeWebSocket(/socket\.io/, (socket) => socket.close());

  await tablet.reload();

  await expect(getTabletScreen(tablet, 'home')).toContainText('Ruth');
  await tablet.getByRole('button', { name: 'Photos' }).click();
  await waitForSlide(tablet, 'The lake');
  await advanceDeviceClock(tablet, 10 * 60);
  await expect(getTabletScreen(tablet, 'reminder')).toContainText('Blood pressure pill');
});
