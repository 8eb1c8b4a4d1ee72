import { expect, test } from '../support/fixtures';
import { scheduleMeeting } from '../support/meetings';
import { captureScreen } from './capture';

const LONGEST_TITLE =
  "Grandma Ruth's ninetieth birthday with the cousins from Minneapolis and Montreal";

test('meetings on the phone', async ({ createFamily, openPhone }) => {
  const family = await createFamily('plus');
  const phone = await openPhone(family.owner);
  await phone.getByRole('button', { name: /^Ruth,/ }).click();
  await phone.getByRole('button', { name: /^Meetings/ }).click();
  await expect(phone.getByText('No meetings planned')).toBeVisible();
  await captureScreen(phone, 'meetings-empty');

  await scheduleMeeting(family, { starts_at: '2027-03-07T15:00:00-05:00' });
  await scheduleMeeting(family, { title: LONGEST_TITLE, starts_at: '2027-03-13T11:30:00-05:00' });
  await expect(phone.getByText(LONGEST_TITLE)).toBeVisible();
  await captureScreen(phone, 'meetings');

  await phone.getByText('Sunday family catch-up').click();
  await expect(phone.getByText('Edit meeting')).toBeVisible();
  await captureScreen(phone, 'meeting-form');
});

test('classes and meetings on the tablet', async ({
  createFamily,
  openTablet,
  setTime,
  advanceTime,
}) => {
  const family = await createFamily('plus');
  const tablet = await openTablet(family);
  await tablet.getByRole('button', { name: 'Classes' }).click();
  await expect(tablet.frameLocator('iframe').getByText('Chair yoga')).toBeVisible();
  await captureScreen(tablet, 'classes');

  await scheduleMeeting(family, { title: LONGEST_TITLE, passcode: 'wrong' });
  await setTime('2027-03-01T08:59:00-05:00');
  await expect(tablet.getByText('Joining your meeting')).toBeVisible();
  await captureScreen(tablet, 'meeting-joining');

  await advanceTime(121);
  await expect(tablet.getByText('Meeting could not start')).toBeVisible();
  await captureScreen(tablet, 'meeting-failed');

  await scheduleMeeting(family, { starts_at: '2027-03-01T09:01:00-05:00' });
  await expect(tablet.frameLocator('iframe').getByText('Marcus')).toBeVisible();
  await captureScreen(tablet, 'meeting');
});
