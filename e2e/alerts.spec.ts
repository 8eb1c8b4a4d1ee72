import { ApiServer } from './support/apiServer';
import { listMailSubjects, openAlerts } from './support/care';
import { getTabletScreen, pressButton } from './support/device';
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

  // The last step is short, so that a health check running across it sees no server outage.
  await advanceTime(14.5 * 60);
  await advanceTime(30);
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

test.describe('after the server was down for an hour', () => {
  test.use({
    api: async ({}, use, { parallelIndex }) => {
      const api = await ApiServer.launch({ databaseSuffix: `alerts_${parallelIndex}` });
      // A restart returns the server to the real time.
      await api.request('POST', '/dev/clock', { advance_s: -60 * 60 });
      await use(api);
      await api.stop();
    },
  });

  test('only a tablet that stays silent is reported offline', async ({
    advanceTime,
    api,
    createFamily,
    openTablet,
  }) => {
    const [connected, silent] = await Promise.all([createFamily('free'), createFamily('free')]);
    const tablet = await openTablet(connected);
    await expect
      .poll(() => connected.owner.request('GET', `/tablets/${connected.tabletId}`))
      .toMatchObject({ is_online: true });
    const batteryAlertPage = { items: [{ kind: 'battery_low' }] };

    await api.stop();
    await api.start();
    // The battery alert shows that the tablet is back, and that the health check has run since.
    await tablet.evaluate('window.kinlight.device.setBattery({ percent: 12, isCharging: false })');
    await expect
      .poll(() => connected.owner.request('GET', '/alerts'), { timeout: 40_000 })
      .toMatchObject(batteryAlertPage);
    expect(await silent.owner.request('GET', '/alerts')).toMatchObject({ items: [] });
    // Moving the dev clock ends the period that tablets get to reconnect.
    await advanceTime(30);

    await expect
      .poll(() => listMailSubjects(api, silent.owner))
      .toEqual(["Ruth's tablet is offline"]);
    expect(await connected.owner.request('GET', '/alerts')).toMatchObject(batteryAlertPage);
  });
});
