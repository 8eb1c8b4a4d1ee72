import { createNativeAccountServices } from './account/native';
import { createNativeCallServices } from './calls/native';
import { createNativeCoreServices } from './core/native';
import { createNativeDeviceServices } from './device/native';
import { createNativeMediaServices } from './media/native';
import { createNativeReminderServices } from './reminders/native';
import { createNativeVoiceServices } from './voice/native';
import { createNativeWebServices } from './web/native';
import type { Services } from './types';

export function createNativeServices(): Services {
  return {
    ...createNativeCoreServices(),
    ...createNativeAccountServices(),
    ...createNativeCallServices(),
    ...createNativeDeviceServices(),
    ...createNativeMediaServices(),
    ...createNativeReminderServices(),
    ...createNativeVoiceServices(),
    ...createNativeWebServices(),
  };
}
