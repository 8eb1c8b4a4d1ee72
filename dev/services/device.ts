import type { DeviceServices } from '@/services/device/types';

import { FakeDevice } from '../../test/services/device';

declare global {
  interface Window {
    /** Try `fakeDevice.setBattery({ percent: 12, isCharging: false })` in the console. */
    fakeDevice: FakeDevice;
  }
}

/** A browser has no backlight or system volume to control, so the fake records the requests. */
export function createDevDeviceServices(): DeviceServices {
  window.fakeDevice = new FakeDevice();
  return { device: window.fakeDevice };
}
