import { http } from 'msw';

import { CHAT_TIMEOUT_MS, serverCompanion } from '@/services/voice/serverCompanion';

import { apiServer, buildApiUrl, buildErrorResponse, mockRoute } from '../../api/server';
import { createTestApp, DEVICE_SESSION, TABLET_ID } from '../../support/render';

const PATH = `/tablets/${TABLET_ID}/chat-replies`;

function generateReply() {
  return serverCompanion.generateReply(TABLET_ID, [{ role: 'user', content: 'Hello' }]);
}

beforeEach(() => createTestApp(DEVICE_SESSION));
afterEach(() => jest.useRealTimers());

test("the server's reply is returned", async () => {
  mockRoute('post', PATH, { reply: 'Hello to you.' });

  expect(await generateReply()).toBe('Hello to you.');
});

test('a refusal gives no reply', async () => {
  mockRoute('post', PATH, buildErrorResponse(429, 'rate_limited'));

  expect(await generateReply()).toBeNull();
});

test('a server that never answers gives no reply after the timeout', async () => {
  apiServer.use(http.post(buildApiUrl(PATH), () => new Promise<never>(() => undefined)));
  jest.useFakeTimers();

  const reply = generateReply();
  await jest.advanceTimersByTimeAsync(CHAT_TIMEOUT_MS);

  expect(await reply).toBeNull();
});
