import { act, renderHook, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import type { MessageCreate } from '@/apis/generated';
import type { OutboxEntry } from '@/domain/messages/outbox';
import { useOutboxDelivery } from '@/hooks/messages/useOutboxDelivery';
import { isSocketConnectedAtom } from '@/stores/connection';
import { outboxAtom } from '@/stores/outbox';

import { apiServer, buildApiUrl, buildErrorResponse } from '../api/server';
import { buildMessage, buildOutboxEntry } from '../builders/messages';
import { ACCOUNT_SESSION, createTestApp, DEVICE_SESSION, type TestApp } from '../support/render';

const OTHER_TABLET_ID = '11111111-2222-4333-8444-555555555555';
const PHOTO = { fileName: 'photo-1', kind: 'image', name: 'photo.jpg' } as const;

/** Accepts every message, except those whose body is a key of `failures`. */
function mockMessageRoute(failures: Record<string, Response> = {}) {
  const accepted: MessageCreate[] = [];
  apiServer.use(
    http.post(buildApiUrl('/tablets/:tabletId/messages'), async ({ request }) => {
      const message = (await request.json()) as MessageCreate;
      const failure = failures[message.body ?? ''];
      if (failure) return failure.clone();
      accepted.push(message);
      return HttpResponse.json(buildMessage({ id: message.id }));
    }),
  );
  return accepted;
}

const buildTemporaryFailure = () => buildErrorResponse(429, 'rate_limited');

async function startDelivery(entries: Partial<OutboxEntry>[], session = ACCOUNT_SESSION) {
  const app = await createTestApp(session);
  await app.store.set(outboxAtom, entries.map(buildOutboxEntry));
  const { unmount } = renderHook(useOutboxDelivery, { wrapper: app.Providers });
  return { ...app, unmount };
}

function waitForStatuses(app: TestApp, expected: OutboxEntry['status'][]) {
  return waitFor(() =>
    expect(app.store.get(outboxAtom).map(({ status }) => status)).toEqual(expected),
  );
}

function reconnect(app: TestApp) {
  act(() => app.store.set(isSocketConnectedAtom, true));
}

test('a text waits behind the photo queued before it', async () => {
  const accepted = mockMessageRoute();
  const app = await startDelivery([{ media: PHOTO }, { body: 'Second' }]);
  await waitForStatuses(app, []);
  expect(accepted.map(({ kind }) => kind)).toEqual(['photo', 'text']);
});

test('a failed attempt holds back the later messages', async () => {
  const accepted = mockMessageRoute({ First: buildTemporaryFailure() });
  const app = await startDelivery([{ body: 'First' }, { body: 'Second' }]);
  await waitForStatuses(app, ['waiting', 'waiting']);
  expect(accepted).toEqual([]);
});

test("one tablet's failure does not hold back another tablet's message", async () => {
  const accepted = mockMessageRoute({ First: buildTemporaryFailure() });
  await startDelivery([{ body: 'First' }, { body: 'Second', tabletId: OTHER_TABLET_ID }]);
  await waitFor(() => expect(accepted).toMatchObject([{ body: 'Second' }]));
});

test('a refused message stays in the outbox and lets later ones pass', async () => {
  mockMessageRoute({ First: buildErrorResponse(403, 'upgrade_required') });
  const app = await startDelivery([{ body: 'First' }, { body: 'Second' }]);
  await waitForStatuses(app, ['refused']);
});

test('the tablet drops a refused message', async () => {
  mockMessageRoute({ First: buildErrorResponse(404, 'not_found') });
  const app = await startDelivery([{ body: 'First' }], DEVICE_SESSION);
  await waitForStatuses(app, []);
});

test('a retry after reconnection does not upload the photo again', async () => {
  mockMessageRoute({ Caption: buildTemporaryFailure() });
  const app = await startDelivery([{ body: 'Caption', media: PHOTO }]);
  await waitForStatuses(app, ['waiting']);
  mockMessageRoute();
  reconnect(app);
  await waitForStatuses(app, []);
  expect(app.services.mediaStaging.uploadFile).toHaveBeenCalledTimes(1);
});

test('an unsent message is sent under the same ID after a restart', async () => {
  mockMessageRoute({ First: buildTemporaryFailure() });
  const app = await startDelivery([{ body: 'First' }]);
  await waitForStatuses(app, ['waiting']);
  app.unmount();

  const accepted = mockMessageRoute();
  const restartedApp = await createTestApp(ACCOUNT_SESSION, app.services);
  renderHook(useOutboxDelivery, { wrapper: restartedApp.Providers });

  await waitForStatuses(restartedApp, []);
  expect(accepted).toMatchObject([{ id: app.store.get(outboxAtom)[0]?.id }]);
});
