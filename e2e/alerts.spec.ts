import { listMailSubjects, openAlerts, pressButton } from './support/care';
import { getTabletScreen } from './support/device';
import { expect, test } from './support/fixtures';

test('a low battery raises an alert that plugging in resolves', async ({
  createFamily,
  openPhone,
  openTablet,
}) => {
  const family = await createFamily('free');
  const [phone, tablet] = await Promise.all([openPhone(family.owner), openTablet(family)]);
  await openAlerts(phone);
  await expect(getTabletScreen(tablet, 'home')).toBeVisible();
  const alert = phone.getByTestId('alert-battery_low');

  await tablet.evaluate('window.kinlight.device.setBattery({ percent: 12, isCharging: false })');
  await expect(alert).toContainText('12% and not charging');
  await tablet.evaluate('window.kinlight.device.setBattery({ percent: 12, isCharging: true })');

  await expect(alert).toContainText('back on power');
});

test('a silent tablet raises an alert that its return resolves', async ({
  advanceTime,
  createFamily,
  openPhone,
  openTablet,
}) => {
  const family = await createFamily('free');
  const phone = await openPhone(family.owner);
  await openAlerts(phone);
  const alert = phone.getByTestId('alert-tablet_offline');

  await advanceTime(15 * 60);
  await expect(alert).toContainText('Tablet offline');
  await openTablet(family);

  await expect(alert).toContainText('back online');
});

test('a test alert arrives by e-mail', async ({ api, createFamily, openPhone }) => {
  const { owner } = await createFamily('free');
  const phone = await openPhone(owner);
  await openAlerts(phone);
  await pressButton(phone, 'Alert settings');

  await pressButton(phone, 'Send a test alert');

  await expect.poll(() => listMailSubjects(api, owner)).toEqual(["Test alert for Ruth's tablet"]);
});
