import { z } from 'zod';

import type { OccurrenceReport } from '@/apis/generated';
import { MINUTE_MS } from '@/domain/time';

import {
  canSnooze,
  compareOccurrences,
  getDeadline,
  isDue,
  occurrenceSchema,
  SNOOZE_DURATION_MS,
  type Occurrence,
} from './occurrences';

const CLOCK_TOLERANCE_MS = MINUTE_MS;

const occurrenceRecordSchema = occurrenceSchema.extend({
  state: occurrenceSchema.shape.state.exclude(['pending']),
  isAcknowledged: z.boolean(),
});

/** What happened on this tablet, by occurrence key. It outlives restarts and schedule syncs. */
export const occurrenceRecordsSchema = z.record(z.string(), occurrenceRecordSchema);

export type OccurrenceRecord = z.infer<typeof occurrenceRecordSchema>;
export type OccurrenceRecords = z.infer<typeof occurrenceRecordsSchema>;

/** Overlays `records` on the synced schedule. A done record outlives its reminder's deletion. */
export function mergeRecords(scheduled: Occurrence[], records: OccurrenceRecords): Occurrence[] {
  const merged = new Map<string, Occurrence>();
  for (const record of Object.values(records)) {
    if (record.state === 'done') merged.set(record.key, record);
  }
  for (const occurrence of scheduled) {
    merged.set(occurrence.key, mergeRecord(occurrence, records[occurrence.key]));
  }
  return [...merged.values()].sort(compareOccurrences);
}

function mergeRecord(occurrence: Occurrence, record: Occurrence | undefined): Occurrence {
  if (!record || occurrence.state === 'done') return occurrence;
  if (record.state === 'done') return record;
  // The server's "missed" is not final: it cannot know of a snooze that was made offline.
  const { dueAt, promptAt, state, snoozeCount, actedAt } = record;
  return { ...occurrence, dueAt, promptAt, state, snoozeCount, actedAt };
}

function writeRecord(
  records: OccurrenceRecords,
  occurrence: Omit<OccurrenceRecord, 'isAcknowledged'>,
): OccurrenceRecords {
  if (records[occurrence.key]?.state === 'done') return records;
  return { ...records, [occurrence.key]: { ...occurrence, isAcknowledged: false } };
}

/** A prompt that a fast clock showed too early must not use up the occurrence. Done stays final. */
function dropPrematureRecords(records: OccurrenceRecords, now: number): OccurrenceRecords {
  const entries = Object.entries(records);
  const keptEntries = entries.filter(
    ([, { state, dueAt }]) => state === 'done' || dueAt <= now + CLOCK_TOLERANCE_MS,
  );
  return keptEntries.length === entries.length ? records : Object.fromEntries(keptEntries);
}

/**
 * Records each occurrence that has become due as shown, and each shown one past its deadline as
 * missed. One that was never shown gets no record. Returns `records` itself when nothing changes.
 */
export function advanceRecords(
  records: OccurrenceRecords,
  occurrences: Occurrence[],
  now: number,
): OccurrenceRecords {
  let nextRecords = dropPrematureRecords(records, now);
  for (const syncedOccurrence of occurrences) {
    const record = nextRecords[syncedOccurrence.key];
    const occurrence = mergeRecord(syncedOccurrence, record);
    if (isDue(occurrence, now) && record?.state !== 'shown') {
      nextRecords = writeRecord(nextRecords, { ...occurrence, state: 'shown' });
    } else if (record && occurrence.state === 'shown' && now >= getDeadline(occurrence)) {
      nextRecords = writeRecord(nextRecords, { ...occurrence, state: 'missed' });
    }
  }
  return nextRecords;
}

export function recordDone(
  records: OccurrenceRecords,
  occurrence: Occurrence,
  now: number,
): OccurrenceRecords {
  return writeRecord(records, { ...occurrence, state: 'done', actedAt: now });
}

export function recordSnooze(
  records: OccurrenceRecords,
  occurrence: Occurrence,
  now: number,
): OccurrenceRecords {
  const current = mergeRecord(occurrence, records[occurrence.key]);
  if (!isDue(current, now) || !canSnooze(current)) return records;
  return writeRecord(records, {
    ...current,
    state: 'snoozed',
    snoozeCount: current.snoozeCount + 1,
    promptAt: now + SNOOZE_DURATION_MS,
    actedAt: now,
  });
}

export function listUnacknowledged(records: OccurrenceRecords): OccurrenceRecord[] {
  return Object.values(records).filter((record) => !record.isAcknowledged);
}

/** Marks `reported` as acknowledged, except where the record has changed since it was sent. */
export function acknowledgeRecords(
  records: OccurrenceRecords,
  reported: Occurrence[],
): OccurrenceRecords {
  const nextRecords = { ...records };
  for (const { key, state, snoozeCount } of reported) {
    const record = records[key];
    if (record?.state === state && record.snoozeCount === snoozeCount) {
      nextRecords[key] = { ...record, isAcknowledged: true };
    }
  }
  return nextRecords;
}

/** Prunes by the schedule's `startDate`, so that a wrong device clock cannot erase a done record. */
export function pruneRecords(records: OccurrenceRecords, startDate: string): OccurrenceRecords {
  return Object.fromEntries(
    Object.entries(records).filter(
      ([, record]) => !record.isAcknowledged || record.localDate >= startDate,
    ),
  );
}

export function buildReport(record: OccurrenceRecord): OccurrenceReport {
  return {
    reminder_id: record.reminderId,
    local_date: record.localDate,
    state: record.state,
    snooze_count: record.snoozeCount,
    due_at: new Date(record.dueAt).toISOString(),
    deadline_at: new Date(getDeadline(record)).toISOString(),
    acted_at: record.actedAt === null ? null : new Date(record.actedAt).toISOString(),
  };
}
