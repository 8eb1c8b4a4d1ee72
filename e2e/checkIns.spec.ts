import { CHECK_IN_TIME, openAlerts, openCheckIns, scheduleCheckIn } from './support/care';
import { getTabletScreen, pressButton } from './support/device';
import { expect, test } from './support/fixtures';
import { sayToTablet } from './support/voice';

test('mood 4 and pain 2 appear in the day view and the chart @main-flow', async ({
  createFamily,
  openPhone,
  openTablet,
  setTime,
}) => {
  const family = await createFamily('plus');
  await scheduleCheckIn(family, ['mood', 'pain']);
  const [phone, tablet] = await Promise.all([openPhone(family.owner), openTablet(family)]);
  await openCheckIns(phone);
  await expect(phone.getByText('No recent check-ins')).toBeVisible();

  await setTime(CHECK_IN_TIME);
  await pressButton(tablet, 'Good');
  await pressButton(tablet, 'A little');

  await expect(phone.getByLabel('Mood: Good')).toBeVisible();
  await expect(phone.getByLabel('Pain: 2 of 10')).toBeVisible();
  await expect(phone.getByRole('img', { name: 'March 1: mood Good, pain 2 of 10' })).toBeVisible();
  await expect(getTabletScreen(tablet, 'home')).toBeVisible();
});

test('a spoken pain score of 7 alerts the caregiver', async ({
  createFamily,
  openPhone,
  openTablet,
  setTime,
}) => {
  const family = await createFamily('plus');
  await scheduleCheckIn(family, ['pain']);
  const [phone, tablet] = await Promise.all([openPhone(family.owner), openTablet(family)]);
  await openAlerts(phone);

  await setTime(CHECK_IN_TIME);
  await expect(tablet.getByText('Tap a face, or say it')).toBeVisible();
  await sayToTablet(tablet, 'about a seven');

  await expect(phone.getByTestId('alert-check_in_concern')).toContainText('Pain 7 of 10');
});

test('a partial answer given offline arrives when the network returns', async ({
  createFamily,
  openPhone,
  openTablet,
  setTime,
}) => {
  const family = await createFamily('plus');
  await scheduleCheckIn(family, ['mood', 'pain']);
  const [phone, tablet] = await Promise.all([openPhone(family.owner), openTablet(family)]);
  await openCheckIns(phone);
  await setTime(CHECK_IN_TIME);
  await expect(getTabletScreen(tablet, 'checkIn')).toBeVisible();

  await tablet.context().setOffline(true);
  await pressButton(tablet, 'Okay');
  await expect(tablet.getByText('How much pain do you have?')).toBeVisible();
  await tablet.context().setOffline(false);

  await expect(phone.getByLabel('Mood: Okay')).toBeVisible();
  await expect(phone.getByLabel('Pain: No answer')).toBeVisible();
});
