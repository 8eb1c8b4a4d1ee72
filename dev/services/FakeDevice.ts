import type {
  BatteryStatus,
  Device,
  DevicePermissions,
  PermissionKind,
  PermissionState,
} from '@/services/device/types';

/** Records what the app asked of the hardware and lets a test change the battery. */
export class FakeDevice implements Device {
  operatingSystem: Device['operatingSystem'] = 'android';
  battery: BatteryStatus = { percent: 86, isCharging: true };
  permissions: DevicePermissions = {
    camera: 'granted',
    microphone: 'granted',
    notifications: 'granted',
  };
  openedSettingsPages: string[] = [];
  isFullScreen = false;
  isKeptAwake = false;
  isDimmed = false;
  volumePercent: number | null = null;
  readonly powerListeners = new Set<() => void>();

  setBattery(battery: BatteryStatus): void {
    this.battery = battery;
    this.powerListeners.forEach((listener) => listener());
  }

  setPermission(kind: PermissionKind, state: PermissionState): void {
    this.permissions = { ...this.permissions, [kind]: state };
  }

  async getBatteryStatus(): Promise<BatteryStatus> {
    return this.battery;
  }

  subscribeToPowerChanges(listener: () => void): () => void {
    this.powerListeners.add(listener);
    return () => this.powerListeners.delete(listener);
  }

  async getPermissions(): Promise<DevicePermissions> {
    return this.permissions;
  }

  async requestPermission(kind: PermissionKind): Promise<void> {
    this.setPermission(kind, 'granted');
  }

  async openExactAlarmSettings(): Promise<void> {
    this.openedSettingsPages.push('exact_alarms');
  }

  async openSecuritySettings(): Promise<void> {
    this.openedSettingsPages.push('security');
  }

  async setFullScreen(isFullScreen: boolean): Promise<void> {
    this.isFullScreen = isFullScreen;
  }

  async setKeepAwake(isEnabled: boolean): Promise<void> {
    this.isKeptAwake = isEnabled;
  }

  async setDimmed(isDimmed: boolean): Promise<void> {
    this.isDimmed = isDimmed;
  }

  async setSystemVolume(percent: number): Promise<void> {
    this.volumePercent = percent;
  }
}
