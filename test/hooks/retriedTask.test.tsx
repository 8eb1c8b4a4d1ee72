import { act, renderHook } from '@testing-library/react-native';

import { SECOND_MS } from '@/domain/time';
import { useRetriedTask } from '@/hooks/useRetriedTask';

import { createTestApp, DEVICE_SESSION } from '../support/render';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('each consecutive failure waits longer', async () => {
  const { Providers } = await createTestApp(DEVICE_SESSION);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const task = jest.fn(() => Promise.reject(new Error('The server is unavailable')));
  renderHook(() => useRetriedTask(true, task), { wrapper: Providers });

  const runCounts = [];
  for (const elapsedS of [1, 3, 3, 6, 6]) {
    await act(() => jest.advanceTimersByTimeAsync(elapsedS * SECOND_MS));
    runCounts.push(task.mock.calls.length);
  }

  expect(runCounts).toEqual([1, 1, 2, 2, 3]);
});
