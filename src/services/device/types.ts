export type PermissionKind = 'camera' | 'microphone' | 'notifications';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export type DevicePermissions = Record<PermissionKind, PermissionState>;

export interface BatteryStatus {
  /** 0 to 100, or null when the system does not report a level. */
  percent: number | null;
  /** True whenever power is connected, also when charging is paused or complete. */
  isCharging: boolean;
}

/** The tablet's hardware and system settings. */
export interface Device {
  /** Selects the setup instructions: screen pinning on Android, Guided Access on iOS. */
  operatingSystem: 'android' | 'ios';
  getBatteryStatus(): Promise<BatteryStatus>;
  /** Calls `listener` when power is connected or removed. Returns the unsubscribe function. */
  subscribeToPowerChanges(listener: () => void): () => void;
  getPermissions(): Promise<DevicePermissions>;
  /** Shows the system prompt, or the app's system settings once the prompt is no longer allowed. */
  requestPermission(kind: PermissionKind): Promise<void>;
  /** Android only. Resolves when the user returns. */
  openExactAlarmSettings(): Promise<void>;
  /** Android only. Opens the page that holds "App pinning". Resolves when the user returns. */
  openSecuritySettings(): Promise<void>;
  /** Hides the system bars and requests landscape, or shows them and holds a phone in portrait. */
  setFullScreen(isFullScreen: boolean): Promise<void>;
  /** Enabling again renews the request, which other libraries and the system can cancel. */
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Lowers the backlight and blackens the window, or restores both. */
  setDimmed(isDimmed: boolean): Promise<void>;
  /** `percent` is 0 to 100. */
  setSystemVolume(percent: number): Promise<void>;
}

export interface DeviceServices {
  device: Device;
}
