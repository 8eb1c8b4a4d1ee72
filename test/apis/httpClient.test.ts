import { waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { getDevice } from '@/apis/generated/sdk.gen';
import { getErrorMessage } from '@/common/errors';
import { nowAtom } from '@/stores/clock';
import { hasSessionEndedAtom } from '@/stores/session';

import { buildErrorResponse, mockRoute } from '../api/server';
import { buildDevice } from '../support/createTestTablet';
import { createTestApp, DEVICE_SESSION } from '../support/render';

const RETRY_MESSAGE = "We couldn't reach Kinlight. Check your connection and try again.";

test('a failing request is retried twice', async () => {
  await createTestApp(DEVICE_SESSION);
  const requests = mockRoute('get', '/device', HttpResponse.error());

  await expect(getDevice()).rejects.toThrow();

  expect(requests).toHaveLength(3);
});

test('a refused request is not retried', async () => {
  await createTestApp(DEVICE_SESSION);
  const requests = mockRoute('get', '/device', buildErrorResponse(403, 'forbidden'));

  await expect(getDevice()).rejects.toThrow();

  expect(requests).toHaveLength(1);
});

test("the API's 401 ends the session and deletes the token", async () => {
  const { store, services } = await createTestApp(DEVICE_SESSION);
  mockRoute('get', '/device', buildErrorResponse(401, 'unauthorized'));

  await expect(getDevice()).rejects.toThrow();

  await waitFor(() => expect(store.get(hasSessionEndedAtom)).toBe(true));
  expect(await services.tokenStore.readToken()).toBeNull();
});

test.each([200, 401, 502])(
  "a proxy's HTML page with status %i keeps the session",
  async (status) => {
    const { services } = await createTestApp(DEVICE_SESSION);
    mockRoute('get', '/device', HttpResponse.html('<h1>Sign in to Wi-Fi</h1>', { status }));

    expect(await getDevice().catch(getErrorMessage)).toBe(RETRY_MESSAGE);

    expect(await services.tokenStore.readToken()).not.toBeNull();
  },
);

test("a wrong device clock is corrected by the server's time", async () => {
  const { store } = await createTestApp(DEVICE_SESSION);
  const serverTime = Date.parse('2027-06-01T12:00:00Z');
  const headers = { 'X-Server-Time': String(serverTime) };
  mockRoute('get', '/device', HttpResponse.json(buildDevice(), { headers }));

  await getDevice();

  await waitFor(() => expect(store.get(nowAtom)).toBe(serverTime));
});
