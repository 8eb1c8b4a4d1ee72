import { screen } from '@testing-library/react-native';

import type { TabletListItemRead } from '@/apis/generated';

import { FakeBilling } from '../../../dev/services/FakeBilling';
import { buildListedTablet, FREE_TIER, mockAccountRoutes } from '../../api/accounts';
import { pressButton } from '../../support/interactions';
import { ACCOUNT_SESSION, createTestApp, TABLET_ID } from '../../support/render';
import { renderPhoneScreen } from '../../support/renderPhoneScreen';

async function renderSubscription(
  overrides: Partial<TabletListItemRead>,
  billing: FakeBilling | null = new FakeBilling(),
) {
  mockAccountRoutes([buildListedTablet(overrides)]);
  const app = await createTestApp(ACCOUNT_SESSION);
  app.services.billing = billing;
  await renderPhoneScreen('Subscription', { tabletId: TABLET_ID }, app);
}

test('a build without billing says that Plus cannot be bought', async () => {
  await renderSubscription(FREE_TIER, null);
  expect(await screen.findByText(/isn't available in this version/)).toBeOnTheScreen();
});

test('a purchase shows Plus once the server reports it', async () => {
  await renderSubscription(FREE_TIER, new FakeBilling(() => mockAccountRoutes()));
  await pressButton(/^Get Plus/);
  expect(await screen.findByText('Ruth has Plus')).toBeOnTheScreen();
});

test('a purchase that the server has not confirmed stays on the free plan', async () => {
  await renderSubscription(FREE_TIER);
  await pressButton(/^Get Plus/);
  await screen.findByText(/The app store has your purchase/);
  expect(screen.getByText('Ruth is on the free plan')).toBeOnTheScreen();
});

test('a declined payment is reported', async () => {
  const billing = new FakeBilling();
  billing.purchaseOutcome = 'declined';
  await renderSubscription(FREE_TIER, billing);
  await pressButton(/^Get Plus/);
  expect(await screen.findByText(/didn't go through/)).toBeOnTheScreen();
});

test('the last week of Plus shows a warning', async () => {
  await renderSubscription({ plus_expires_at: '2027-01-15T17:00:00Z' });
  expect(await screen.findByText(/^Plus ends soon/)).toBeOnTheScreen();
});

test('an expired plan shows its end date', async () => {
  await renderSubscription({ ...FREE_TIER, plus_expires_at: '2027-01-05T17:00:00Z' });
  expect(await screen.findByText('Plus ended on January 5, 2027')).toBeOnTheScreen();
});

test('a caller is not offered a purchase', async () => {
  await renderSubscription({ ...FREE_TIER, role: 'caller' });
  await screen.findByText("Ask one of Ruth's caregivers about Plus.");
  expect(screen.queryByRole('button', { name: /Get Plus/ })).toBeNull();
});
