import type { Page } from '@playwright/test';

import type { AlertPage } from '@/apis/generated';

import { ApiServer } from './support/apiServer';
import { advanceDeviceClock, getButton, getTabletScreen } from './support/device';
import { expect, START_TIME, type TestFamily } from './support/fixtures';
import { DOSE_TITLE, DUE_TIME, getReminderRow, test } from './support/reminders';

async function disconnectTablet(tablet: Page): Promise<void> {
  await tablet.context().setOffline(true);
  await expect(tablet.getByText(/No internet/)).toBeVisible();
}

async function listMissedAlerts(family: TestFamily): Promise<AlertPage['items']> {
  const { items } = await family.owner.request<AlertPage>('GET', '/alerts');
  return items.filter(({ kind }) => kind === 'reminder_missed');
}

test('an offline tablet still fires its reminder, and a late Done resolves the alert', async ({
  addReminder,
  family,
  openReminders,
  openSyncedTablet,
  setTime,
}) => {
  await addReminder();
  const tablet = await openSyncedTablet();
  const phone = await openReminders();
  await disconnectTablet(tablet);

  await advanceDeviceClock(tablet, 600);
  await expect(getTabletScreen(tablet, 'reminder')).toContainText(DOSE_TITLE);
  await getButton(tablet, 'Done').click();
  await setTime('2027-03-01T09:16:00-05:00');
  await expect(getReminderRow(phone)).toContainText('Not confirmed');
  await tablet.context().setOffline(false);

  await expect(getReminderRow(phone)).toContainText('Done 9:0');
  expect(await listMissedAlerts(family)).toMatchObject([
    { resolution: expect.stringContaining(`Ruth marked ${DOSE_TITLE} done`) },
  ]);
});

test('a tablet killed with a reminder showing shows it again', async ({
  addReminder,
  openSyncedTablet,
  setTime,
}) => {
  await addReminder();
  const tablet = await openSyncedTablet();
  await setTime(DUE_TIME);
  await expect(getTabletScreen(tablet, 'reminder')).toBeVisible();

  await tablet.reload();

  await expect(getTabletScreen(tablet, 'reminder')).toContainText(DOSE_TITLE);
});

test('the phone warns until an offline tablet has received a deletion', async ({
  addReminder,
  openReminders,
  openSyncedTablet,
}) => {
  await addReminder();
  const tablet = await openSyncedTablet();
  const phone = await openReminders();
  await disconnectTablet(tablet);

  await getReminderRow(phone).click();
  await getButton(phone, 'Edit reminder').click();
  await getButton(phone, 'Delete reminder').click();
  await getButton(phone, 'Delete').click();
  await expect(phone.getByText(/It may still prompt/)).toBeVisible();
  await tablet.context().setOffline(false);

  await expect(phone.getByText("Ruth's tablet has the latest changes")).toBeVisible();
  await expect(tablet.getByText(DOSE_TITLE)).toBeHidden();
});

const testWithOwnServer = test.extend({
  api: async ({}, use) => {
    const server = await ApiServer.launch({ databaseSuffix: 'e2e_reminder_outage' });
    await server.request('POST', '/dev/clock', { now: START_TIME });
    await use(server);
    await server.stop();
  },
});

testWithOwnServer(
  'a Done tapped while the server is down arrives after its restart',
  async ({ addReminder, api, family, openSyncedTablet, setTime }) => {
    await addReminder();
    const tablet = await openSyncedTablet();
    await setTime(DUE_TIME);
    await expect(getTabletScreen(tablet, 'reminder')).toBeVisible();

    await api.stop();
    await getButton(tablet, 'Done').click();
    await api.start();

    const path = `/tablets/${family.tabletId}/reminder-occurrences?local_date=2027-03-01`;
    await expect.poll(() => family.owner.request('GET', path)).toMatchObject([{ state: 'done' }]);
  },
);
