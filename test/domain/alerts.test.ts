import { formatAlertAge } from '@/domain/alerts';

import { buildAlert } from '../builders/alerts';

test.each([
  ['2027-01-11T14:14:30Z', 'Just now'],
  ['2027-01-11T14:15:59Z', 'Just now'],
  ['2027-01-11T14:27:00Z', '12 min ago'],
  ['2027-01-12T04:59:00Z', '14 hr ago'],
  ['2027-01-12T05:00:00Z', 'Yesterday'],
  ['2027-01-14T14:15:00Z', 'Mon, Jan 11'],
])('at %s, an alert raised at 9:15 AM in New York reads "%s"', (now, expectedAge) => {
  const alert = buildAlert({ raised_at: '2027-01-11T14:15:00Z' });
  expect(formatAlertAge(alert, Date.parse(now))).toBe(expectedAge);
});
