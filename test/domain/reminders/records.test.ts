import { findLastMedicationDone, isDue } from '@/domain/reminders/occurrences';
import {
  acknowledgeRecords,
  advanceRecords,
  listUnacknowledged,
  mergeRecords,
  pruneRecords,
  recordDone,
  recordSnooze,
  type OccurrenceRecords,
} from '@/domain/reminders/records';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import { buildOccurrence, DUE_AT } from '../../builders/reminders';

const dose = buildOccurrence();
const shownRecords = advanceRecords({}, [dose], DUE_AT);
const doneRecords = recordDone(shownRecords, dose, DUE_AT + MINUTE_MS);

function getInstantAfter(minuteCount: number) {
  return DUE_AT + minuteCount * MINUTE_MS;
}

function listDue(records: OccurrenceRecords, now: number, scheduled = [dose]) {
  return mergeRecords(scheduled, records).filter((occurrence) => isDue(occurrence, now));
}

test.each([
  [-1, 0],
  [0, 1],
  [15 * MINUTE_MS - 1, 1],
  [15 * MINUTE_MS, 0],
])('%i ms after the due time, %i occurrences are due', (elapsedMs, expectedCount) => {
  expect(listDue({}, DUE_AT + elapsedMs)).toHaveLength(expectedCount);
});

test('a shown occurrence is missed at its deadline', () => {
  expect(advanceRecords(shownRecords, [dose], getInstantAfter(15))[dose.key]?.state).toBe('missed');
});

test('an occurrence that was never shown is not reported as missed', () => {
  expect(advanceRecords({}, [dose], getInstantAfter(20))).toEqual({});
});

test('a dose missed under a fast clock is shown at its real time after the correction', () => {
  const missedRecords = advanceRecords(shownRecords, [dose], getInstantAfter(15));

  const correctedRecords = advanceRecords(missedRecords, [dose], DUE_AT - HOUR_MS);

  expect(listDue(correctedRecords, DUE_AT)).toHaveLength(1);
});

test('a snooze returns after 10 minutes with 15 minutes to answer', () => {
  const records = recordSnooze(shownRecords, dose, getInstantAfter(4));

  const dueCounts = [13, 14, 28, 29].map((n) => listDue(records, getInstantAfter(n)).length);

  expect(dueCounts).toEqual([0, 1, 1, 0]);
});

test('doses due together queue in the order of their titles, as the phone lists them', () => {
  const scheduled = [
    buildOccurrence({ reminderId: 'a', title: 'Vitamin D' }),
    buildOccurrence({ reminderId: 'b', title: 'Aspirin' }),
  ];

  expect(listDue({}, DUE_AT, scheduled).map(({ title }) => title)).toEqual([
    'Aspirin',
    'Vitamin D',
  ]);
});

test('a fourth snooze is refused', () => {
  const records = [0, 10, 20, 30].reduce(
    (current, minuteCount) => recordSnooze(current, dose, getInstantAfter(minuteCount)),
    shownRecords,
  );

  expect(records[dose.key]).toMatchObject({ snoozeCount: 3, promptAt: getInstantAfter(30) });
});

test('a double tap on Later counts as one snooze', () => {
  const records = recordSnooze(recordSnooze(shownRecords, dose, DUE_AT), dose, DUE_AT + 100);

  expect(records[dose.key]?.snoozeCount).toBe(1);
});

test('a dose whose time is edited after it was done does not fire again', () => {
  const editedDose = buildOccurrence({ dueAt: DUE_AT + HOUR_MS });

  expect(listDue(doneRecords, editedDose.dueAt, [editedDose])).toEqual([]);
});

test('a dose marked done from the phone is dropped while it is shown', () => {
  expect(listDue(shownRecords, DUE_AT, [buildOccurrence({ state: 'done' })])).toEqual([]);
});

test('an offline snooze still returns after the server marked the dose missed', () => {
  const records = recordSnooze(shownRecords, dose, getInstantAfter(10));

  const due = listDue(records, getInstantAfter(20), [buildOccurrence({ state: 'missed' })]);

  expect(due).toHaveLength(1);
});

test('a done dose stays on record after its reminder is deleted', () => {
  expect(findLastMedicationDone(mergeRecords([], doneRecords), DUE_AT)?.key).toBe(dose.key);
});

test("yesterday's dose that a caregiver marks done today is not today's last dose", () => {
  const startOfToday = DUE_AT + 15 * HOUR_MS;
  const markedDose = buildOccurrence({ state: 'done', actedAt: startOfToday + 8 * HOUR_MS });

  expect(findLastMedicationDone([markedDose], startOfToday)).toBeNull();
});

test('a morning dose marked done at night does not hide the evening dose', () => {
  const morningDose = buildOccurrence({ state: 'done', actedAt: DUE_AT + 12 * HOUR_MS });
  const dueAt = DUE_AT + 11 * HOUR_MS;
  const eveningDose = buildOccurrence({ state: 'done', dueAt, actedAt: dueAt });

  expect(findLastMedicationDone([morningDose, eveningDose], DUE_AT)).toBe(eveningDose);
});

test('an answer given while a report is in flight stays unacknowledged', () => {
  const records = acknowledgeRecords(doneRecords, listUnacknowledged(shownRecords));

  expect(listUnacknowledged(records)).toMatchObject([{ state: 'done' }]);
});

test('an old record is pruned only once it is acknowledged', () => {
  const acknowledgedRecords = acknowledgeRecords(doneRecords, listUnacknowledged(doneRecords));

  expect(pruneRecords(doneRecords, '2027-02-01')).toEqual(doneRecords);
  expect(pruneRecords(acknowledgedRecords, '2027-02-01')).toEqual({});
});
