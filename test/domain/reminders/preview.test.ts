import { buildPreview } from '@/domain/reminders/preview';

import { buildOccurrenceRead } from '../../builders/reminders';

const TIMEZONE = 'America/New_York';
// 8:30 AM in New York; the saved occurrence is at 9:00 AM.
const NOW = Date.parse('2027-01-11T13:30:00Z');

function buildInstants(utcTime: string) {
  return [11, 12, 13, 14].map((day) => `2027-01-${day}T${utcTime}:00Z`);
}

const PAST_INSTANTS = buildInstants('13:00');
const FUTURE_INSTANTS = buildInstants('16:00');

test('a new reminder later today starts today', () => {
  expect(buildPreview(FUTURE_INSTANTS, undefined, NOW, TIMEZONE)).toEqual({
    instants: FUTURE_INSTANTS.slice(0, 3),
    note: null,
  });
});

test('a new reminder whose time has passed starts tomorrow', () => {
  expect(buildPreview(PAST_INSTANTS, undefined, NOW, TIMEZONE).instants).toEqual(
    PAST_INSTANTS.slice(1),
  );
});

test('an awaited dose moved to a past time keeps its old time today', () => {
  const saved = buildOccurrenceRead();

  expect(buildPreview(PAST_INSTANTS, saved, NOW, TIMEZONE)).toEqual({
    instants: [saved.due_at, ...PAST_INSTANTS.slice(1, 3)],
    note: expect.stringContaining('stays at 9:00 AM'),
  });
});

test('a done dose moved to a later time does not return today', () => {
  const saved = buildOccurrenceRead({ state: 'done' });

  expect(buildPreview(FUTURE_INSTANTS, saved, NOW, TIMEZONE)).toEqual({
    instants: FUTURE_INSTANTS.slice(1),
    note: expect.stringContaining("won't ring again"),
  });
});
