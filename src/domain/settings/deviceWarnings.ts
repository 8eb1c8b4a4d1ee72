import type { DeviceStatusRead } from '@/apis/generated';

const PERMISSION_WARNINGS = [
  ['camera', "The tablet's camera isn't allowed, so callers can't see anything."],
  ['microphone', "The tablet's microphone isn't allowed, so callers and Sunny can't hear."],
  [
    'notifications',
    "The tablet's notifications aren't allowed, so reminders sound only while Kinlight is on screen.",
  ],
] as const;

/** A permission that was never requested fails like a denied one; null means not reported yet. */
export function listPermissionWarnings(status: DeviceStatusRead | null): string[] {
  return PERMISSION_WARNINGS.filter(
    ([kind]) => (status?.permissions[kind] ?? 'granted') !== 'granted',
  ).map(([, warning]) => warning);
}
