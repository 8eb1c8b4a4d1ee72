import { mkdir } from 'node:fs/promises';

import type { CallPage } from '@/apis/generated';
import { CONNECTION_TIMEOUT_MS } from '@/domain/calls/timeouts';

import { pressButton } from './support/device';
import { ApiServer } from './support/apiServer';
import { connectCall, test as base } from './support/callFixtures';
import { expectDevicesReleased, expectMediaBothWays, readStats } from './support/calls';
import { expect } from './support/fixtures';
import { launchTurnServer, type TurnServer } from './support/turnServer';

const test = base.extend<{ turnServer: TurnServer }>({
  turnServer: async ({}, use, { outputDir }) => {
    await mkdir(outputDir, { recursive: true });
    const turnServer = await launchTurnServer(outputDir);
    await use(turnServer);
    await turnServer.stop();
  },
  // The server keeps real time, against which coturn checks the credential's expiry.
  api: async ({ turnServer: { environment } }, use, { parallelIndex }) => {
    const api = await ApiServer.launch({ databaseSuffix: `calls_${parallelIndex}`, environment });
    await use(api);
    await api.stop();
  },
});

// Equal times turn night mode off, whatever the real time is.
test.beforeEach(({ family }) =>
  family.owner.request('PATCH', `/tablets/${family.tabletId}/settings`, {
    night_start: '00:00',
    night_end: '00:00',
  }),
);

test.describe('with direct routes forbidden', () => {
  test.use({ iceTransportPolicy: 'relay' });

  test('a call connects through the TURN server', async ({ phone, tablet }) => {
    await connectCall(phone, tablet);
    for (const page of [phone, tablet]) {
      const candidates = await readStats(page, 'local-candidate');
      expect(new Set(candidates.map(({ candidateType }) => candidateType))).toEqual(
        new Set(['relay']),
      );
    }
  });

  test('a lost route shows Reconnecting, and an ICE restart recovers it', async ({
    phone,
    tablet,
    turnServer,
  }) => {
    await connectCall(phone, tablet);
    await turnServer.stop();
    await expect(phone.getByText('Reconnecting…')).toBeVisible();
    await expect(tablet.getByText('Reconnecting…')).toBeVisible();

    await turnServer.start();

    await expect(phone.getByText(/^Connected/)).toBeVisible();
    await expectMediaBothWays(phone, tablet);
  });
});

test('a tablet that drops mid-call ends the call on the phone', async ({ phone, tablet }) => {
  await connectCall(phone, tablet);
  await tablet.close();

  await expect(phone.getByText('Reconnecting…')).toBeVisible();
  await expect(phone.getByText('Call dropped')).toBeVisible({ timeout: 2 * CONNECTION_TIMEOUT_MS });
  await expectDevicesReleased(phone);
});

test('a call outlives a server restart and can be ended afterwards', async ({
  api,
  family,
  phone,
  tablet,
}) => {
  await connectCall(phone, tablet);
  await api.stop();
  await expectMediaBothWays(phone, tablet);
  await api.start();
  await expectMediaBothWays(phone, tablet);

  await pressButton(phone, 'End call');

  const readLog = () => family.owner.request<CallPage>('GET', `/tablets/${family.tabletId}/calls`);
  await expect.poll(readLog).toMatchObject({ items: [{ state: 'ended', end_reason: 'hung_up' }] });
  await expectDevicesReleased(tablet);
});
