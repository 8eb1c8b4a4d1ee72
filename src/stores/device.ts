import { atom } from 'jotai';

import type { BatteryStatus, DevicePermissions } from '@/services/device/types';

import { servicesAtom } from './services';

const LOW_BATTERY_PERCENT = 20;

/** Null until the first successful read. */
export const batteryAtom = atom<BatteryStatus | null>(null);
export const permissionsAtom = atom<DevicePermissions | null>(null);

export const isBatteryLowAtom = atom((get) => {
  const battery = get(batteryAtom);
  return battery?.isCharging === false && (battery.percent ?? 100) < LOW_BATTERY_PERCENT;
});

/** Never rejects: a failed read keeps the last value, so that it cannot stop the heartbeat. */
export const refreshDeviceStatusAtom = atom(null, async (get, set) => {
  const { device, crashReporter } = get(servicesAtom);
  await Promise.all([
    device.getBatteryStatus().then((status) => set(batteryAtom, status)),
    device.getPermissions().then((permissions) => set(permissionsAtom, permissions)),
  ]).catch(crashReporter.reportError);
});
