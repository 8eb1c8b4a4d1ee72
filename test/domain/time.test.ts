import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone';
import fc from 'fast-check';

import {
  formatRelativeDate,
  formatTime,
  getDeviceTimezone,
  getLocalDate,
  toInstant,
  toZonedTime,
} from '@/domain/time';

afterEach(() => jest.restoreAllMocks());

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

test('a local time that occurs twice is the first of the two', () => {
  expect(toInstant('2027-11-07', '01:30', 'America/New_York')).toBe(Date.UTC(2027, 10, 7, 5, 30));
});

test('a zone that the device does not know falls back to its own zone', () => {
  const instant = '2027-07-01T13:05:00Z';
  expect(formatTime(instant, 'Mars/Olympus_Mons')).toBe(formatTime(instant, getDeviceTimezone()));
});

test('a time is right where Intl labels the hours of "GMT+2" as the minute, as Hermes on iOS does', () => {
  const { formatToParts } = Intl.DateTimeFormat.prototype;
  jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockImplementation(function (
    this: Intl.DateTimeFormat,
    date,
  ) {
    return formatToParts
      .call(this, date)
      .map((part) => (part.value === 'GMT+2' ? { type: 'minute', value: '2' } : part));
  });

  expect(formatTime('2027-07-01T13:45:00Z', 'Europe/Berlin')).toBe('3:45 PM');
});

describe("conversions agree with dayjs's timezone plugin", () => {
  dayjs.extend(timezonePlugin);
  const timezones = fc.constantFrom(
    'UTC',
    'America/Los_Angeles',
    'America/Santiago',
    'America/St_Johns',
    'Europe/London',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  );
  // Each of these days has a clock change in one of the zones.
  const dates = fc.constantFrom('03-14', '03-28', '04-03', '04-04', '09-05', '10-03', '10-31');
  const times = fc.integer({ min: 0, max: 95 }).map((quarterHourCount) =>
    dayjs
      .utc(0)
      .add(quarterHourCount * 15, 'minute')
      .format('HH:mm'),
  );
  const options = { seed: 1, numRuns: 2000 };

  test('from an instant', () => {
    const property = fc.property(dates, times, timezones, (date, time, timezone) => {
      const instant = `2027-${date}T${time}:07.123Z`;
      expect(toZonedTime(instant, timezone).format()).toBe(dayjs(instant).tz(timezone).format());
    });
    fc.assert(property, options);
  });

  test('to an instant', () => {
    const property = fc.property(dates, times, timezones, (date, time, timezone) => {
      const expectedInstant = dayjs.tz(`2027-${date} ${time}`, timezone).valueOf();
      expect(toInstant(`2027-${date}`, time, timezone)).toBe(expectedInstant);
    });
    fc.assert(property, options);
  });
});
