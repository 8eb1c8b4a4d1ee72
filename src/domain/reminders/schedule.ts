import { z } from 'zod';

import type { OccurrenceRead, ReminderScheduleRead, ScheduledReminderRead } from '@/apis/generated';
import { toInstant } from '@/domain/time';

import { getOccurrenceKey, RESPONSE_TIMEOUT_MS, type Occurrence } from './occurrences';

/** A routine reminder that was created by voice and is not yet in the synced schedule. */
export const voiceReminderSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** The date of its first occurrence. */
  startDate: z.string(),
  timeLocal: z.string(),
  rrule: z.string(),
  timezone: z.string(),
  /** The server refused it, so only its first occurrence fires, from this copy. */
  isRefused: z.boolean().optional(),
});

export type VoiceReminder = z.infer<typeof voiceReminderSchema>;

/** Flattens the synced schedule, and adds the first occurrence of each of `voiceReminders`. */
export function listScheduledOccurrences(
  schedule: ReminderScheduleRead | null,
  voiceReminders: VoiceReminder[],
): Occurrence[] {
  const syncedReminders = schedule?.reminders ?? [];
  const events = schedule?.events ?? [];
  const syncedIds = new Set([
    ...syncedReminders.map((reminder) => reminder.id),
    ...events.map((event) => event.reminder_id),
  ]);
  const localReminders = voiceReminders
    .filter((reminder) => !syncedIds.has(reminder.id))
    .map(convertVoiceReminder);
  return [
    ...events.flatMap(convertEvent),
    ...[...syncedReminders, ...localReminders].flatMap(convertReminder),
  ];
}

function convertVoiceReminder(reminder: VoiceReminder): ScheduledReminderRead {
  const { id, title, startDate, timeLocal, timezone } = reminder;
  const dueAt = new Date(toInstant(startDate, timeLocal, timezone)).toISOString();
  const occurrences = [{ local_date: startDate, due_at: dueAt }];
  return { id, kind: 'routine', title, speak_text: '', questions: null, occurrences };
}

function convertReminder(reminder: ScheduledReminderRead): Occurrence[] {
  return reminder.occurrences.map(({ local_date, due_at }) => ({
    key: getOccurrenceKey(reminder.id, local_date),
    reminderId: reminder.id,
    localDate: local_date,
    kind: reminder.kind,
    title: reminder.title,
    speakText: reminder.speak_text,
    questions: reminder.questions ?? [],
    dueAt: Date.parse(due_at),
    promptAt: Date.parse(due_at),
    state: 'pending',
    snoozeCount: 0,
    actedAt: null,
  }));
}

function convertEvent(event: OccurrenceRead): Occurrence[] {
  if (event.state === 'paused' || event.state === 'canceled') return [];
  const occurrence: Occurrence = {
    key: getOccurrenceKey(event.reminder_id, event.local_date),
    reminderId: event.reminder_id,
    localDate: event.local_date,
    kind: event.kind,
    title: event.title,
    speakText: event.speak_text,
    questions: event.questions ?? [],
    dueAt: Date.parse(event.due_at),
    promptAt: Date.parse(event.deadline_at) - RESPONSE_TIMEOUT_MS,
    state: event.state,
    snoozeCount: event.snooze_count,
    actedAt: event.acted_at === null ? null : Date.parse(event.acted_at),
  };
  return [occurrence];
}
