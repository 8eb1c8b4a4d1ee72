import { listMailSubjects, openAlerts } from './support/care';
import { getTabletScreen, pressButton } from './support/device';
import { expect, test } from './support/fixtures';

test('Help reaches the family, and their answer reaches the tablet', async ({
  api,
  createFamily,
  openPhone,
  openTablet,
}) => {
  const family = await createFamily('free');
  const [phone, tablet] = await Promise.all([openPhone(family.owner), openTablet(family)]);

  await pressButton(tablet, 'Help');
  await expect(tablet.getByText('Trying to reach your family')).toBeVisible();
  await expect(phone.getByTestId('help-alert')).toContainText('Ruth asked for help');
  await expect.poll(() => listMailSubjects(api, family.owner)).toEqual(['Ruth is asking for help']);

  await pressButton(phone, "I'm on it");
  await expect(tablet.getByText('Dana has seen this')).toBeVisible();

  await pressButton(tablet, "I'm OK");
  await expect(getTabletScreen(tablet, 'home')).toBeVisible();
  await openAlerts(phone);
  await expect(phone.getByTestId('alert-help')).toContainText(`Ruth said "I'm OK"`);
});

test('Help without a network names the emergency number and keeps retrying', async ({
  createFamily,
  openPhone,
  openTablet,
}) => {
  const family = await createFamily('free');
  const [phone, tablet] = await Promise.all([openPhone(family.owner), openTablet(family)]);
  await expect(tablet.getByText('Ruth')).toBeVisible();

  await tablet.context().setOffline(true);
  await pressButton(tablet, 'Help');
  await expect(tablet.getByText("I can't reach anyone")).toBeVisible();
  await expect(tablet.getByText('Call 911 from a phone.', { exact: true })).toBeVisible();
  await tablet.context().setOffline(false);

  await expect(phone.getByTestId('help-alert')).toBeVisible();
  await expect(tablet.getByText('Trying to reach your family')).toBeVisible();
});

test('Help shrinks to a banner that leaves a reminder in view', async ({
  createFamily,
  openTablet,
  setTime,
}) => {
  const family = await createFamily('free');
  await family.owner.request('POST', `/tablets/${family.tabletId}/reminders`, {
    kind: 'medication',
    title: 'Heart pill',
    time_local: '08:55',
    rrule: 'FREQ=DAILY',
  });
  const tablet = await openTablet(family);
  await expect(tablet.getByText('Heart pill')).toBeVisible();
  await pressButton(tablet, 'Help');
  await expect(getTabletScreen(tablet, 'help')).toBeVisible();

  await setTime('2027-03-01T08:55:00-05:00');

  await expect(getTabletScreen(tablet, 'reminder')).toBeVisible();
  await expect(tablet.getByTestId('help-banner')).toContainText('Trying to reach your family');
});

test('a call placed from the Help alert takes over the tablet', async ({
  createFamily,
  openPhone,
  openTablet,
}) => {
  const family = await createFamily('plus');
  const [phone, tablet] = await Promise.all([openPhone(family.owner), openTablet(family)]);
  await pressButton(tablet, 'Help');

  await pressButton(phone, 'Call now');

  await expect(getTabletScreen(tablet, 'call')).toBeVisible();
  await expect(tablet.getByTestId('help-banner')).toContainText('Dana has seen this');
});
