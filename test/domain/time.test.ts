import { formatRelativeDate, formatTime, getLocalDate, toInstant } from '@/domain/time';

test('the local date follows the given zone', () => {
  expect(getLocalDate('2027-01-12T03:00:00Z', 'America/New_York')).toBe('2027-01-11');
});

test('a time is formatted in the given zone', () => {
  expect(formatTime('2027-07-01T13:05:00Z', 'America/New_York')).toBe('9:05 AM');
});

test('a local time that daylight saving skips moves forward by the gap', () => {
  const instant = toInstant('2027-03-14', '02:30', 'America/New_York');
  expect(formatTime(instant, 'America/New_York')).toBe('3:30 AM');
});

test('a date in another year names its year', () => {
  expect(formatRelativeDate('2026-12-20', '2027-01-11')).toBe('Dec 20, 2026');
});
