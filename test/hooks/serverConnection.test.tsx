import { act, renderHook } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { useServerConnection } from '@/hooks/useServerConnection';

import { createTestApp, DEVICE_SESSION } from '../support/render';

const QUERY_KEY = ['schedule'];

async function renderConnection() {
  const { services, queryClient, Providers } = await createTestApp(DEVICE_SESSION);
  queryClient.setQueryData(QUERY_KEY, []);
  renderHook(useServerConnection, { wrapper: Providers });
  return {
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
