import { randomUUID } from 'node:crypto';

import { getButton } from '../support/device';
import type { ApiServer } from '../support/apiServer';
import { storeCheckIn } from '../support/care';
import { expect, test, TIMEZONE, type TestAccount } from '../support/fixtures';
import {
  openTabletHome,
  readSignInCode,
  requestSignInCode,
  startPairing,
} from '../support/onboarding';
import { captureScreen } from './capture';

const LONGEST_NAME = 'Wilhelmina Featherstonehaugh-Montgomery of the Maplewood Ave';

async function addTablet(api: ApiServer, owner: TestAccount, recipientName: string) {
  const body = { owner_email: owner.email, recipient_name: recipientName, timezone: TIMEZONE };
  return api.request<{ tablet_id: string }>('POST', '/dev/tablets', { ...body, tier: 'free' });
}

test('onboarding and setup', async ({ api, openPhone, openTablet }) => {
  const email = `dana.${randomUUID().slice(0, 4)}@example.com`;
  const phone = await openPhone();
  await expect(getButton(phone, 'Set up this tablet')).toBeVisible();
  await captureScreen(phone, 'welcome');
  await requestSignInCode(phone, email);
  await phone.getByLabel('Sign-in code').fill('123');
  await getButton(phone, 'Continue').click();
  await captureScreen(phone, 'sign-in-code');
  await phone.getByLabel('Sign-in code').fill(await readSignInCode(api, email));
  await phone.getByLabel('Your name').fill('Dana');
  await captureScreen(phone, 'display-name');
  await getButton(phone, 'Continue').click();
  await expect(getButton(phone, 'Add your first tablet')).toBeVisible();
  await captureScreen(phone, 'tablets-empty');

  await getButton(phone, 'Add your first tablet').click();
  await phone.getByLabel('Their name').fill('Ruth');
  await captureScreen(phone, 'setup');
  await getButton(phone, /^Time zone/).click();
  await captureScreen(phone, 'setup-time-zone');
  await getButton(phone, 'Close').click();
  await getButton(phone, 'On a tablet').click();
  await phone.getByLabel('Or type the code').fill('AAAA-AAAA');
  await getButton(phone, 'Connect').click();
  await expect(phone.getByText(/wrong or has expired/)).toBeVisible();
  await captureScreen(phone, 'setup-scan');
  await getButton(phone, 'Back').click();
  await phone.evaluate('window.kinlight.qrCamera.isDenied = true');
  await getButton(phone, 'On a tablet').click();
  await expect(getButton(phone, 'Allow camera')).toBeVisible();
  await captureScreen(phone, 'setup-scan-denied');

  const tablet = await openTablet();
  await startPairing(tablet);
  await captureScreen(tablet, 'pairing');
  await tablet.context().setOffline(true);
  await expect(tablet.getByText(/^No internet/)).toBeVisible();
  await captureScreen(tablet, 'pairing-offline');
});

test('tablets and subscription', async ({ api, createFamily, openPhone, openTablet }) => {
  const family = await createFamily('plus');
  const { tablet_id: alertTabletId } = await addTablet(api, family.owner, 'Sam');
  await family.owner.request('POST', `/tablets/${alertTabletId}/test-alerts`, { id: randomUUID() });
  await storeCheckIn(api, family, '2027-03-01', { mood: 4 });
  await openTablet(family);
  const phone = await openPhone(family.owner);
  await expect(getButton(phone, /^Ruth, Online/)).toBeVisible();
  await captureScreen(phone, 'tablets');
  await openTabletHome(phone);
  await captureScreen(phone, 'tablet-home');
  await getButton(phone, 'Back').click();

  await openTabletHome(phone, 'Sam');
  await captureScreen(phone, 'tablet-home-alert');
  await getButton(phone, 'See 1 alert').click();
  await expect(phone.getByTestId('alert-test')).toBeVisible();
  await captureScreen(phone, 'tablet-alerts');
  await getButton(phone, 'Back').click();
  await getButton(phone, 'Back').click();

  for (const name of [LONGEST_NAME, 'Alma', 'José']) await addTablet(api, family.owner, name);
  await expect(phone.getByLabel('Search tablets')).toBeVisible();
  await captureScreen(phone, 'tablets-many');
  await openTabletHome(phone, LONGEST_NAME);
  await captureScreen(phone, 'tablet-home-free');
  await getButton(phone, 'Check-ins').click();
  await captureScreen(phone, 'upgrade-prompt');
  await getButton(phone, 'See Plus').click();
  await captureScreen(phone, 'subscription');
});

test('contacts and account', async ({ api, createAccount, createFamily, openPhone }) => {
  const { owner, tabletId } = await createFamily('plus');
  const caller = await createAccount('Lily');
  await addTablet(api, owner, 'Sam');
  for (const email of [caller.email, 'marcus@example.com']) {
    await owner.request('POST', `/tablets/${tabletId}/invitations`, { email, role: 'caller' });
  }
  const callerPhone = await openPhone(caller);
  await expect(getButton(callerPhone, /^Accept/)).toBeVisible();
  await captureScreen(callerPhone, 'invitation');
  await getButton(callerPhone, /^Accept/).click();
  await openTabletHome(callerPhone);
  await captureScreen(callerPhone, 'tablet-home-caller');
  await getButton(callerPhone, 'Call').click();
  await expect(getButton(callerPhone, 'Send a message')).toBeVisible();
  await captureScreen(callerPhone, 'call-not-approved');

  const phone = await openPhone(owner);
  await openTabletHome(phone);
  await getButton(phone, 'Contacts').click();
  await expect(getButton(phone, 'Manage Lily')).toBeVisible();
  await captureScreen(phone, 'contacts');
  await getButton(phone, 'Invite someone').click();
  await captureScreen(phone, 'contacts-invite');
  await getButton(phone, 'Close').click();
  await getButton(phone, 'Manage Lily').click();
  await captureScreen(phone, 'contact-sheet');
  await getButton(phone, 'Close').click();

  await getButton(phone, 'Back').click();
  await getButton(phone, 'Settings').click();
  await getButton(phone, 'Delete this tablet').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-data');
  await getButton(phone, 'Name, time zone and city').click();
  await captureScreen(phone, 'tablet-details');
  await getButton(phone, 'Back').click();

  await phone.getByRole('tab', { name: 'Account' }).click();
  await captureScreen(phone, 'account');
  await getButton(phone, 'Change your name').click();
  await captureScreen(phone, 'account-rename');
  await getButton(phone, 'Close').click();
  await getButton(phone, 'Sign out').click();
  await captureScreen(phone, 'account-sign-out');
  await getButton(phone, 'Cancel').click();
  await getButton(phone, 'People on many tablets').click();
  await captureScreen(phone, 'contacts-bulk');
  await getButton(phone, 'Back').click();
  await getButton(phone, 'Delete my account and data').click();
  await expect(getButton(phone, 'Delete my account')).toBeVisible();
  await captureScreen(phone, 'delete-account');
  await getButton(phone, "Transfer Ruth's tablet instead").click();
  await captureScreen(phone, 'transfer');
});
