import { act, screen } from '@testing-library/react-native';
import { useAtomValue } from 'jotai';

import type { Occurrence } from '@/domain/reminders/occurrences';
import { CheckInScreen } from '@/screens/tablet/checkIn/CheckInScreen';
import { ReminderOverlay } from '@/screens/tablet/reminder/ReminderOverlay';
import { activeScreenAtom } from '@/stores/activeScreen';
import { occurrencesAtom, reminderScheduleAtom } from '@/stores/reminderAtoms';
import { ANSWER_WINDOW_MS } from '@/stores/voice';

import { buildOccurrence, buildSchedule, DUE_AT } from '../../builders/reminders';
import { renderSunny } from '../../support/renderSunny';

function Overlay() {
  const activeScreen = useAtomValue(activeScreenAtom);
  if (activeScreen === 'reminder') return <ReminderOverlay />;
  return activeScreen === 'checkIn' ? <CheckInScreen /> : null;
}

async function renderDueOccurrence(occurrence: Partial<Occurrence>) {
  const sunny = await renderSunny({}, <Overlay />);
  await sunny.setTime(DUE_AT);
  await act(() =>
    sunny.store.set(reminderScheduleAtom, buildSchedule([buildOccurrence(occurrence)])),
  );
  return {
    ...sunny,
    closeAnswerWindow: () => sunny.setTime(DUE_AT + ANSWER_WINDOW_MS),
    isDone: () => sunny.store.get(occurrencesAtom)[0]?.state === 'done',
  };
}

const CHECK_IN: Partial<Occurrence> = { kind: 'checkin', questions: ['medication'] };

test.each([
  ['Done', {}],
  ['Yes', CHECK_IN],
])('"%s" right after the prompt is an answer', async (transcript, occurrence) => {
  const tablet = await renderDueOccurrence(occurrence);

  await tablet.say(transcript);

  expect(tablet.isDone()).toBe(true);
});

test.each([
  ['Done', {}],
  ['Yes', CHECK_IN],
])('"%s" long after the prompt records no dose', async (transcript, occurrence) => {
  const tablet = await renderDueOccurrence(occurrence);
  await tablet.closeAnswerWindow();

  await tablet.say(transcript);

  expect(tablet.isDone()).toBe(false);
});

test.each([[['Done', 'Done']], [['Hey Sunny, done']]])(
  '%j long after the prompt records the dose',
  async (transcripts) => {
    const tablet = await renderDueOccurrence({});
    await tablet.closeAnswerWindow();

    for (const transcript of transcripts) await tablet.say(transcript);

    expect(tablet.isDone()).toBe(true);
  },
);

test('a check-in offers a spoken answer only while one would count', async () => {
  const tablet = await renderDueOccurrence(CHECK_IN);
  expect(screen.getByText('Tap your answer, or say it')).toBeOnTheScreen();

  await tablet.closeAnswerWindow();

  expect(screen.getByText('Tap your answer')).toBeOnTheScreen();
});
