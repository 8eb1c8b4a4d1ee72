import { getRetryDelayMs } from '@/domain/backoff';

test('the delay doubles with each failure, up to 30 seconds', () => {
  const delays = [1, 2, 3, 2000].map((failureCount) => getRetryDelayMs(failureCount, 1));
  expect(delays).toEqual([10_000, 20_000, 30_000, 30_000]);
});

test('jitter shortens the delay by at most half', () => {
  expect(getRetryDelayMs(1, 0)).toBe(5000);
});
