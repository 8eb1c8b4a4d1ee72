import { openAlerts } from '../support/care';
import { getButton, pressButton } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openTabletHome } from '../support/onboarding';
import { captureScreen, captureText } from './capture';

const EXPIRY_TIME = '2027-03-05T12:00:00-05:00';

test('Plus about to expire, then expired', async ({
  api,
  createFamily,
  openPhone,
  openTablet,
  setTime,
}) => {
  const family = await createFamily('plus');
  const plan = { tier: 'plus', plus_expires_at: EXPIRY_TIME };
  await api.request('POST', `/dev/tablets/${family.tabletId}/tier`, plan);
  await openTablet(family);
  const phone = await openPhone(family.owner);
  await openAlerts(phone);
  // The alert waits for the next run of the server's `check_plus_expiry` job.
  await expect(phone.getByTestId('alert-plus_ending')).toBeVisible({ timeout: 90_000 });
  await captureScreen(phone, 'plus-expiring-alert');
  await pressButton(phone, "I'm on it");
  await phone.getByRole('tab', { name: 'Tablets' }).click();
  await captureText(phone, 'Plus ends soon', 'plus-expiring-tablets');
  await openTabletHome(phone);
  await captureText(phone, /^Plus ends on/, 'plus-expiring-home');
  await pressButton(phone, 'See Plus');
  await captureText(phone, /^Renew ·/, 'plus-expiring');

  await setTime('2027-03-06T09:00:00-05:00');
  await captureText(phone, /^Plus ended on/, 'plus-expired');
  await pressButton(phone, 'Back');
  await getButton(phone, 'Call').scrollIntoViewIfNeeded();
  await captureText(phone, /^Plus ended on/, 'plus-expired-home');
  await pressButton(phone, 'Call');
  await captureText(phone, 'Upgrade to unlock', 'call-locked');
});

test('a purchase that does not reach the server', async ({ api, createFamily, openPhone }) => {
  const phone = await openPhone((await createFamily('free')).owner);
  await openTabletHome(phone);
  await pressButton(phone, 'Settings');
  await getButton(phone, 'Family answers').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-locked');
  await pressButton(phone, 'Family answers');
  await captureText(phone, 'Upgrade to unlock', 'family-answers-locked');
  await pressButton(phone, 'See Plus');
  await phone.route(`${api.url}/dev/tablets/*/tier`, (route) => route.abort());
  await getButton(phone, /^Get Plus ·/).click();
  await captureText(phone, /didn't go through|has your purchase/, 'subscription-failed');
});

test('a build without store billing', async ({ createFamily, openPhone }) => {
  const phone = await openPhone((await createFamily('free')).owner);
  await phone.goto(`${phone.url()}&billing=none`);
  await openTabletHome(phone);
  await pressButton(phone, 'Subscription');
  await phone.getByText(/^Buying Plus isn't available/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'subscription-unavailable');
});
