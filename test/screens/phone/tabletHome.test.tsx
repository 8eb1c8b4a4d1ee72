import { screen } from '@testing-library/react-native';

import type { TabletListItemRead } from '@/apis/generated';

import {
  buildListedTablet,
  buildSummary,
  FREE_TIER,
  mockAccountRoutes,
  TABLET_PATH,
} from '../../api/accounts';
import { buildErrorResponse, mockRoute } from '../../api/server';
import { pressButton } from '../../support/interactions';
import { TABLET_ID } from '../../support/render';
import { renderPhoneScreen } from '../../support/renderPhoneScreen';

function renderTabletHome(overrides: Partial<TabletListItemRead>) {
  mockAccountRoutes([buildListedTablet(overrides)]);
  return renderPhoneScreen('TabletHome', { tabletId: TABLET_ID });
}

test('the most urgent alert is the headline', async () => {
  const top_alert = {
    kind: 'help',
    title: 'Ruth asked for help',
    raised_at: '2027-01-11T14:40:00Z',
  } as const;
  await renderTabletHome({ summary: buildSummary({ top_alert, open_alert_count: 2 }) });
  expect(await screen.findByText('Ruth asked for help')).toBeOnTheScreen();
});

test('a headline from an earlier day names that day', async () => {
  const top_alert = {
    kind: 'reminder_missed',
    title: 'Heart pill missed',
    raised_at: '2027-01-11T04:59:00Z',
  } as const;
  await renderTabletHome({ summary: buildSummary({ top_alert, open_alert_count: 1 }) });
  expect(await screen.findByText('Yesterday: Heart pill missed')).toBeOnTheScreen();
});

test('"No alerts" is not claimed while the alerts are unknown', async () => {
  mockAccountRoutes();
  mockRoute('get', `${TABLET_PATH}/overview`, buildErrorResponse(429, 'rate_limited'));
  await renderPhoneScreen('TabletHome', { tabletId: TABLET_ID });
  await screen.findByRole('button', { name: 'Call' });
  expect(screen.queryByText('No alerts')).toBeNull();
});

test("the next reminder is shown in the tablet's time zone", async () => {
  const summary = buildSummary({ next_reminder_at: '2027-01-11T19:00:00Z' });
  await renderTabletHome({ summary, timezone: 'America/Los_Angeles' });
  expect(await screen.findByText('Next 11:00 AM')).toBeOnTheScreen();
});

test('a locked tile asks to upgrade', async () => {
  await renderTabletHome(FREE_TIER);
  await pressButton('Meetings');
  expect(screen.getByText('Upgrade to unlock')).toBeOnTheScreen();
});

test('a caller gets only Call, Messages and Leave', async () => {
  await renderTabletHome({ role: 'caller', summary: null });
  await screen.findByRole('button', { name: 'Call' });
  const labels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
  expect(labels).toEqual(['Back', 'Call', 'Messages', 'Leave this tablet']);
});

test('an unlinked tablet offers to link a new one', async () => {
  await renderTabletHome({ paired_at: null, is_online: false });
  await pressButton('Link a tablet');
  expect(await screen.findByLabelText('QR code scanner')).toBeOnTheScreen();
});

test("a tablet's pages name its recipient", async () => {
  await renderTabletHome({ recipient_name: 'Walter' });
  await pressButton('Reminders');
  expect(await screen.findByText('For Walter')).toBeOnTheScreen();
});

test('a tablet that is no longer available offers no Retry', async () => {
  mockRoute('get', TABLET_PATH, buildErrorResponse(404, 'not_found'));
  await renderPhoneScreen('TabletHome', { tabletId: TABLET_ID });
  await screen.findByText("That's no longer available.");
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('a Plus that has just ended is pointed out, with a link to renew it', async () => {
  await renderTabletHome({ ...FREE_TIER, plus_expires_at: '2027-01-10T12:00:00Z' });
  await screen.findByText(/^Plus ended on January 10, 2027. Calls/);
  await pressButton('See Plus');
  expect(await screen.findByRole('button', { name: /^Renew ·/ })).toBeOnTheScreen();
});
