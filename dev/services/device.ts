import type { DeviceServices } from '@/services/device/types';

import { exposeControls } from '../controls';
import { FakeDevice } from './FakeDevice';

/** Try `kinlight.device.setBattery({ percent: 12, isCharging: false })` in the console. */
export function createDevDeviceServices(): DeviceServices {
  const device = new FakeDevice();
  exposeControls('device', device);
  return { device };
}
