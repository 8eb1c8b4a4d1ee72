import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Text } from 'react-native';

import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { ScreenFrame } from '@/screens/tablet/ScreenFrame';
import { reminderScheduleAtom } from '@/stores/reminderAtoms';

import { buildOccurrence, buildSchedule, DUE_AT } from '../../builders/reminders';
import { createTestTablet } from '../../support/createTestTablet';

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

test('each new screen is shielded from taps for half a second', async () => {
  const app = await createTestTablet();
  app.render(<ScreenFrame screen="home">{null}</ScreenFrame>);
  act(() => jest.advanceTimersByTime(500));
  expect(screen.queryByTestId('tap-shield')).toBeNull();

  screen.rerender(
    <>
      <ScreenFrame screen="photos">{null}</ScreenFrame>
    </>,
  );
  expect(screen.getByTestId('tap-shield')).toBeOnTheScreen();
});

test('a call is not shielded', async () => {
  const app = await createTestTablet();
  app.render(<ScreenFrame screen="call">{null}</ScreenFrame>);
  expect(screen.queryByTestId('tap-shield')).toBeNull();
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
