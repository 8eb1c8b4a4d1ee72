import { act, screen, waitFor } from '@testing-library/react-native';

import { PairingScreen } from '@/screens/tablet/pairing/PairingScreen';
import { sessionAtom } from '@/stores/session';

import { buildErrorResponse, mockRoute } from '../../api/server';
import { createTestApp, DEVICE_SESSION, TABLET_ID } from '../../support/render';

function mockPairing(code: string) {
  const pairing = { code, pairing_secret: `secret-${code}`, expires_at: '2027-01-11T14:56:00Z' };
  mockRoute('post', '/pairings', pairing);
}

async function renderPairingScreen() {
  const app = await createTestApp(null);
  app.render(<PairingScreen />);
  return app;
}

async function renderPendingPairing() {
  mockPairing('ACDE3467');
  const requests = mockRoute('post', '/pairings/token', buildErrorResponse(409, 'pairing_pending'));
  const app = await renderPairingScreen();
  await screen.findByText('ACDE-3467');
  await waitFor(() => expect([requests.length, app.queryClient.isFetching()]).toEqual([1, 0]));
  return app;
}

test('a claim starts the device session', async () => {
  const { services, store } = await renderPendingPairing();
  mockRoute('post', '/pairings/token', { token: 'device-token', tablet_id: TABLET_ID });
  act(() => services.socket.emit('tablet:claimed'));
  await waitFor(() => expect(store.get(sessionAtom)).toEqual(DEVICE_SESSION));
});

test('polling finds a claim whose socket event was lost', async () => {
  const { store } = await renderPendingPairing();
  mockRoute('post', '/pairings/token', { token: 'device-token', tablet_id: TABLET_ID });
  await waitFor(() => expect(store.get(sessionAtom)).toEqual(DEVICE_SESSION), { timeout: 20_000 });
});

test('a refused pairing request asks nothing of the user', async () => {
  mockRoute('post', '/pairings', buildErrorResponse(429, 'rate_limited'));
  await renderPairingScreen();
  expect(await screen.findByText(/A code will appear in a few minutes/)).toBeOnTheScreen();
});
