import { useCallRuntime } from './calls/useCallRuntime';
import { useCheckInRuntime } from './checkIns/useCheckInRuntime';
import { useDeviceRuntime } from './device/useDeviceRuntime';
import { useHelpRuntime } from './help/useHelpRuntime';
import { useMeetingRuntime } from './meetings/useMeetingRuntime';
import { useMessageRuntime } from './messages/useMessageRuntime';
import { useMusicRuntime } from './music/useMusicRuntime';
import { usePhotoRuntime } from './photos/usePhotoRuntime';
import { useReminderRuntime } from './reminders/useReminderRuntime';
import { useServerConnection } from './useServerConnection';
import { useTabletSync } from './useTabletSync';
import { useVoiceRuntime } from './voice/useVoiceRuntime';
import { useWeatherSync } from './weather/useWeatherSync';

/** Everything that a paired tablet does whichever screen is showing. */
export function useTabletRuntime(): void {
  useServerConnection();
  useTabletSync();
  useDeviceRuntime();
  useReminderRuntime();
  useCheckInRuntime();
  useHelpRuntime();
  useCallRuntime();
  useMeetingRuntime();
  useMessageRuntime();
  usePhotoRuntime();
  useMusicRuntime();
  useWeatherSync();
  useVoiceRuntime();
}
