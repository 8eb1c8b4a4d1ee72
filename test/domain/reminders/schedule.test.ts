import { listScheduledOccurrences } from '@/domain/reminders/schedule';

import {
  buildOccurrence,
  buildOccurrenceRead,
  buildSchedule,
  DUE_AT,
  LOCAL_DATE,
  REMINDER_ID,
} from '../../builders/reminders';

const voiceReminder = {
  id: REMINDER_ID,
  title: 'Water the plants',
  startDate: LOCAL_DATE,
  timeLocal: '09:00',
  rrule: 'FREQ=DAILY;COUNT=1',
  timezone: 'America/New_York',
};

test.each(['paused', 'canceled'] as const)('a %s event is never listed', (state) => {
  const schedule = buildSchedule([], { events: [buildOccurrenceRead({ state })] });

  expect(listScheduledOccurrences(schedule, [])).toEqual([]);
});

test('a snoozed event prompts 15 minutes before its deadline', () => {
  const event = buildOccurrenceRead({ state: 'snoozed', deadline_at: '2027-01-11T14:25:00Z' });

  const [occurrence] = listScheduledOccurrences(buildSchedule([], { events: [event] }), []);

  expect(occurrence?.promptAt).toBe(Date.parse('2027-01-11T14:10:00Z'));
});

test('an unsynced voice reminder has its first occurrence', () => {
  expect(listScheduledOccurrences(null, [voiceReminder])).toMatchObject([
    { kind: 'routine', title: 'Water the plants', dueAt: DUE_AT },
  ]);
});

test('a voice reminder is listed once after it is synced', () => {
  const schedule = buildSchedule([buildOccurrence()]);

  expect(listScheduledOccurrences(schedule, [voiceReminder])).toHaveLength(1);
});
