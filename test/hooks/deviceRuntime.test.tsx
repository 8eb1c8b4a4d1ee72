import { act, renderHook } from '@testing-library/react-native';

import { createCallState } from '@/domain/calls/callState';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { useDeviceRuntime } from '@/hooks/device/useDeviceRuntime';
import { activeScreenAtom } from '@/stores/activeScreen';
import { callStateAtom } from '@/stores/call';
import { isSocketConnectedAtom } from '@/stores/connection';

import { createTestTablet } from '../support/createTestTablet';
import { TABLET_ID } from '../support/render';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function startRuntime(volume = 60) {
  const app = await createTestTablet({ settings: { volume } });
  app.store.set(isSocketConnectedAtom, true);
  const { unmount } = renderHook(useDeviceRuntime, { wrapper: app.Providers });
  await advanceTimers(0);
  app.services.socket.request.mockClear();
  return { ...app, ...app.services, unmount };
}

test('sends a heartbeat every 30 seconds', async () => {
  const { socket } = await startRuntime();
  await advanceTimers(90 * SECOND_MS);
  expect(socket.request).toHaveBeenCalledTimes(3);
});

test('reports removal of power at once', async () => {
  const { socket, device } = await startRuntime();
  await act(async () => device.setBattery({ percent: 15, isCharging: false }));
  expect(socket.request).toHaveBeenLastCalledWith(
    'heartbeat',
    expect.objectContaining({ battery_level: 15, is_charging: false }),
  );
});

test('a failing battery read does not stop the heartbeat', async () => {
  const { socket, device } = await startRuntime();
  jest.spyOn(device, 'getBatteryStatus').mockRejectedValue(new Error('Battery is unavailable'));
  await advanceTimers(30 * SECOND_MS);
  expect(socket.request).toHaveBeenCalledTimes(1);
});

test('restores the volume after the volume keys changed it', async () => {
  const { device } = await startRuntime();
  device.volumePercent = 0;
  await advanceTimers(30 * SECOND_MS);
  expect(device.volumePercent).toBe(60);
});

test('a call is audible when the volume is set to 0', async () => {
  const { device, store } = await startRuntime(0);
  const call = createCallState({
    id: 'call',
    tabletId: TABLET_ID,
    side: 'tablet',
    direction: 'incoming',
    peerName: 'Dana',
  });
  await act(async () => store.set(callStateAtom, call));
  expect(device.volumePercent).toBe(30);
});

test('renews a canceled keep-awake before a 15-second screen timeout', async () => {
  const { device } = await startRuntime();
  device.isKeptAwake = false;
  await advanceTimers(14 * SECOND_MS);
  expect(device.isKeptAwake).toBe(true);
});

test('unpairing at night releases the screen', async () => {
  const { device, setTime, unmount } = await startRuntime();
  await setTime('2027-01-12T04:00:00Z');
  expect(device).toMatchObject({ isDimmed: true, isKeptAwake: true });
  unmount();
  expect(device).toMatchObject({ isDimmed: false, isKeptAwake: false });
});

describe('three days without a touch, across the start of daylight saving', () => {
  const START_TIME = Date.parse('2027-03-12T12:00:00-05:00');
  const STEP_MS = 30 * MINUTE_MS;

  async function simulateThreeDays() {
    const app = await startRuntime();
    const initialTimerCount = jest.getTimerCount();
    const transitions: string[] = [];
    let lastState = 'home bright';
    for (let time = START_TIME; time <= START_TIME + 72 * HOUR_MS; time += STEP_MS) {
      await app.setTime(time);
      await advanceTimers(30 * SECOND_MS);
      const state = `${app.store.get(activeScreenAtom)} ${app.device.isDimmed ? 'dim' : 'bright'}`;
      if (state !== lastState) transitions.push(`${new Date(time).toISOString()} ${state}`);
      lastState = state;
    }
    return { ...app, transitions, initialTimerCount };
  }

  test('night starts at 9 PM and ends by itself at 7 AM', async () => {
    expect((await simulateThreeDays()).transitions).toEqual([
      '2027-03-13T02:00:00.000Z night dim',
      '2027-03-13T12:00:00.000Z home bright',
      '2027-03-14T02:00:00.000Z night dim',
      '2027-03-14T11:00:00.000Z home bright',
      '2027-03-15T01:00:00.000Z night dim',
      '2027-03-15T11:00:00.000Z home bright',
    ]);
  });

  test('timers and listeners do not grow', async () => {
    const { initialTimerCount, device } = await simulateThreeDays();
    expect([jest.getTimerCount(), device.powerListeners.size]).toEqual([initialTimerCount, 1]);
  });
});
