import { EventEmitter, once } from 'node:events';

import type { Page } from '@playwright/test';

import { getButton } from '../support/device';
import type { ApiServer } from '../support/apiServer';
import { storeCheckIn } from '../support/care';
import { expect, test } from '../support/fixtures';
import { openTabletHome, readSignInCode } from '../support/onboarding';
import { captureScreen } from './capture';

const FETCHING_TILE_LABELS = [
  'Reminders',
  'Check-ins',
  'Photos',
  'Messages',
  'Contacts',
  'Meetings',
  'Music',
  'Family answers',
  'Settings',
  'Call log',
  'Alerts',
];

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

  for (const label of FETCHING_TILE_LABELS) {
    const name = label.toLowerCase().replace(' ', '-');
    const failRequests = await suspendRequests(phone, api);
    await getButton(phone, label).click();
    await expect(phone.getByLabel('Loading', { exact: true })).toBeVisible();
    await captureScreen(phone, `${name}-loading`);
    failRequests();
    await expect(getButton(phone, 'Retry')).toBeVisible();
    await captureScreen(phone, `${name}-error`);
    await getButton(phone, 'Back').click();
  }
});

test('a phone that starts without the server', async ({ api, createFamily, openPhone }) => {
  const phone = await openPhone((await createFamily('plus')).owner);
  const failRequests = await suspendRequests(phone, api);
  await phone.reload();
  await expect(phone.getByLabel('Loading', { exact: true })).toBeVisible();
  await captureScreen(phone, 'tablets-loading');
  failRequests();
  await expect(getButton(phone, 'Retry')).toBeVisible();
  await captureScreen(phone, 'tablets-error');
  await phone.getByRole('tab', { name: 'Account' }).click();
  await expect(getButton(phone, 'Retry')).toBeVisible();
  await captureScreen(phone, 'account-error');
});

test('an unlinked tablet, then a deleted one', async ({ createFamily, openPhone }) => {
  const { owner, tabletId } = await createFamily('plus');
  const phone = await openPhone(owner);
  await openTabletHome(phone);
  await getButton(phone, 'Contacts').click();
  await expect(getButton(phone, 'Invite family')).toBeVisible();
  await captureScreen(phone, 'contacts-empty');
  await getButton(phone, 'Back').click();
  await getButton(phone, 'Settings').click();
  await getButton(phone, 'Transfer ownership').click();
  await expect(phone.getByText(/^Invite the new owner/)).toBeVisible();
  await captureScreen(phone, 'transfer-empty');
  await getButton(phone, 'Close').click();
  await getButton(phone, 'Unlink the tablet').click();
  await captureScreen(phone, 'unlink');
  await getButton(phone, 'Unlink').click();
  await getButton(phone, 'Back').click();
  await expect(phone.getByText('No tablet linked').last()).toBeVisible();
  await expect(phone.getByRole('alert')).toBeHidden();
  await captureScreen(phone, 'tablet-home-unlinked');
  await getButton(phone, 'Link a tablet').click();
  await captureScreen(phone, 'setup-scan-replacement');
  await getButton(phone, 'Back').click();

  await owner.request('DELETE', `/tablets/${tabletId}`);
  await expect(getButton(phone, 'Reminders')).toBeHidden();
  await captureScreen(phone, 'tablet-home-deleted');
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
  await expect(phone.getByText("You're offline")).toBeVisible();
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
  await getButton(phone, 'Add an end date').click();
  await phone.getByLabel('Last day', { exact: true }).fill('2027-02-01');
  await phone.getByLabel('Title').scrollIntoViewIfNeeded();
  await getButton(phone, 'Save reminder').click();
  await expect(phone.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await captureScreen(phone, 'form-invalid-date');

  await getButton(phone, 'Clear Last day').click();
  const failRequests = await suspendRequests(phone, api);
  await getButton(phone, 'Save reminder').click();
  await captureScreen(phone, 'form-saving');
  failRequests();
  await expect(phone.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'form-save-failed');
  await getButton(phone, 'Back').click();
  await captureScreen(phone, 'form-discard');
});

test('phone sign-in with a mistyped address and code', async ({ api, openPhone }) => {
  const phone = await openPhone();
  await getButton(phone, "I'm family or a caregiver").click();
  await phone.getByLabel('E-mail address').fill('dana@example');
  await getButton(phone, 'Send code').click();
  await expect(phone.getByRole('alert')).toBeVisible();
  await captureScreen(phone, 'sign-in-invalid');
  await phone.getByLabel('E-mail address').fill('dana@example.com');
  await getButton(phone, 'Send code').click();
  await expect(phone.getByLabel('Sign-in code')).toBeVisible();
  const wrongCode =
    (await readSignInCode(api, 'dana@example.com')) === '000000' ? '111111' : '000000';
  await phone.getByLabel('Sign-in code').fill(wrongCode);
  await expect(phone.getByText(/try again/i)).toBeVisible();
  await captureScreen(phone, 'sign-in-wrong-code');
});
