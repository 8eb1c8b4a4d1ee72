import type { AlertPage, TabletListItemRead } from '@/apis/generated';

import { getButton } from '../support/device';
import { ApiServer } from '../support/apiServer';
import { test as base, expect, PHONE_VIEWPORT, TABLET_VIEWPORT } from '../support/fixtures';
import { openTabletHome } from '../support/onboarding';
import { captureScreen } from './capture';

const TILE_SCREEN_NAMES = {
  Reminders: 'reminders',
  'Check-ins': 'check-ins',
  Messages: 'messages',
  Contacts: 'contacts',
  Photos: 'photos',
  Meetings: 'meetings',
  Music: 'music',
  'Family answers': 'family-answers',
  Settings: 'settings',
  Subscription: 'subscription',
  'Call log': 'call-log',
};

const test = base.extend({
  api: async ({}, use) => {
    const server = await ApiServer.launch({
      databaseSuffix: 'phone_sample',
      isSeeded: true,
      startTime: '2027-03-01T09:41:00-05:00',
    });
    await use(server);
    await server.stop();
  },
});

test('the sample family on the phone', async ({ api, openDevice }) => {
  const login = { email: 'dana@example.com' };
  const { token } = await api.request<{ token: string }>('POST', '/dev/login', login);
  const alerts = await api.request<AlertPage>('GET', '/alerts?is_open=true', undefined, token);
  const callRequest = alerts.items.find(({ kind }) => kind === 'call_request');
  await api.request('POST', `/alerts/${callRequest?.id}/acknowledgement`, undefined, token);
  await api.request('POST', '/dev/tablets', { owner_email: login.email, recipient_name: 'Alma' });
  const tablets = await api.request<TabletListItemRead[]>('GET', '/tablets', undefined, token);
  for (const { id } of tablets) {
    const device = await api.request<{ token: string }>('POST', `/dev/tablets/${id}/login`);
    const session = { kind: 'device' as const, tabletId: id };
    await openDevice({ session, token: device.token }, { viewport: TABLET_VIEWPORT });
  }
  const phone = await openDevice(
    { session: { kind: 'account' }, token },
    { viewport: PHONE_VIEWPORT, deviceScaleFactor: 2 },
  );
  const captureLoadedScreen = async (name: string) => {
    await expect(phone.getByLabel('Loading', { exact: true })).toHaveCount(0);
    await captureScreen(phone, `sample-${name}`);
  };

  await expect(getButton(phone, /, Online/)).toHaveCount(tablets.length);
  await captureLoadedScreen('tablets');
  await openTabletHome(phone);
  await expect(phone.getByText(/^\d+ photos$/)).toBeVisible();
  await captureLoadedScreen('tablet-home');
  for (const [label, name] of Object.entries(TILE_SCREEN_NAMES)) {
    await getButton(phone, label).click();
    await captureLoadedScreen(name);
    await getButton(phone, 'Back').click();
  }
  for (const name of ['Alerts', 'Account']) {
    await phone.getByRole('tab', { name }).click();
    await captureLoadedScreen(name.toLowerCase());
  }
});
