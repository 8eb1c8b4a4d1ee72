import type { AccountServices } from './account/types';
import type { CallServices } from './calls/types';
import type { CoreServices } from './core/types';
import type { DeviceServices } from './device/types';
import type { MediaServices } from './media/types';
import type { ReminderServices } from './reminders/types';
import type { VoiceServices } from './voice/types';
import type { WebServices } from './web/types';

/** Everything that needs a device. Each entry point builds one and hands it to `App`. */
export type Services = CoreServices &
  AccountServices &
  CallServices &
  DeviceServices &
  MediaServices &
  ReminderServices &
  VoiceServices &
  WebServices;
