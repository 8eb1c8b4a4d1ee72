import { getButton } from './support/device';
import { expect, test } from './support/fixtures';
import { openTabletHome } from './support/onboarding';

test('on a free tablet, Call asks to upgrade and a text message still arrives @main-flow', async ({
  createFamily,
  openPhone,
  openTablet,
}) => {
  const family = await createFamily('free');
  const tablet = await openTablet(family);
  const phone = await openPhone(family.owner);
  await openTabletHome(phone);

  await getButton(phone, 'Call').click();
  await expect(phone.getByText('Upgrade to unlock')).toBeVisible();
  await getButton(phone, 'Back').click();
  await getButton(phone, 'Messages').click();
  await phone.getByRole('textbox').fill('See you on Sunday');
  await getButton(phone, /^Send/).click();

  await expect(tablet.getByText('See you on Sunday')).toBeVisible();
});

test('buying Plus unlocks calls on the tablet', async ({ createFamily, openPhone, openTablet }) => {
  const family = await createFamily('free');
  const tablet = await openTablet(family);
  const phone = await openPhone(family.owner);
  await expect(tablet.getByText('Good morning, Ruth')).toBeVisible();
  await expect(getButton(tablet, 'Call family')).toBeHidden();
  await openTabletHome(phone);

  await getButton(phone, 'Check-ins').click();
  await getButton(phone, 'See Plus').click();
  await getButton(phone, /^Get Plus/).click();

  await expect(phone.getByText(/^Ruth has Plus/)).toBeVisible();
  await expect(getButton(tablet, 'Call family')).toBeVisible();
});
