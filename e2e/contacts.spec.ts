import { getButton } from './support/device';
import { expect, test } from './support/fixtures';
import { openTabletHome } from './support/onboarding';

test('an invited caller accepts, is approved for calls, and loses access on removal', async ({
  createAccount,
  createFamily,
  openPhone,
}) => {
  const family = await createFamily('plus');
  const caller = await createAccount('Lily');
  const ownerPhone = await openPhone(family.owner);
  const callerPhone = await openPhone(caller);
  const callsOffNote = callerPhone.getByText('Calls are off until a caregiver turns them on');
  await openTabletHome(ownerPhone);

  await getButton(ownerPhone, 'Contacts').click();
  await getButton(ownerPhone, 'Invite someone').click();
  await ownerPhone.getByLabel('E-mail address').fill(caller.email);
  await getButton(ownerPhone, 'Send invitation').click();
  await getButton(callerPhone, /^Accept the invitation/).click();
  await openTabletHome(callerPhone);
  await expect(callsOffNote).toBeVisible();

  await ownerPhone.getByRole('switch', { name: 'Auto-answer for Lily' }).click();
  await expect(callsOffNote).toBeHidden();

  await getButton(ownerPhone, 'Manage Lily').click();
  await getButton(ownerPhone, 'Remove from this tablet').click();
  await getButton(ownerPhone, 'Remove').click();
  await expect(callerPhone.getByText("That's no longer available.")).toBeVisible();
});
