import { readFile } from 'node:fs/promises';

import { getButton, getTabletScreen, readPlayedSounds, readSpokenTexts } from './support/device';
import { expect } from './support/fixtures';
import { DOSE_TITLE, DUE_TIME, getReminderRow, test } from './support/reminders';
import { sayToTablet } from './support/voice';

test('a reminder made on the phone chimes and speaks at its time, and Done reaches the phone @main-flow', async ({
  openReminders,
  openSyncedTablet,
  setTime,
}) => {
  const tablet = await openSyncedTablet();
  const phone = await openReminders();
  await getButton(phone, 'Add reminder').click();
  await phone.getByLabel('Title').fill(DOSE_TITLE);
  await phone.getByLabel('Time', { exact: true }).fill('09:00');
  await getButton(phone, 'Save reminder').click();
  await expect(getReminderRow(phone)).toContainText('Upcoming');
  await expect(phone.getByText("Ruth's tablet has the latest changes")).toBeVisible();

  await setTime('2027-03-01T08:59:57-05:00');
  await expect(getTabletScreen(tablet, 'reminder')).toContainText(DOSE_TITLE);
  await expect.poll(() => readPlayedSounds(tablet)).toEqual(['chime']);
  await expect.poll(() => readSpokenTexts(tablet)).toEqual([expect.stringContaining(DOSE_TITLE)]);
  await getButton(tablet, 'Done').click();

  await expect(getReminderRow(phone)).toContainText('Done 9:00');
  await expect(tablet.getByTestId('reminder-summary')).toContainText('done at 9:00');
});

test('a reminder ignored for 15 minutes is missed, and caregivers get a push @main-flow', async ({
  addReminder,
  api,
  family,
  openReminders,
  openSyncedTablet,
  setTime,
}) => {
  await addReminder();
  const tablet = await openSyncedTablet();
  const phone = await openReminders();
  await setTime(DUE_TIME);
  await expect(getReminderRow(phone)).toContainText('Showing now');

  await setTime('2027-03-01T09:15:00-05:00');

  await expect(getReminderRow(phone)).toContainText('Missed');
  await expect(getTabletScreen(tablet, 'reminder')).toBeHidden();
  await expect
    .poll(() => api.request('GET', '/dev/pushes'))
    .toContainEqual(
      expect.objectContaining({ tablet_id: family.tabletId, kind: 'reminder_missed' }),
    );
});

test('Later by voice brings the reminder back, and Done by voice confirms it', async ({
  addReminder,
  advanceTime,
  openReminders,
  openSyncedTablet,
  setTime,
}) => {
  await addReminder();
  const tablet = await openSyncedTablet();
  const phone = await openReminders();
  await setTime(DUE_TIME);
  await expect(getButton(tablet, 'Later')).toBeEnabled();

  await sayToTablet(tablet, 'remind me later');
  await expect(getReminderRow(phone)).toContainText('Snoozed');
  await advanceTime(600);
  await expect(getButton(tablet, 'Done')).toBeEnabled();
  await sayToTablet(tablet, 'I took it');

  await expect(getReminderRow(phone)).toContainText('Done 9:1');
});

test('a dose marked done from the phone leaves the tablet', async ({
  addReminder,
  openReminders,
  openSyncedTablet,
  setTime,
}) => {
  await addReminder();
  const tablet = await openSyncedTablet();
  const phone = await openReminders();
  await setTime(DUE_TIME);
  await expect(getTabletScreen(tablet, 'reminder')).toBeVisible();

  await getReminderRow(phone).click();
  await getButton(phone, 'Mark as done').click();
  await getButton(phone, "Yes, it's done").click();

  await expect(getTabletScreen(tablet, 'reminder')).toBeHidden();
  await expect(getReminderRow(phone)).toContainText('marked by Dana');
});

test('a pause shows on both devices and silences the reminder', async ({
  addReminder,
  openReminders,
  openSyncedTablet,
  setTime,
}) => {
  await addReminder();
  const tablet = await openSyncedTablet();
  const phone = await openReminders();

  await getButton(phone, 'Pause reminders').click();
  await getButton(phone, 'Pause').click();
  await expect(tablet.getByText(/paused/i)).toBeVisible();
  await setTime(DUE_TIME);

  await expect(getReminderRow(phone)).toContainText('Paused');
  await expect(tablet.getByText('9:00').first()).toBeVisible();
  expect(await readPlayedSounds(tablet)).toEqual([]);
});

test("a caregiver in another time zone sees the tablet's day and times, labeled", async ({
  addReminder,
  openReminders,
}) => {
  await addReminder();

  const phone = await openReminders({ timezoneId: 'Pacific/Auckland' });

  await expect(getReminderRow(phone)).toContainText('9:00 AM');
  await expect(getButton(phone, 'Today, Monday, March 1')).toBeVisible();
  await expect(phone.getByText(/Times are in New York time/)).toBeVisible();
});

test('the history is shared as a CSV file', async ({ addReminder, openReminders, setTime }) => {
  await addReminder({ title: 'Café pill' });
  await setTime('2027-03-01T09:20:00-05:00');
  const phone = await openReminders();
  await expect(getReminderRow(phone, 'Café pill')).toContainText('Not confirmed');

  await getButton(phone, 'Export history').click();
  const download = phone.waitForEvent('download');
  await getButton(phone, 'Share file').click();

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /^\uFEFFPerson,.*\r\nRuth,2027-03-01,09:00,America\/New_York,Medication,Café pill,Not confirmed/,
  );
});
