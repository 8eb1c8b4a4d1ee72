import { getButton } from './support/device';
import { expect, test } from './support/fixtures';
import { openTabletHome, readStoredData, startPairing } from './support/onboarding';

test('deleting an account returns its tablet to Pairing with an empty cache', async ({
  createFamily,
  openPhone,
  openTablet,
}) => {
  const family = await createFamily('plus');
  const tablet = await openTablet(family);
  const phone = await openPhone(family.owner);
  await expect.poll(() => readStoredData(tablet)).toContain('Ruth');

  await phone.getByRole('tab', { name: 'Account' }).click();
  await getButton(phone, 'Delete my account and data').click();
  await getButton(phone, 'Delete my account').click();
  await getButton(phone, 'Delete forever').click();

  await expect(getButton(phone, "I'm family or a caregiver")).toBeVisible();
  await expect(tablet.getByTestId('pairing-code')).toBeVisible();
  const privateData = new RegExp(`Ruth|Dana|${family.tabletId}|${family.deviceToken}`);
  expect(await readStoredData(tablet)).not.toMatch(privateData);
});

test('a replacement tablet takes over and the previous one is unlinked', async ({
  createFamily,
  openPhone,
  openTablet,
}) => {
  const family = await createFamily('plus');
  const previousTablet = await openTablet(family);
  const replacementTablet = await openTablet();
  const code = await startPairing(replacementTablet);
  const phone = await openPhone(family.owner);
  await openTabletHome(phone);

  await getButton(phone, 'Settings').click();
  await getButton(phone, 'Replace the tablet').click();
  await phone.getByLabel('Or type the code').fill(code.toLowerCase());
  await getButton(phone, 'Connect').click();

  await expect(replacementTablet.getByText('Good morning, Ruth')).toBeVisible();
  await expect(previousTablet.getByTestId('pairing-code')).toBeVisible();
});
