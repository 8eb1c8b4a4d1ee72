import type { CallRead } from '@/apis/generated';
import { describeCallParties, getCallResult } from '@/domain/calls/callLog';
import { formatCallDuration } from '@/domain/calls/wording';

import { buildCall } from '../../api/calls';

test.each<[string, Partial<CallRead>]>([
  ['12 min', {}],
  ['Under 1 min', { ended_at: '2027-01-11T14:00:50Z' }],
  ['1 hr 0 min', { ended_at: '2027-01-11T14:59:50Z' }],
  ['12 min · dropped', { end_reason: null }],
  ['On now', { state: 'connected', ended_at: null, end_reason: null }],
  ['Tablet offline', { connected_at: null, end_reason: 'unreachable' }],
  ['No answer', { connected_at: null, end_reason: 'unreachable', direction: 'from_tablet' }],
])('labels a call "%s"', (expectedLabel, fields) => {
  expect(getCallResult(buildCall(fields)).label).toBe(expectedLabel);
});

test('describes a call to a deleted account', () => {
  const call = buildCall({ caller: null, direction: 'from_tablet' });
  expect(describeCallParties(call, 'Ruth')).toBe('Ruth called a former contact');
});

test.each([
  [-400, '0:00'],
  [247_900, '4:07'],
  [3_847_000, '1:04:07'],
])('formats a duration of %d ms as %s', (durationMs, expectedText) => {
  expect(formatCallDuration(durationMs)).toBe(expectedText);
});
