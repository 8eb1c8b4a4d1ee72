import type { OccurrenceRead, ReminderRead, ReminderScheduleRead } from '@/apis/generated';
import { getOccurrenceKey, type Occurrence } from '@/domain/reminders/occurrences';

export const REMINDER_ID = '7b0f6a52-3c1d-4e8a-9f10-000000000001';
export const LOCAL_DATE = '2027-01-11';
/** 9:00 AM in New York on `LOCAL_DATE`. */
export const DUE_AT = Date.parse('2027-01-11T14:00:00Z');

export function buildOccurrence(overrides: Partial<Occurrence> = {}): Occurrence {
  const { reminderId = REMINDER_ID, localDate = LOCAL_DATE, dueAt = DUE_AT } = overrides;
  return {
    key: getOccurrenceKey(reminderId, localDate),
    reminderId,
    localDate,
    kind: 'medication',
    title: 'Blood pressure pill',
    speakText: '',
    questions: [],
    dueAt,
    promptAt: dueAt,
    state: 'pending',
    snoozeCount: 0,
    actedAt: null,
    ...overrides,
  };
}

export function buildReminderRead(overrides: Partial<ReminderRead> = {}): ReminderRead {
  return {
    id: REMINDER_ID,
    tablet_id: '7b0f6a52-3c1d-4e8a-9f10-0000000000aa',
    kind: 'medication',
    title: 'Blood pressure pill',
    speak_text: '',
    time_local: '09:00:00',
    start_date: LOCAL_DATE,
    rrule: 'FREQ=DAILY',
    questions: null,
    enabled: true,
    created_by: null,
    source: 'caregiver',
    next_local_date: LOCAL_DATE,
    next_due_at: new Date(DUE_AT).toISOString(),
    ...overrides,
  };
}

export function buildOccurrenceRead(overrides: Partial<OccurrenceRead> = {}): OccurrenceRead {
  return {
    reminder_id: REMINDER_ID,
    local_date: LOCAL_DATE,
    kind: 'medication',
    title: 'Blood pressure pill',
    speak_text: '',
    questions: null,
    due_at: '2027-01-11T14:00:00Z',
    deadline_at: '2027-01-11T14:15:00Z',
    state: 'pending',
    snooze_count: 0,
    acted_at: null,
    missed_reason: null,
    is_tablet_unlinked: false,
    done_by_name: null,
    ...overrides,
  };
}

/** Builds a schedule with one reminder for each of `occurrences`. */
export function buildSchedule(
  occurrences: Occurrence[],
  overrides: Partial<ReminderScheduleRead> = {},
): ReminderScheduleRead {
  return {
    revision: 1,
    start_date: '2027-01-09',
    resume_date: null,
    events: [],
    reminders: occurrences.map((occurrence) => ({
      id: occurrence.reminderId,
      kind: occurrence.kind,
      title: occurrence.title,
      speak_text: occurrence.speakText,
      questions: occurrence.questions,
      occurrences: [
        { local_date: occurrence.localDate, due_at: new Date(occurrence.dueAt).toISOString() },
      ],
    })),
    ...overrides,
  };
}
