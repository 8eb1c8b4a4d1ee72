import { waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { deleteTablet, getDevice, requestSignInCode } from '@/apis/generated/sdk.gen';
import { getErrorMessage } from '@/common/errors';
import { nowAtom } from '@/stores/clock';
import { hasSessionEndedAtom } from '@/stores/session';

import { apiServer, buildApiUrl, buildErrorResponse, mockRoute } from '../api/server';
import { buildDevice } from '../support/createTestTablet';
import { ACCOUNT_SESSION, createTestApp, DEVICE_SESSION, TABLET_ID } from '../support/render';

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

test('a sign-in code that could not be mailed is not requested again', async () => {
  await createTestApp(null);
  const requests = mockRoute('post', '/auth/code', buildErrorResponse(503, 'mail_unavailable'));

  await expect(requestSignInCode({ body: { email: 'dana@example.com' } })).rejects.toThrow();

  expect(requests).toHaveLength(1);
});

test('a deletion whose first reply was lost succeeds', async () => {
  await createTestApp(ACCOUNT_SESSION);
  const url = buildApiUrl(`/tablets/${TABLET_ID}`);
  apiServer.use(http.delete(url, () => HttpResponse.error(), { once: true }));

  expect(await deleteTablet({ path: { tablet_id: TABLET_ID } })).toMatchObject({ status: 204 });
});

test('deleting something that does not exist is refused', async () => {
  await createTestApp(ACCOUNT_SESSION);

  await expect(deleteTablet({ path: { tablet_id: TABLET_ID } })).rejects.toThrow('404');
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
