import { randomUUID } from 'node:crypto';

import { getButton } from './support/device';
import { expect, test } from './support/fixtures';
import { readSignInCode, requestSignInCode, scanQrCode, startPairing } from './support/onboarding';

test('a new account signs up and sees the empty tablet list @main-flow', async ({
  api,
  openPhone,
}) => {
  const email = `${randomUUID()}@example.com`;
  const phone = await openPhone();

  await requestSignInCode(phone, email);
  await phone.getByLabel('Sign-in code').fill(await readSignInCode(api, email));
  await phone.getByLabel('Your name').fill('Dana');
  await getButton(phone, 'Continue').click();

  await expect(phone.getByText('Dana', { exact: true })).toBeVisible();
  await expect(getButton(phone, 'Add your first tablet')).toBeVisible();
});

test('scanning the QR code pairs the tablet, which greets the recipient @main-flow', async ({
  createAccount,
  openPhone,
  openTablet,
}) => {
  const tablet = await openTablet();
  const code = await startPairing(tablet);
  const phone = await openPhone(await createAccount('Dana'));

  await getButton(phone, 'Add your first tablet').click();
  await phone.getByLabel('Their name').fill('Ruth');
  await getButton(phone, 'On a tablet').click();
  await scanQrCode(phone, code.replace('-', ''));

  await expect(tablet.getByText('Good morning, Ruth')).toBeVisible({ timeout: 10_000 });
  await expect(phone.getByText('No alerts').last()).toBeVisible();
  await getButton(phone, 'Back').click();
  await expect(getButton(phone, /^Ruth, Online/)).toBeVisible();
});

test('an expired pairing code is replaced by a new one', async ({ openTablet, advanceTime }) => {
  const tablet = await openTablet();
  const expiredCode = await startPairing(tablet);

  await advanceTime(15 * 60 + 1);

  await expect(tablet.getByTestId('pairing-code')).not.toHaveText(expiredCode);
});
