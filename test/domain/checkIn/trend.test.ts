import { buildTrend, describeTrendDay, getTrendEndDate } from '@/domain/checkIn/trend';

describe('check-in trend', () => {
  it('covers the 14 days that end on the given date', () => {
    const dates = buildTrend([], '2027-01-11').map((day) => day.date);

    expect([dates.length, dates[0], dates.at(-1)]).toEqual([14, '2026-12-29', '2027-01-11']);
  });

  it('tells a day without pain from a day without an answer', () => {
    const days = buildTrend([{ date: '2027-01-10', mood: null, pain: 0 }], '2027-01-11');

    expect(days.slice(-2).map(describeTrendDay)).toEqual([
      'January 10: pain 0 of 10',
      'January 11: no answer',
    ]);
  });

  it.each([
    ['2027-01-11', '2027-01-11'],
    ['2026-12-29', '2027-01-11'],
    ['2026-12-28', '2026-12-28'],
    ['2026-12-14', '2026-12-14'],
  ])('puts %s in the period that ends on %s', (date, expectedEndDate) => {
    expect(getTrendEndDate(date, '2027-01-11')).toBe(expectedEndDate);
  });
});
