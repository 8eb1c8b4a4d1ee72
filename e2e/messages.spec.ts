import type { Page } from '@playwright/test';

import type { MessagePage } from '@/apis/generated';

import { getTabletScreen, pressButton, readSpokenTexts } from './support/device';
import { expect, PHONE_VIEWPORT, test as base, type TestFamily } from './support/fixtures';
import { chooseFiles, createPictureFile } from './support/media';
import { createVideoFile, openTabletPage, postMessage, sendText } from './support/messages';

const test = base.extend<{ tier: 'free' | 'plus'; family: TestFamily; phone: Page; tablet: Page }>({
  tier: ['plus', { option: true }],
  family: async ({ createFamily, tier }, use) => use(await createFamily(tier)),
  tablet: async ({ family, openTablet }, use) => use(await openTablet(family)),
  phone: async ({ family, openPhone }, use) => {
    const phone = await openPhone(family.owner);
    await openTabletPage(phone, 'Messages');
    await expect(phone.getByRole('heading', { name: 'Say hello' })).toBeVisible();
    await use(phone);
  },
});

test.describe('on the free tier', () => {
  test.use({ tier: 'free' });

  test('a text is read aloud, and a one-tap reply reaches the sender', async ({
    phone,
    tablet,
  }) => {
    await sendText(phone, 'See you at noon');
    await expect(phone.getByText(/· Sent$/)).toBeVisible();
    await expect(tablet.getByText('See you at noon')).toBeVisible();
    await expect
      .poll(() => readSpokenTexts(tablet))
      .toContain('A message from Dana. See you at noon');

    await pressButton(tablet, 'Thank you');

    await expect(phone.getByText('Ruth to Dana')).toBeVisible();
    await expect(phone.getByText(/· Seen$/)).toBeVisible();
    await expect(getTabletScreen(tablet, 'home')).toBeVisible();
  });
});

test('a photo from the gallery shows on the tablet with its caption', async ({ phone, tablet }) => {
  await pressButton(phone, 'Add a photo or video');
  await chooseFiles(phone, 'Choose from gallery', [createPictureFile(1)]);
  await expect(phone.getByText('Photo attached')).toBeVisible();
  await sendText(phone, 'Your lighthouse');

  await expect(tablet.getByText('Your lighthouse')).toBeVisible();
  await expect(tablet.getByAltText('Photo from Dana')).not.toHaveJSProperty('naturalWidth', 0);
});

test('a recorded video plays to its end on the tablet', async ({ phone, tablet }) => {
  await pressButton(phone, 'Add a photo or video');
  await chooseFiles(phone, 'Record a video', [createVideoFile()]);
  await pressButton(phone, 'Send');

  await expect(tablet.getByRole('button', { name: 'Play again' })).toBeVisible();
});

test('messages whose replies were lost are stored once and in order after a restart', async ({
  family,
  phone,
}) => {
  await phone.route('**/messages', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await sendText(phone, 'First');
  await sendText(phone, 'Second');
  await expect(phone.getByText(/^Not sent/).first()).toBeVisible();

  await phone.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.reload();

  const path = `/tablets/${family.tabletId}/messages`;
  const readBodies = async () =>
    (await family.owner.request<MessagePage>('GET', path)).items.map(({ body }) => body);
  await expect.poll(readBodies).toEqual(['Second', 'First']);
});

test('the newest message stays in view when the keyboard shrinks the thread', async ({
  family,
  phone,
}) => {
  for (let index = 1; index <= 15; index += 1) await postMessage(family, { body: `Note ${index}` });
  const newestMessage = phone.getByText('Note 15');
  await expect(newestMessage).toBeInViewport({ ratio: 1 });

  await phone.setViewportSize({ ...PHONE_VIEWPORT, height: PHONE_VIEWPORT.height - 340 });

  await expect(newestMessage).toBeInViewport({ ratio: 1 });
});
