import { buildRule, describeRule, parseRule, type Repeat } from '@/domain/reminders/repeatRule';

const START_DATE = '2027-01-11';
const CASES: [Partial<Repeat>, string, string][] = [
  [{ mode: 'once' }, 'FREQ=DAILY;COUNT=1', 'once'],
  [{ mode: 'daily' }, 'FREQ=DAILY', 'daily'],
  [{ mode: 'daily', endDate: '2027-03-01' }, 'FREQ=DAILY;UNTIL=20270301', 'daily until Mar 1'],
  [{ mode: 'weekdays', weekdays: ['MO', 'TH'] }, 'FREQ=WEEKLY;BYDAY=MO,TH', 'Mon, Thu'],
  [{ mode: 'interval', intervalDays: 3 }, 'FREQ=DAILY;INTERVAL=3', 'every 3 days'],
  [{ mode: 'monthly' }, 'FREQ=MONTHLY', 'monthly'],
];

function buildRepeat(overrides: Partial<Repeat>): Repeat {
  return { mode: 'daily', weekdays: [], intervalDays: 2, endDate: null, ...overrides };
}

describe.each(CASES)('%j', (overrides, rule, expectedDescription) => {
  test('builds its rule', () => {
    expect(buildRule(buildRepeat(overrides), START_DATE)).toBe(rule);
  });

  test('is parsed back from its rule', () => {
    expect(parseRule(rule, START_DATE)).toEqual(buildRepeat(overrides));
  });

  test('is described in words', () => {
    expect(describeRule(rule, START_DATE)).toBe(expectedDescription);
  });
});

test('a monthly rule on the 30th falls back to the last day of February', () => {
  expect(buildRule(buildRepeat({ mode: 'monthly' }), '2027-01-30')).toBe(
    'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1',
  );
});

test('a rule that the form cannot express is custom', () => {
  expect(parseRule('FREQ=WEEKLY;INTERVAL=2;BYDAY=MO', START_DATE).mode).toBe('custom');
});
