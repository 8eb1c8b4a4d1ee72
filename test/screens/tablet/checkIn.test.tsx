import { act, screen, waitFor } from '@testing-library/react-native';

import { useCheckInRuntime } from '@/hooks/checkIns/useCheckInRuntime';
import { CheckInScreen } from '@/screens/tablet/checkIn/CheckInScreen';
import { checkInSessionsAtom, isCheckInActiveAtom } from '@/stores/checkIn';
import { occurrencesAtom, reminderScheduleAtom } from '@/stores/reminderAtoms';
import { voiceAnswerHandlersAtom } from '@/stores/voice';

import { buildErrorResponse, mockRoute } from '../../api/server';
import { buildOccurrence, buildSchedule, DUE_AT, LOCAL_DATE } from '../../builders/reminders';
import { createTestTablet } from '../../support/createTestTablet';
import { pressButton } from '../../support/interactions';

const PATH = `/tablets/:tabletId/check-ins/${LOCAL_DATE}`;

function Tablet() {
  useCheckInRuntime();
  return <CheckInScreen />;
}

async function showCheckIn() {
  const app = await createTestTablet();
  const occurrence = buildOccurrence({ kind: 'checkin', questions: ['medication', 'pain'] });
  await app.store.set(reminderScheduleAtom, buildSchedule([occurrence]));
  await app.setTime(DUE_AT);
  app.render(<Tablet />);
  return app;
}

describe('a check-in on the tablet', () => {
  it('opens with a chime and the spoken first question', async () => {
    const { services } = await showCheckIn();

    await waitFor(() =>
      expect(services.speechSynthesis.speak).toHaveBeenCalledWith(
        "Ruth, it's time for your check-in. Have you taken your medication today?",
      ),
    );
    expect(services.sounds.playSound).toHaveBeenCalledWith('chime');
  });

  it('reports "Not sure" as unknown, not as no', async () => {
    const reports = mockRoute('put', PATH);
    await showCheckIn();

    await pressButton('Not sure');

    await waitFor(() =>
      expect(reports).toMatchObject([{ meds_taken: null, unsure_questions: ['medication'] }]),
    );
  });

  it('completes the reminder at the first answer', async () => {
    mockRoute('put', PATH);
    const app = await showCheckIn();

    await pressButton('Yes');

    expect(app.store.get(occurrencesAtom)).toMatchObject([{ state: 'done' }]);
    expect(screen.getByText('Question 2 of 2')).toBeOnTheScreen();
  });

  it('ignores a tap just after the next question appears', async () => {
    mockRoute('put', PATH);
    await showCheckIn();

    await pressButton('Yes');

    expect(screen.getByRole('button', { name: 'Worst' })).toBeDisabled();
  });

  it('takes a spoken answer', async () => {
    const reports = mockRoute('put', PATH);
    const app = await showCheckIn();

    await act(async () => app.store.get(voiceAnswerHandlersAtom).at(-1)?.('not yet', true));

    await waitFor(() => expect(reports).toMatchObject([{ meds_taken: false }]));
  });

  it('closes on Later', async () => {
    const app = await showCheckIn();

    await pressButton('Later');

    expect(app.store.get(isCheckInActiveAtom)).toBe(false);
  });

  it('says after Later that it will ask again', async () => {
    const { services } = await showCheckIn();

    await pressButton('Later');

    expect(services.speechSynthesis.speak).toHaveBeenLastCalledWith(
      "I'll ask you again in ten minutes.",
    );
  });

  it('resumes and reports an unsent answer after a restart', async () => {
    const failedReports = mockRoute('put', PATH, buildErrorResponse(429, 'rate_limited'));
    const { services } = await showCheckIn();
    await pressButton('Yes');
    await waitFor(() => expect(failedReports).toHaveLength(1));
    screen.unmount();
    const reports = mockRoute('put', PATH);

    (await createTestTablet({ services })).render(<Tablet />);

    expect(screen.getByText('How much pain do you have?')).toBeOnTheScreen();
    await waitFor(() => expect(reports).toMatchObject([{ meds_taken: true }]));
  });

  it('stops retrying a report that the server refuses for good', async () => {
    mockRoute('put', PATH, buildErrorResponse(403, 'upgrade_required'));
    const app = await showCheckIn();

    await pressButton('Yes');

    await waitFor(() =>
      expect(app.store.get(checkInSessionsAtom)).toMatchObject([{ isReported: true }]),
    );
  });
});
