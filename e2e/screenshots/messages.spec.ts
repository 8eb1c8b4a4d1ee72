import { getTabletScreen, pressButton } from '../support/device';
import { expect, test } from '../support/fixtures';
import { chooseFiles, createPictureFile, uploadFile } from '../support/media';
import { createVideoFile, openTabletPage, postMessage, sendText } from '../support/messages';
import { captureScreen } from './capture';

const LONGEST_BODY = 'We had a wonderful weekend at the lake and everyone asked after you. '
  .repeat(8)
  .slice(0, 500);

test('messages', async ({ api, createFamily, openPhone, openTablet }) => {
  const family = await createFamily('plus');
  const [phone, tablet] = await Promise.all([openPhone(family.owner), openTablet(family)]);
  const waitForButtons = () =>
    expect(tablet.getByRole('button', { name: 'Thank you' })).toBeEnabled();
  await openTabletPage(phone, 'Messages');
  await expect(phone.getByRole('heading', { name: 'Say hello' })).toBeVisible();
  await captureScreen(phone, 'messages-empty');

  await sendText(phone, "Good morning, Mom! I'll call after work.");
  await waitForButtons();
  await captureScreen(tablet, 'message-text');
  await pressButton(tablet, 'Send love');
  await expect(getTabletScreen(tablet, 'home')).toBeVisible();

  await pressButton(phone, 'Add a photo or video');
  await captureScreen(phone, 'messages-attach');
  await chooseFiles(phone, 'Choose from gallery', [createPictureFile(1)]);
  await expect(phone.getByText('Photo attached')).toBeVisible();
  await captureScreen(phone, 'messages-attached');
  await sendText(phone, 'We made it to your lighthouse!');
  await waitForButtons();
  await captureScreen(tablet, 'message-photo');
  await pressButton(tablet, 'Thank you');
  await expect(getTabletScreen(tablet, 'home')).toBeVisible();
  await captureScreen(phone, 'messages');

  await phone.getByRole('button', { name: /^A photo from Dana/ }).click();
  await captureScreen(phone, 'messages-photo');
  await phone.keyboard.press('Escape');

  const media_key = await uploadFile(api, family, createVideoFile());
  await postMessage(family, { kind: 'video', media_key, body: LONGEST_BODY });
  await pressButton(tablet, 'Close');
  await pressButton(tablet, 'Messages');
  await expect(tablet.getByRole('button', { name: 'Play again' })).toBeVisible({ timeout: 90_000 });
  await captureScreen(tablet, 'message-longest');

  await postMessage(family, { body: LONGEST_BODY });
  await expect(tablet.getByRole('button', { name: 'Close' })).toBeEnabled();
  await captureScreen(tablet, 'message-longest-text');

  await phone.context().setOffline(true);
  await sendText(phone, 'On my way');
  await expect(phone.getByText(/^Not sent/)).toBeVisible();
  await phone.getByRole('textbox', { name: 'Message' }).fill(`${LONGEST_BODY} and more`);
  await captureScreen(phone, 'messages-not-sent');
});
