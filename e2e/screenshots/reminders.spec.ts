import { getButton, getTabletScreen } from '../support/device';
import { expect } from '../support/fixtures';
import { DUE_TIME, getReminderRow, test } from '../support/reminders';
import { captureScreen } from './capture';
import { showHelpBanner } from './tabletSteps';

const LONGEST_TITLE =
  'Hydrochlorothiazide and metoprolol, one of each, from the blue Monday organizer!';
const LONGEST_SPEAK_TEXT =
  'Take them sitting down at the kitchen table, with a whole glass of water and something to eat. ' +
  'The organizer is on the shelf beside the kettle, where Marcus left it on Sunday. If you feel ' +
  'dizzy afterwards, stay in your chair and press the Help button, and one of us will call you soon.';

test('reminders on the tablet', async ({ addReminder, openSyncedTablet, setTime, advanceTime }) => {
  await addReminder({ speak_text: 'The small white one, with a glass of water.' });
  await addReminder({ kind: 'routine', title: LONGEST_TITLE, speak_text: LONGEST_SPEAK_TEXT });
  const tablet = await openSyncedTablet();
  await setTime(DUE_TIME);
  await expect(getButton(tablet, 'Done')).toBeEnabled();
  await captureScreen(tablet, 'reminder');

  await getButton(tablet, 'Done').click();
  await expect(getTabletScreen(tablet, 'reminder')).toContainText('2 of 2');
  await expect(getButton(tablet, 'Done')).toBeEnabled();
  await captureScreen(tablet, 'reminder-longest');
  await showHelpBanner(tablet, advanceTime);
  await captureScreen(tablet, 'help-banner-reminder-longest');
});

test('reminders on the phone', async ({
  addReminder,
  openReminders,
  openSyncedTablet,
  setTime,
}) => {
  const phone = await openReminders();
  await expect(phone.getByText('Ruth has no reminders today.')).toBeVisible();
  await captureScreen(phone, 'reminders-empty');

  await addReminder();
  await addReminder({ kind: 'routine', title: 'Glass of water', time_local: '09:20' });
  await addReminder({ kind: 'appointment', title: 'Eye doctor', time_local: '14:30' });
  const rrule = 'FREQ=WEEKLY;BYDAY=MO,WE,FR;UNTIL=20270401';
  await addReminder({ title: LONGEST_TITLE, time_local: '19:00', rrule });
  const tablet = await openSyncedTablet();
  await setTime('2027-03-01T09:02:00-05:00');
  await getButton(tablet, 'Done').click();
  await expect(getReminderRow(phone)).toContainText('Done');
  await setTime('2027-03-01T09:41:00-05:00');
  await expect(getReminderRow(phone, 'Glass of water')).toContainText('Not confirmed');
  await captureScreen(phone, 'reminders');

  await getReminderRow(phone, 'Glass of water').click();
  await captureScreen(phone, 'reminder-occurrence');
  await getButton(phone, 'Close').click();
  await getButton(phone, 'Export history').click();
  await captureScreen(phone, 'reminders-export');
  await getButton(phone, 'Close').click();

  await getButton(phone, 'All reminders').click();
  await captureScreen(phone, 'reminders-all');
  await getReminderRow(phone, LONGEST_TITLE).click();
  await captureScreen(phone, 'reminder-form');
  await phone.getByLabel('Time', { exact: true }).fill('08:00');
  await phone.getByText(/stays at 7:00 PM/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'reminder-form-preview');
  await getButton(phone, 'Save reminder').click();
  await expect(getButton(phone, 'Save reminder')).toBeHidden();
  await getButton(phone, 'Back').click();

  await tablet.close();
  await getButton(phone, 'Pause reminders').click();
  await captureScreen(phone, 'reminders-pause');
  await getButton(phone, 'Pause').click();
  await getButton(phone, 'Today, Monday, March 1').click();
  await expect(phone.getByText(/It may still prompt/)).toBeVisible();
  await captureScreen(phone, 'reminders-paused');
});

test('a reminder during a call', async ({
  addReminder,
  family,
  openPhone,
  openSyncedTablet,
  setTime,
}) => {
  await addReminder({ title: LONGEST_TITLE });
  const tablet = await openSyncedTablet();
  await setTime(DUE_TIME);
  const phone = await openPhone(family.owner);
  await phone.getByRole('button', { name: /^Ruth,/ }).click();
  await getButton(phone, 'Call').click();
  await expect(phone.getByText(/^Connected/)).toBeVisible();
  await expect(tablet.getByTestId('reminder-banner')).toBeVisible();
  await captureScreen(tablet, 'reminder-banner');
});
