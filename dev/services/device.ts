import type { DeviceServices } from '@/services/device/types';

import { FakeDevice } from '../../test/services/device';
import { exposeControls } from '../controls';

/** Try `kinlight.device.setBattery({ percent: 12, isCharging: false })` in the console. */
export function createDevDeviceServices(): DeviceServices {
  const device = new FakeDevice();
  exposeControls('device', device);
  return { device };
}
