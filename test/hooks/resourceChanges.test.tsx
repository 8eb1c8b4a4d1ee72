import { act, renderHook } from '@testing-library/react-native';

import { BURST_WINDOW_MS, useResourceChanges } from '@/hooks/useResourceChanges';

import { ACCOUNT_SESSION, createTestApp } from '../support/render';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns the spy that counts refetches. */
async function emitChanges(tabletIds: string[], resource = 'alerts', intervalMs = 0) {
  const { Providers, queryClient, services } = await createTestApp(ACCOUNT_SESSION);
  const invalidateQueries = jest.spyOn(queryClient, 'invalidateQueries');
  renderHook(useResourceChanges, { wrapper: Providers });
  await act(async () => {
    for (const tablet_id of tabletIds) {
      services.socket.emit('resource:changed', { resource, tablet_id });
      if (intervalMs > 0) await jest.advanceTimersByTimeAsync(intervalMs);
    }
  });
  return invalidateQueries;
}

test("one tablet's changes are refetched without delay", async () => {
  expect(await emitChanges(['first', 'first'])).toHaveBeenCalledTimes(2);
});

test('changes to 40 tablets cause one refetch at once and one after the window', async () => {
  const invalidateQueries = await emitChanges(Array.from({ length: 40 }, (_, index) => `${index}`));
  expect(invalidateQueries).toHaveBeenCalledTimes(1);
  await act(() => jest.advanceTimersByTimeAsync(4 * BURST_WINDOW_MS));
  expect(invalidateQueries).toHaveBeenCalledTimes(2);
});

test.each([
  ['reminders', 8],
  ['alerts', 41],
])(
  'changes to the %s of 400 tablets over 20 seconds cause %i refetches',
  async (resource, expectedCount) => {
    const tabletIds = Array.from({ length: 400 }, (_, index) => `${index}`);
    expect(await emitChanges(tabletIds, resource, 50)).toHaveBeenCalledTimes(expectedCount);
  },
);
