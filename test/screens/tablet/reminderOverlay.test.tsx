import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { http, HttpResponse } from 'msw';

import type { ReminderScheduleRead } from '@/apis/generated';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { useReminderRuntime } from '@/hooks/reminders/useReminderRuntime';
import { ReminderBanner } from '@/screens/tablet/reminder/ReminderBanner';
import { ReminderOverlay } from '@/screens/tablet/reminder/ReminderOverlay';
import { TapBlocker } from '@/screens/tablet/TapBlocker';
import { clockOffsetAtom } from '@/stores/clock';
import { isSocketConnectedAtom } from '@/stores/connection';
import { occurrenceRecordsAtom, voiceRemindersAtom } from '@/stores/reminderAtoms';

import { apiServer, buildApiUrl, buildErrorResponse, mockRoute } from '../../api/server';
import {
  buildOccurrence,
  buildOccurrenceRead,
  buildReminderRead,
  buildSchedule,
  DUE_AT,
  LOCAL_DATE,
  REMINDER_ID,
} from '../../builders/reminders';
import { createTestServices } from '../../services';
import { createTestTablet } from '../../support/createTestTablet';
import { TABLET_ID } from '../../support/render';

const TABLET_PATH = `/tablets/${TABLET_ID}`;
const REPORTS_PATH = `${TABLET_PATH}/reminder-reports`;
const dose = buildOccurrence();

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

function buildDoses(count: number, intervalMs = 0) {
  return Array.from({ length: count }, (_, index) =>
    buildOccurrence({
      reminderId: `${REMINDER_ID.slice(0, -3)}${100 + index}`,
      title: `Pill ${index + 1}`,
      dueAt: DUE_AT + index * intervalMs,
    }),
  );
}

function Runtime() {
  useReminderRuntime();
  return null;
}

async function renderTablet({
  schedule = buildSchedule([dose]) as ReminderScheduleRead,
  time = DUE_AT,
  services = createTestServices(),
  Screen = ReminderOverlay as ComponentType,
} = {}) {
  mockRoute('get', `${TABLET_PATH}/reminder-schedule`, schedule);
  const reportBodies = mockRoute('post', REPORTS_PATH);
  services.clock.setTime(time);
  const app = await createTestTablet({ services });
  const { unmount } = app.render(
    <>
      <Runtime />
      <Screen />
    </>,
  );
  await waitFor(() =>
    expect(reportBodies).toContainEqual(expect.objectContaining({ schedule_revision: 1 })),
  );
  return { ...app, reportBodies, unmount };
}

async function pressWhenEnabled(name: string) {
  await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function expectReport(reportBodies: unknown[], fields: object) {
  const expectedBody = expect.objectContaining({ reports: [expect.objectContaining(fields)] });
  await waitFor(() => expect(reportBodies).toContainEqual(expectedBody));
}

test('the overlay names the recipient and the original due time', async () => {
  await renderTablet({ time: DUE_AT + 7 * MINUTE_MS });

  expect(screen.getByText(/Ruth/)).toBeOnTheScreen();
  expect(screen.getByText('9:00 in the morning')).toBeOnTheScreen();
});

test('the chime and speech repeat every 3 minutes', async () => {
  const app = await renderTablet();

  for (const minuteCount of [2, 3, 5, 6]) await app.setTime(DUE_AT + minuteCount * MINUTE_MS);

  expect(app.services.sounds.playSound).toHaveBeenCalledTimes(3);
  expect(app.services.speechSynthesis.speak).toHaveBeenCalledTimes(3);
});

test('three reminders due together queue behind one chime', async () => {
  const app = await renderTablet({ schedule: buildSchedule(buildDoses(3)) });
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();

  await pressWhenEnabled('Done');

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  expect(app.services.sounds.playSound).toHaveBeenCalledTimes(1);
});

test('a tap right after one reminder replaces another is ignored', async () => {
  const app = await renderTablet({ schedule: buildSchedule(buildDoses(2)) });
  await pressWhenEnabled('Done');

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Done' })));

  const states = Object.values(app.store.get(occurrenceRecordsAtom)).map(({ state }) => state);
  expect(states).toEqual(['done', 'shown']);
});

test('the screen beneath takes no tap for a second after the last answer', async () => {
  const Screen = () => (
    <>
      <ReminderOverlay />
      <TapBlocker />
    </>
  );
  await renderTablet({ Screen });

  await pressWhenEnabled('Later');
  expect(screen.getByTestId('tap-blocker')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));

  expect(screen.queryByTestId('tap-blocker')).toBeNull();
});

test('there is no Later after the third snooze', async () => {
  const events = [buildOccurrenceRead({ state: 'snoozed', snooze_count: 3 })];

  await renderTablet({ schedule: buildSchedule([], { events }) });

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Later' })).toBeNull();
});

test('Later is reported with its new deadline', async () => {
  const { reportBodies } = await renderTablet();

  await pressWhenEnabled('Later');

  await expectReport(reportBodies, { snooze_count: 1, deadline_at: '2027-01-11T14:25:00.000Z' });
});

test('the overlay stays until the answer is on disk', async () => {
  const app = await renderTablet();
  await expectReport(app.reportBodies, { state: 'shown' });
  jest.spyOn(app.services.storage, 'writeItem').mockReturnValue(new Promise(() => {}));

  await pressWhenEnabled('Done');

  expect(screen.getByText(dose.title)).toBeOnTheScreen();
});

test('an answer that failed to send is sent on reconnection', async () => {
  const app = await renderTablet();
  const refusedBodies = mockRoute('post', REPORTS_PATH, buildErrorResponse(409, 'conflict'));
  await pressWhenEnabled('Done');
  await waitFor(() => expect(refusedBodies).not.toEqual([]));

  const reportBodies = mockRoute('post', REPORTS_PATH);
  await act(async () => app.store.set(isSocketConnectedAtom, true));

  await expectReport(reportBodies, { state: 'done' });
});

test('a report that the server refuses is kept, and does not hold up the next one', async () => {
  const doses = buildDoses(2);
  const app = await renderTablet({ schedule: buildSchedule(doses), time: DUE_AT - MINUTE_MS });
  apiServer.use(
    http.post(buildApiUrl(REPORTS_PATH), async ({ request }) =>
      (await request.text()).includes(String(doses[0]?.reminderId))
        ? buildErrorResponse(422, 'invalid_fields')
        : new HttpResponse(null, { status: 204 }),
    ),
  );

  await app.setTime(DUE_AT);

  await waitFor(() =>
    expect(Object.values(app.store.get(occurrenceRecordsAtom))).toMatchObject([
      { isAcknowledged: false },
      { isAcknowledged: true },
    ]),
  );
});

test('a restart after the deadline reports the miss and does not show it', async () => {
  const { services, reportBodies, unmount } = await renderTablet();
  await expectReport(reportBodies, { state: 'shown' });
  unmount();

  const restartedApp = await renderTablet({ services, time: DUE_AT + 16 * MINUTE_MS });

  await expectReport(restartedApp.reportBodies, { state: 'missed' });
  expect(screen.queryByText(dose.title)).toBeNull();
});

test('the banner chimes once and does not speak', async () => {
  const app = await renderTablet({ Screen: ReminderBanner });

  await app.setTime(DUE_AT + 6 * MINUTE_MS);

  expect(app.services.sounds.playSound).toHaveBeenCalledTimes(1);
  expect(app.services.speechSynthesis.speak).not.toHaveBeenCalled();
});

test('a check-in that falls due during a call gets a banner', async () => {
  const schedule = buildSchedule([buildOccurrence({ kind: 'checkin', title: 'Daily check-in' })]);

  await renderTablet({ Screen: ReminderBanner, schedule });

  expect(screen.getByText('Daily check-in')).toBeOnTheScreen();
});

test('the banner stays after its deadline is reported, and Done still counts', async () => {
  const app = await renderTablet({ Screen: ReminderBanner });
  await app.setTime(DUE_AT + 20 * MINUTE_MS);
  await expectReport(app.reportBodies, { state: 'missed' });

  await pressWhenEnabled('Done');

  await expectReport(app.reportBodies, { state: 'done' });
  expect(screen.queryByText(dose.title)).toBeNull();
});

test('the banner leaves out a dose whose deadline passed before the call', async () => {
  await renderTablet({ Screen: ReminderBanner, time: DUE_AT + 20 * MINUTE_MS });

  expect(screen.queryByText(dose.title)).toBeNull();
});

test('the banner chimes for a dose that falls due behind an unanswered one', async () => {
  const schedule = buildSchedule(buildDoses(2, 30 * MINUTE_MS));
  const app = await renderTablet({ Screen: ReminderBanner, schedule });

  await app.setTime(DUE_AT + 30 * MINUTE_MS);

  expect(screen.getByText('Pill 2')).toBeOnTheScreen();
  expect(app.services.sounds.playSound).toHaveBeenCalledTimes(2);
});

test("the soonest 60 occurrences become notifications, by the device's own clock", async () => {
  const schedule = buildSchedule(buildDoses(70, HOUR_MS));
  const app = await renderTablet({ schedule, time: DUE_AT - HOUR_MS });

  await act(() => app.store.set(clockOffsetAtom, MINUTE_MS));

  const [notifications] = app.services.localNotifications.replaceNotifications.mock.lastCall ?? [];
  expect(notifications).toHaveLength(60);
  expect(notifications?.[0]).toMatchObject({ title: 'Pill 1', triggerAt: DUE_AT - MINUTE_MS });
});

describe('a voice reminder', () => {
  const voiceReminder = {
    id: REMINDER_ID,
    title: 'Water the plants',
    startDate: LOCAL_DATE,
    timeLocal: '09:00',
    rrule: 'FREQ=DAILY;COUNT=1',
    timezone: 'America/New_York',
  };

  test('is uploaded under its own ID, and its local copy is then removed', async () => {
    const createBodies = mockRoute('post', `${TABLET_PATH}/reminders`, buildReminderRead());
    const app = await renderTablet({ schedule: buildSchedule([]), time: DUE_AT - HOUR_MS });

    await act(() => app.store.set(voiceRemindersAtom, [voiceReminder]));

    await waitFor(() => expect(app.store.get(voiceRemindersAtom)).toEqual([]));
    expect(createBodies).toMatchObject([{ id: REMINDER_ID, kind: 'routine' }]);
  });

  test('still fires when the server refuses it', async () => {
    mockRoute('post', `${TABLET_PATH}/reminders`, buildErrorResponse(403, 'upgrade_required'));
    const app = await renderTablet({ schedule: buildSchedule([]), time: DUE_AT - HOUR_MS });
    await act(() => app.store.set(voiceRemindersAtom, [voiceReminder]));
    await waitFor(() => expect(app.store.get(voiceRemindersAtom)[0]?.isRefused).toBe(true));

    await app.setTime(DUE_AT);

    expect(screen.getByText('Water the plants')).toBeOnTheScreen();
  });
});
