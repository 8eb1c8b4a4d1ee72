import * as Battery from 'expo-battery';
import * as Brightness from 'expo-brightness';
import { Camera } from 'expo-camera';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as ScreenOrientation from 'expo-screen-orientation';
import { Linking, Platform } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';

import { NIGHT_BRIGHTNESS } from '@/services/device/display';
import { createNativeDeviceServices } from '@/services/device/native';

jest.mock('expo-battery', () => ({
  BatteryState: jest.requireActual('expo-battery/src/Battery.types').BatteryState,
  getPowerStateAsync: jest.fn(),
  addBatteryStateListener: jest.fn(),
}));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { LANDSCAPE: 5 },
  supportsOrientationLockAsync: async () => false,
  lockAsync: jest.fn(),
}));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('react-native-volume-manager', () => ({ VolumeManager: { setVolume: jest.fn() } }));

function createDevice(operatingSystem: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  return createNativeDeviceServices().device;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [-1, Battery.BatteryState.UNKNOWN, { percent: null, isCharging: false }],
  [0.186, Battery.BatteryState.UNPLUGGED, { percent: 19, isCharging: false }],
  [0.8, Battery.BatteryState.NOT_CHARGING, { percent: 80, isCharging: true }],
])('battery level %s in state %s reads as %j', async (batteryLevel, batteryState, expected) => {
  const powerState = { batteryLevel, batteryState, lowPowerMode: false };
  jest.mocked(Battery.getPowerStateAsync).mockResolvedValue(powerState);
  expect(await createDevice('android').getBatteryStatus()).toEqual(expected);
});

test('a battery state that Android repeats is reported once', () => {
  const listener = jest.fn();
  createDevice('android').subscribeToPowerChanges(listener);
  const [emitEvent] = jest.mocked(Battery.addBatteryStateListener).mock.lastCall!;
  const { CHARGING, UNPLUGGED } = Battery.BatteryState;
  for (const batteryState of [CHARGING, CHARGING, UNPLUGGED]) emitEvent({ batteryState });
  expect(listener).toHaveBeenCalledTimes(2);
});

test('iOS gets back the brightness from before the night, however often it was dimmed', async () => {
  const device = createDevice('ios');
  jest.mocked(Brightness.getBrightnessAsync).mockResolvedValueOnce(0.7).mockResolvedValue(0.02);
  await Promise.all([device.setDimmed(true), device.setDimmed(true), device.setDimmed(false)]);
  const levels = jest.mocked(Brightness.setBrightnessAsync).mock.calls.flat();
  expect(levels).toEqual([NIGHT_BRIGHTNESS, NIGHT_BRIGHTNESS, 0.7]);
});

test('Android dims when its brightness cannot be read', async () => {
  jest.mocked(Brightness.getBrightnessAsync).mockRejectedValue(new Error('SettingNotFound'));
  await createDevice('android').setDimmed(true);
  expect(Brightness.setBrightnessAsync).toHaveBeenCalledWith(NIGHT_BRIGHTNESS);
});

test("Android returns to the system's brightness", async () => {
  const device = createDevice('android');
  await device.setDimmed(true);
  await device.setDimmed(false);
  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});

test('keep-awake is released before it is requested', async () => {
  await createDevice('android').setKeepAwake(true);
  const [releaseOrder] = jest.mocked(deactivateKeepAwake).mock.invocationCallOrder;
  const [requestOrder] = jest.mocked(activateKeepAwakeAsync).mock.invocationCallOrder;
  expect(releaseOrder).toBeLessThan(requestOrder!);
});

test('Android sets both the media and the call volume', async () => {
  await createDevice('android').setSystemVolume(60);
  expect(jest.mocked(VolumeManager.setVolume).mock.calls).toEqual([
    [0.6, { type: 'music' }],
    [0.6, { type: 'call' }],
  ]);
});

test('a device that refuses landscape is left unlocked', async () => {
  await createDevice('ios').setFullScreen(true);
  expect(ScreenOrientation.lockAsync).not.toHaveBeenCalled();
});

test('a permission that can no longer be requested opens the system settings', async () => {
  const response = { granted: false, canAskAgain: false };
  (Camera.getCameraPermissionsAsync as jest.Mock).mockResolvedValue(response);
  await createDevice('ios').requestPermission('camera');
  expect(Linking.openSettings).toHaveBeenCalled();
});
