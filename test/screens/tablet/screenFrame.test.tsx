import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Text } from 'react-native';

import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { RESPONSE_TIMEOUT_MS } from '@/domain/reminders/occurrences';
import type { TabletScreen } from '@/domain/tablet/selectActiveScreen';
import { useCallRuntime } from '@/hooks/calls/useCallRuntime';
import { ScreenFrame } from '@/screens/tablet/ScreenFrame';

import { createTestTablet } from '../../support/createTestTablet';
import { RecipientHomeScreen } from '@/screens/tablet/home/RecipientHomeScreen';
import { TapBlocker } from '@/screens/tablet/TapBlocker';
import { reminderScheduleAtom } from '@/stores/reminderAtoms';
import { emitRing, mockCallRequests } from '../../api/calls';
import { buildOccurrence, buildSchedule, DUE_AT } from '../../builders/reminders';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

function setWindow(fontScale: number) {
  Dimensions.set({ window: { width: 1280, height: 800, scale: 1, fontScale } });
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  announce.mockClear();
  setWindow(1);
});
afterEach(() => jest.useRealTimers());

test('opening a tile blocks the second tap of a tremor', async () => {
  const app = await createTestTablet();
  app.render(
    <>
      <RecipientHomeScreen />
      <TapBlocker />
    </>,
  );
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Photos' })));
  expect(screen.getByTestId('tap-blocker')).toBeOnTheScreen();
});

test('a screen reader hears the name of the screen', async () => {
  const app = await createTestTablet();
  app.render(<ScreenFrame screen="photos">{null}</ScreenFrame>);
  expect(announce).toHaveBeenCalledWith('Photos');
});

test('a screen reader hears the reminder banner, which the tablet does not speak', async () => {
  const app = await createTestTablet();
  const occurrence = buildOccurrence();
  await app.store.set(reminderScheduleAtom, buildSchedule([occurrence]));
  await app.setTime(DUE_AT);
  app.render(<ScreenFrame screen="call">{null}</ScreenFrame>);
  await act(async () => undefined);
  expect(announce).toHaveBeenCalledWith(`Reminder for 9:00 AM. ${occurrence.title}`);
});

describe('an overdue reminder in a call', () => {
  function FrameWithCalls({ screenName }: { screenName: TabletScreen }) {
    useCallRuntime();
    return <ScreenFrame screen={screenName}>{null}</ScreenFrame>;
  }

  async function renderOverdueReminder() {
    const app = await createTestTablet();
    await app.store.set(reminderScheduleAtom, buildSchedule([buildOccurrence()]));
    await app.setTime(DUE_AT);
    mockCallRequests(app);
    const { rerender } = render(<FrameWithCalls screenName="call" />, { wrapper: app.Providers });
    await emitRing(app, 'Dana');
    await app.setTime(DUE_AT + RESPONSE_TIMEOUT_MS);
    return (name: TabletScreen) => act(async () => rerender(<FrameWithCalls screenName={name} />));
  }

  test('it is hidden during the Help countdown', async () => {
    const showScreen = await renderOverdueReminder();
    await showScreen('helpCountdown');
    expect(screen.queryByTestId('reminder-banner')).toBeNull();
  });

  test('it returns after the Help countdown', async () => {
    const showScreen = await renderOverdueReminder();
    await showScreen('helpCountdown');
    await showScreen('call');
    expect(screen.getByTestId('reminder-banner')).toBeOnTheScreen();
  });
});

test('a screen that fails to render keeps Help', async () => {
  function BrokenScreen(): never {
    throw new Error('render failed');
  }
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await createTestTablet();
  app.render(
    <ScreenFrame screen="home">
      <BrokenScreen />
    </ScreenFrame>,
  );
  consoleError.mockRestore();
  expect(screen.getByRole('button', { name: 'Help' })).toBeOnTheScreen();
});

test('a screen is scaled to the height that the banners leave', async () => {
  function ScaledLength() {
    return <Text>{useTabletScale().scale(100)}</Text>;
  }
  const app = await createTestTablet();
  app.render(
    <ScreenFrame screen="home">
      <ScaledLength />
    </ScreenFrame>,
  );
  fireEvent(screen.getByTestId('banners'), 'layout', { nativeEvent: { layout: { height: 200 } } });
  expect(screen.getByText('75')).toBeOnTheScreen();
});

test.each([
  [0.8, 40],
  [1.1, 44],
  [2, 46],
])('a system font scale of %d sets size 40 text at %d', async (fontScale, expectedSize) => {
  setWindow(fontScale);
  const app = await createTestTablet();
  app.render(<TabletText size={40}>Lunch</TabletText>);
  expect(screen.getByText('Lunch')).toHaveStyle({ fontSize: expectedSize });
});

test('text is not enlarged on a screen that a banner has scaled far down', async () => {
  setWindow(2);
  const app = await createTestTablet();
  app.render(
    <ScreenFrame screen="home">
      <TabletText size={100}>Lunch</TabletText>
    </ScreenFrame>,
  );
  fireEvent(screen.getByTestId('banners'), 'layout', { nativeEvent: { layout: { height: 320 } } });
  expect(screen.getByText('Lunch')).toHaveStyle({ fontSize: 60 });
});
