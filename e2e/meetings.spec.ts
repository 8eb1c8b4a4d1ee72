import { getTabletScreen } from './support/device';
import { expect, test } from './support/fixtures';
import { scheduleMeeting } from './support/meetings';

const OPEN_TIME = '2027-03-01T08:59:00-05:00';

test('a pasted invitation makes the tablet join one minute early', async ({
  createFamily,
  openPhone,
  openTablet,
  setTime,
}) => {
  const family = await createFamily('plus');
  const [phone, tablet] = await Promise.all([openPhone(family.owner), openTablet(family)]);
  await phone.getByRole('button', { name: /^Ruth,/ }).click();
  await phone.getByRole('button', { name: /^Meetings/ }).click();
  await phone.getByRole('button', { name: 'Add a meeting' }).click();
  await phone
    .getByLabel('Paste the invitation')
    .fill('Topic: Catch-up\nMeeting ID: 823 4567 8901\nPasscode: garden');
  await phone.getByLabel('Date', { exact: true }).fill('2027-03-01');
  await phone.getByLabel('Time', { exact: true }).fill('09:00');
  await phone.getByRole('button', { name: 'Save meeting' }).click();
  await expect(phone.getByRole('button', { name: 'Catch-up, Today, 9:00 AM' })).toBeVisible();

  await setTime(OPEN_TIME);

  await expect(tablet.frameLocator('iframe').getByText('meeting 82345678901')).toBeVisible();
  await expect(phone.getByRole('button', { name: /^Catch-up.*Joined/ })).toBeVisible();
});

test('a meeting that is not joined in two minutes alerts the caregiver', async ({
  createFamily,
  openPhone,
  openTablet,
  setTime,
  advanceTime,
}) => {
  const family = await createFamily('plus');
  await scheduleMeeting(family, { passcode: 'wrong' });
  await setTime(OPEN_TIME);
  const [phone, tablet] = await Promise.all([openPhone(family.owner), openTablet(family)]);
  await expect(tablet.getByText('Joining your meeting')).toBeVisible();

  await advanceTime(121);

  await expect(tablet.getByText('Meeting could not start')).toBeVisible();
  await expect(phone.getByText('Meeting could not start')).toBeVisible();
});

test('a meeting that was left stays closed after a restart', async ({
  createFamily,
  openTablet,
  setTime,
}) => {
  const family = await createFamily('plus');
  await scheduleMeeting(family);
  await setTime(OPEN_TIME);
  const tablet = await openTablet(family);
  await tablet.getByRole('button', { name: 'Leave' }).click();
  await expect(getTabletScreen(tablet, 'home')).toBeVisible();

  await tablet.reload();

  await expect(getTabletScreen(tablet, 'home')).toBeVisible();
});

test('the tablet returns Home when the meeting is over', async ({
  createFamily,
  openTablet,
  setTime,
}) => {
  const family = await createFamily('plus');
  await scheduleMeeting(family);
  await setTime(OPEN_TIME);
  const tablet = await openTablet(family);
  await expect(getTabletScreen(tablet, 'meeting')).toBeVisible();

  await setTime('2027-03-01T10:00:00-05:00');

  await expect(getTabletScreen(tablet, 'home')).toBeVisible();
});

test("Classes shows the provider's schedule", async ({ createFamily, openTablet }) => {
  const tablet = await openTablet(await createFamily('plus'));

  await tablet.getByRole('button', { name: 'Classes' }).click();

  await expect(tablet.frameLocator('iframe').getByText('Chair yoga')).toBeVisible();
});
