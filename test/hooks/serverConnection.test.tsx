import { act, renderHook } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { useServerConnection } from '@/hooks/useServerConnection';
import type { Services } from '@/services/types';

import { createTestApp, DEVICE_SESSION } from '../support/render';

const QUERY_KEY = ['schedule'];

async function renderConnection() {
  const { services, queryClient, Providers } = await createTestApp(DEVICE_SESSION);
  queryClient.setQueryData(QUERY_KEY, []);
  const connectRealtime = jest.spyOn(services as Services, 'connectRealtime');
  renderHook(useServerConnection, { wrapper: Providers });
  return {
    queryClient,
    loadAuth: () => connectRealtime.mock.calls[0]?.[0](),
    emit: (eventName: string, payload?: unknown) =>
      act(async () => services.socket.emit(eventName, payload)),
    isInvalidated: () => queryClient.getQueryState(QUERY_KEY)?.isInvalidated,
  };
}

afterEach(() => void jest.useRealTimers());

test('a connection alone refetches nothing', async () => {
  const { emit, isInvalidated } = await renderConnection();
  await emit('connect');
  expect(isInvalidated()).toBe(false);
});

test('the sync event refetches every resource', async () => {
  const { emit, isInvalidated } = await renderConnection();
  await emit('sync:due');
  expect(isInvalidated()).toBe(true);
});

test('a connection that missed no change refetches nothing', async () => {
  const { emit, isInvalidated } = await renderConnection();
  await emit('sync:current');
  expect(isInvalidated()).toBe(false);
});

test('a connection that missed no change refetches a query that had failed', async () => {
  const { emit, isInvalidated, queryClient } = await renderConnection();
  queryClient.getQueryCache().find({ queryKey: QUERY_KEY })?.setState({ status: 'error' });
  await emit('sync:current');
  expect(isInvalidated()).toBe(true);
});

test('the next connection presents the latest revision', async () => {
  const { emit, loadAuth } = await renderConnection();
  await emit('sync:due', { revision: 'a' });
  await emit('sync:revision', { previous_revision: 'a', revision: 'b' });
  expect(await loadAuth()).toMatchObject({ revision: 'b' });
});

test.each([
  { previousRevision: 'a', isRefetchExpected: false },
  { previousRevision: 'lost', isRefetchExpected: true },
])(
  'holding revision a, one that follows $previousRevision refetches everything: $isRefetchExpected',
  async ({ previousRevision, isRefetchExpected }) => {
    const { emit, isInvalidated, queryClient } = await renderConnection();
    await emit('sync:due', { revision: 'a' });
    queryClient.setQueryData(QUERY_KEY, []);
    await emit('sync:revision', { previous_revision: previousRevision, revision: 'c' });
    expect(isInvalidated()).toBe(isRefetchExpected);
  },
);

test('a revision that follows a lost one replaces the outdated revision', async () => {
  const { emit, loadAuth } = await renderConnection();
  await emit('sync:due', { revision: 'a' });
  await emit('sync:revision', { previous_revision: 'b', revision: 'c' });
  expect(await loadAuth()).toMatchObject({ revision: 'c' });
});

test('a revision is not adopted between a reconnection and its sync', async () => {
  const { emit, loadAuth } = await renderConnection();
  await emit('sync:due', { revision: 'a' });
  await emit('disconnect', 'transport close');
  await emit('connect');
  await emit('sync:revision', { previous_revision: 'a', revision: 'b' });
  expect(await loadAuth()).toMatchObject({ revision: 'a' });
});

test('an outage refetches nothing', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const { emit, isInvalidated } = await renderConnection();
  await emit('connect_error', new Error('websocket error'));
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
  expect(isInvalidated()).toBe(false);
});

test('a refused token causes a refetch, whose 401 ends the session', async () => {
  const { emit, isInvalidated } = await renderConnection();
  await emit('connect_error', new Error('unauthorized'));
  expect(isInvalidated()).toBe(true);
});
