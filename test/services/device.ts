import { FakeDevice } from '../../dev/services/FakeDevice';

export function createTestDeviceServices(): { device: FakeDevice } {
  return { device: new FakeDevice() };
}
