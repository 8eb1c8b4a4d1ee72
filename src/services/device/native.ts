import * as Application from 'expo-application';
import * as Battery from 'expo-battery';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';

import { createDimmer, setFullScreen, setKeepAwake } from './display';
import { getPermissions, requestPermission } from './permissions';
import type { BatteryStatus, DeviceServices } from './types';

async function getBatteryStatus(): Promise<BatteryStatus> {
  const { batteryLevel, batteryState } = await Battery.getPowerStateAsync();
  const { CHARGING, FULL, NOT_CHARGING } = Battery.BatteryState;
  return {
    percent: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
    // NOT_CHARGING means that power is connected and battery protection has paused charging.
    isCharging: [CHARGING, FULL, NOT_CHARGING].includes(batteryState),
  };
}

function subscribeToPowerChanges(listener: () => void): () => void {
  // Android repeats the state whenever the battery's level, voltage or temperature changes.
  let previousState: Battery.BatteryState | undefined;
  const subscription = Battery.addBatteryStateListener(({ batteryState }) => {
    if (batteryState === previousState) return;
    previousState = batteryState;
    listener();
  });
  return () => subscription.remove();
}

async function setSystemVolume(percent: number): Promise<void> {
  await VolumeManager.setVolume(percent / 100, { type: 'music' });
  // Android plays calls on a separate stream.
  if (Platform.OS === 'android') await VolumeManager.setVolume(percent / 100, { type: 'call' });
}

async function openExactAlarmSettings(): Promise<void> {
  // Before Android 12 (API level 31) exact alarms need no permission and the page does not exist.
  if (Number(Platform.Version) < 31) return;
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Application.applicationId}`,
  });
}

async function openSecuritySettings(): Promise<void> {
  await startActivityAsync(ActivityAction.SECURITY_SETTINGS);
}

export function createNativeDeviceServices(): DeviceServices {
  return {
    device: {
      operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',
      getBatteryStatus,
      subscribeToPowerChanges,
      getPermissions,
      requestPermission,
      openExactAlarmSettings,
      openSecuritySettings,
      setFullScreen,
      setKeepAwake,
      setDimmed: createDimmer(),
      setSystemVolume,
    },
  };
}
