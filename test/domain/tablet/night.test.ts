import { isNightTime } from '@/domain/tablet/night';

test.each([
  ['20:59', false],
  ['21:00', true],
  ['00:00', true],
  ['06:59', true],
  ['07:00', false],
])('in a window that spans midnight, night at %s is %s', (localTime, expected) => {
  expect(isNightTime(localTime, '21:00:00', '07:00:00')).toBe(expected);
});

test('a window within one day excludes the evening', () => {
  expect(isNightTime('23:00', '01:00', '06:00')).toBe(false);
});

test('equal start and end turn night off', () => {
  expect(isNightTime('21:00', '21:00', '21:00')).toBe(false);
});
