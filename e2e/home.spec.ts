import { getTabletScreen, pressButton } from './support/device';
import { expect, test } from './support/fixtures';
import { openTabletPage } from './support/messages';

test('a home message saved on the phone shows on the tablet within 5 seconds @main-flow', async ({
  createFamily,
  openPhone,
  openTablet,
}) => {
  const family = await createFamily('free');
  const [phone, tablet] = await Promise.all([openPhone(family.owner), openTablet(family)]);
  await expect(tablet.getByText('Good morning, Ruth')).toBeVisible();

  await openTabletPage(phone, 'Settings');
  await pressButton(phone, 'Edit the home message');
  await phone.getByRole('textbox', { name: 'Message' }).fill('Lunch with Sam Sunday');
  await pressButton(phone, 'Save');

  await expect(tablet.getByText('Lunch with Sam Sunday')).toBeVisible({ timeout: 5000 });
  await expect(tablet.getByText('From Dana')).toBeVisible();
});

test('the weather follows the unit chosen on the phone', async ({
  createFamily,
  openPhone,
  openTablet,
}) => {
  const family = await createFamily('free');
  const [phone, tablet] = await Promise.all([openPhone(family.owner), openTablet(family)]);
  await expect(tablet.getByText('54° Cloudy')).toBeVisible();

  await openTabletPage(phone, 'Settings');
  await phone.getByRole('radio', { name: 'Celsius' }).click();

  await expect(tablet.getByText('12° Cloudy')).toBeVisible();
});

test('a permission denied on the tablet shows as a warning on the phone', async ({
  createFamily,
  openPhone,
  openTablet,
}) => {
  const family = await createFamily('plus');
  const [phone, tablet] = await Promise.all([openPhone(family.owner), openTablet(family)]);
  await expect(getTabletScreen(tablet, 'home')).toBeVisible();
  await openTabletPage(phone, 'Settings');

  await tablet.evaluate("window.kinlight.device.setPermission('camera', 'denied')");
  // Returning from the system settings resumes the app.
  await tablet.evaluate("document.dispatchEvent(new Event('visibilitychange'))");

  await expect(phone.getByText(/camera isn't allowed/).last()).toBeVisible();
});
