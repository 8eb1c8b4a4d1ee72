import fc from 'fast-check';

import { isDue, type Occurrence } from '@/domain/reminders/occurrences';
import {
  acknowledgeRecords,
  advanceRecords,
  listUnacknowledged,
  mergeRecords,
  occurrenceRecordsSchema,
  recordDone,
  recordSnooze,
  type OccurrenceRecords,
} from '@/domain/reminders/records';
import { MINUTE_MS } from '@/domain/time';

import { buildOccurrence, DUE_AT } from '../../builders/reminders';

const OPTIONS = { seed: 20270111, numRuns: 300 };

const stepArbitrary = fc.record({
  // A negative value is a clock correction; a large one is time spent switched off.
  elapsedMinutes: fc.oneof(fc.integer({ min: 0, max: 6 }), fc.integer({ min: -30, max: 30 })),
  action: fc.constantFrom('none', 'done', 'snooze', 'restart', 'send', 'acknowledge', 'edit'),
  index: fc.nat(20),
});
const scenarioArbitrary = fc.record({
  dueMinutes: fc.array(fc.integer({ min: 0, max: 40 }), { minLength: 1, maxLength: 4 }),
  steps: fc.array(stepArbitrary, { minLength: 10, maxLength: 60 }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function buildDose(index: number, dueMinute: number) {
  return buildOccurrence({ reminderId: `dose-${index}`, dueAt: DUE_AT + dueMinute * MINUTE_MS });
}

/** Runs the tablet's logic over `steps`, and returns what each tick showed and had on record. */
function simulateTablet({ dueMinutes, steps }: Scenario) {
  const scheduled = dueMinutes.map((dueMinute, index) => buildDose(index, dueMinute));
  const sentBatches: Occurrence[][] = [];
  const doneKeys = new Set<string>();
  let records: OccurrenceRecords = {};
  let now = DUE_AT;

  const ticks = steps.map(({ elapsedMinutes, action, index }) => {
    now += elapsedMinutes * MINUTE_MS;
    const previousRecords = records;
    records = advanceRecords(records, scheduled, now);
    const due = mergeRecords(scheduled, records).filter((occurrence) => isDue(occurrence, now));
    const tick = { now, due, previousRecords, scheduled: [...scheduled], doneKeys: [...doneKeys] };

    const [visible] = due;
    const doseIndex = index % scheduled.length;
    if (action === 'done' && visible) {
      records = recordDone(records, visible, now);
      doneKeys.add(visible.key);
    }
    if (action === 'snooze' && visible) records = recordSnooze(records, visible, now);
    if (action === 'restart') {
      records = occurrenceRecordsSchema.parse(JSON.parse(JSON.stringify(records)));
    }
    if (action === 'send') sentBatches.push(listUnacknowledged(records));
    if (action === 'acknowledge') {
      records = acknowledgeRecords(records, sentBatches[index % sentBatches.length] ?? []);
    }
    if (action === 'edit') scheduled[doseIndex] = buildDose(doseIndex, index * 3);
    return tick;
  });
  return { ticks, records, doneKeys, sentReports: sentBatches.flat() };
}

test('each unanswered occurrence is shown exactly during its 15 minutes', () => {
  const property = fc.property(scenarioArbitrary, (scenario) => {
    for (const { now, due, previousRecords, scheduled } of simulateTablet(scenario).ticks) {
      const expectedKeys = scheduled
        .map((occurrence) => {
          const record = previousRecords[occurrence.key];
          const isPremature = record?.state !== 'done' && Number(record?.dueAt) > now + MINUTE_MS;
          return record && !isPremature ? record : occurrence;
        })
        .filter(({ state }) => state !== 'done' && state !== 'missed')
        .filter(({ promptAt }) => now >= promptAt && now - promptAt < 15 * MINUTE_MS)
        .map(({ key }) => key);
      expect(due.map(({ key }) => key).sort()).toEqual(expectedKeys);
    }
  });
  fc.assert(property, OPTIONS);
});

test('no occurrence is shown after it was done', () => {
  const property = fc.property(scenarioArbitrary, (scenario) => {
    for (const { due, doneKeys } of simulateTablet(scenario).ticks) {
      expect(due.filter(({ key }) => doneKeys.includes(key))).toEqual([]);
    }
  });
  fc.assert(property, OPTIONS);
});

test('each done answer is either sent or still waiting to be sent', () => {
  const property = fc.property(scenarioArbitrary, (scenario) => {
    const { records, doneKeys, sentReports } = simulateTablet(scenario);
    const reportedKeys = [...sentReports, ...listUnacknowledged(records)]
      .filter(({ state }) => state === 'done')
      .map(({ key }) => key);
    expect(new Set(reportedKeys)).toEqual(doneKeys);
  });
  fc.assert(property, OPTIONS);
});

test('no occurrence is snoozed more than three times', () => {
  const property = fc.property(scenarioArbitrary, (scenario) => {
    const steps = scenario.steps.map((step) => ({ ...step, action: 'snooze' as const }));
    const { records } = simulateTablet({ ...scenario, steps });
    expect(Object.values(records).filter(({ snoozeCount }) => snoozeCount > 3)).toEqual([]);
  });
  fc.assert(property, OPTIONS);
});
