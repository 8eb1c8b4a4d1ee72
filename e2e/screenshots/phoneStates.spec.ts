import { EventEmitter, once } from 'node:events';

import type { Page } from '@playwright/test';

import { getButton } from '../support/device';
import type { ApiServer } from '../support/apiServer';
import { storeCheckIn } from '../support/care';
import { expect, test } from '../support/fixtures';
import { openTabletHome } from '../support/onboarding';
import { captureScreen } from './capture';

/** Leaves the page's API requests pending, and returns a function that makes them fail. */
async function suspendRequests(page: Page, api: ApiServer): Promise<() => void> {
  const events = new EventEmitter();
  const failure = once(events, 'failure');
  await page.route(`${api.url}/**`, (route) => failure.then(() => route.abort()));
  return () => events.emit('failure');
}

test('phone loading and error states', async ({ api, createFamily, openPhone }) => {
  const phone = await openPhone((await createFamily('plus')).owner);
  await openTabletHome(phone);
  await expect(phone.getByText('0 photos')).toBeVisible();

  for (const label of ['Reminders', 'Check-ins', 'Photos', 'Messages']) {
    const failRequests = await suspendRequests(phone, api);
    await getButton(phone, label).click();
    await expect(phone.getByLabel('Loading', { exact: true })).toBeVisible();
    await captureScreen(phone, `${label.toLowerCase()}-loading`);
    failRequests();
    await expect(getButton(phone, 'Retry')).toBeVisible();
    await captureScreen(phone, `${label.toLowerCase()}-error`);
    await getButton(phone, 'Back').click();
  }
});

test('phone offline states', async ({ api, createFamily, openPhone }) => {
  const family = await createFamily('plus');
  await storeCheckIn(api, family, '2027-03-01', { mood: 4, pain: 2 });
  const phone = await openPhone(family.owner, { timezoneId: 'America/Los_Angeles' });
  await openTabletHome(phone);
  await getButton(phone, 'Check-ins').click();
  await expect(phone.getByLabel('Mood: Good', { exact: true })).toBeVisible();

  await phone.context().setOffline(true);
  await captureScreen(phone, 'check-ins-offline');
  await getButton(phone, 'Back').click();
  await captureScreen(phone, 'tablet-home-offline');
  await getButton(phone, 'Back').click();
  await captureScreen(phone, 'tablets-offline');
  await phone.getByRole('tab', { name: 'Alerts' }).click();
  await captureScreen(phone, 'alerts-offline');
});

test('phone form states', async ({ api, createFamily, openPhone }) => {
  const phone = await openPhone((await createFamily('plus')).owner);
  await openTabletHome(phone);
  await getButton(phone, 'Reminders').click();
  await getButton(phone, 'Add a reminder').first().click();
  await getButton(phone, 'Save reminder').click();
  await expect(phone.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'form-invalid');

  await phone.getByLabel('Title').fill('Morning pills');
  const failRequests = await suspendRequests(phone, api);
  await getButton(phone, 'Save reminder').click();
  await captureScreen(phone, 'form-saving');
  failRequests();
  await expect(phone.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'form-save-failed');
  await getButton(phone, 'Back').click();
  await captureScreen(phone, 'form-discard');
});

test('phone sign-in with a mistyped address', async ({ openPhone }) => {
  const phone = await openPhone();
  await getButton(phone, "I'm family or a caregiver").click();
  await phone.getByLabel('E-mail address').fill('dana@example');
  await getButton(phone, 'Send code').click();
  await expect(phone.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'sign-in-invalid');
});
