import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useAtomValue } from 'jotai';

import { invalidateAllResources, invalidateResource } from '@/apis/queryClient';
import { useHelpRuntime } from '@/hooks/help/useHelpRuntime';
import { HelpBanner } from '@/screens/tablet/help/HelpBanner';
import { HelpButton } from '@/screens/tablet/help/HelpButton';
import { HelpCountdownScreen } from '@/screens/tablet/help/HelpCountdownScreen';
import { HelpScreen } from '@/screens/tablet/help/HelpScreen';
import { recordTouchAtom } from '@/stores/activity';
import { helpPhaseAtom, helpRequestsAtom } from '@/stores/help';

import { buildErrorResponse, mockRoute } from '../../api/server';
import { createTestTablet } from '../../support/createTestTablet';
import { pressButton } from '../../support/interactions';

const PATH = '/tablets/:tabletId/help-requests/:requestId';
const COUNTDOWN_END = '2027-01-11T14:41:05.000Z';
const SCREENS = {
  countdown: HelpCountdownScreen,
  screen: HelpScreen,
  banner: HelpButton,
  idle: HelpButton,
};

function Tablet() {
  useHelpRuntime();
  const Screen = SCREENS[useAtomValue(helpPhaseAtom)];
  return (
    <>
      <HelpBanner />
      <Screen />
    </>
  );
}

async function startCountdown() {
  const app = await createTestTablet({ settings: { emergency_number: '112' } });
  app.render(<Tablet />);
  await pressButton('Help');
  return app;
}

async function requestHelp() {
  const app = await startCountdown();
  await app.setTime(COUNTDOWN_END);
  return app;
}

function mockReply(name: string | null) {
  return mockRoute('put', PATH, { acknowledged_by_name: name });
}

function mockRefusal() {
  return mockRoute('put', PATH, buildErrorResponse(429, 'rate_limited'));
}

afterEach(() => jest.useRealTimers());

describe('Help on the tablet', () => {
  it('reports the request when the countdown ends', async () => {
    const reports = mockReply(null);

    await requestHelp();

    await waitFor(() =>
      expect(reports[0]).toEqual({ requested_at: COUNTDOWN_END, ended_at: null }),
    );
    expect(screen.getByText('Trying to reach your family')).toBeOnTheScreen();
  });

  it('reports nothing after Cancel', async () => {
    const reports = mockReply(null);
    const app = await startCountdown();

    await pressButton('Cancel');
    await app.setTime(COUNTDOWN_END);

    expect(screen.getByRole('button', { name: 'Help' })).toBeOnTheScreen();
    expect(reports).toEqual([]);
  });

  it.each([
    ['Cancel', startCountdown],
    ["I'm OK", requestHelp],
  ])('keeps %s disabled while Help is pressed over and over', async (name, showButton) => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    mockReply(null);
    const app = await showButton();

    for (let tapIndex = 0; tapIndex < 4; tapIndex += 1) {
      app.services.clock.setTime(app.services.clock.getTime() + 600);
      await act(async () => app.store.set(recordTouchAtom));
      await act(() => jest.advanceTimersByTimeAsync(600));
    }

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('is not cancelled by a double tap', async () => {
    const app = await startCountdown();

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })));

    expect(app.store.get(helpPhaseAtom)).toBe('countdown');
  });

  it('says who has seen it when the change event arrives', async () => {
    mockReply(null);
    const app = await requestHelp();

    mockReply('Dana');
    await act(() => invalidateResource(app.queryClient, 'help'));

    expect(await screen.findByText('Dana has seen this')).toBeOnTheScreen();
  });

  it('speaks the emergency number digit by digit when the report fails', async () => {
    mockRefusal();

    const app = await requestHelp();

    await waitFor(() =>
      expect(app.services.speechSynthesis.speak).toHaveBeenLastCalledWith(
        "I can't reach anyone. Call 1 1 2 from a phone.",
      ),
    );
  });

  it('shrinks to a banner after a minute', async () => {
    mockRefusal();
    const app = await requestHelp();

    await app.setTime('2027-01-11T14:42:05Z');

    await waitFor(() =>
      expect(screen.getByTestId('help-banner')).toHaveTextContent(/Call 112 from a phone/),
    );
  });

  it('reports a request after a restart', async () => {
    const { services } = await startCountdown();
    screen.unmount();
    const reports = mockReply(null);
    services.clock.setTime('2027-01-11T14:50:00Z');

    (await createTestTablet({ services })).render(<Tablet />);

    await waitFor(() => expect(reports[0]).toMatchObject({ requested_at: COUNTDOWN_END }));
  });

  it('keeps "I\'m OK" until the server has it', async () => {
    mockRefusal();
    const app = await requestHelp();
    await pressButton("I'm OK");

    const reports = mockReply(null);
    await act(() => invalidateAllResources(app.queryClient));

    expect(reports.at(-1)).toMatchObject({ ended_at: COUNTDOWN_END });
    expect(app.store.get(helpRequestsAtom)).toEqual([]);
  });
});
