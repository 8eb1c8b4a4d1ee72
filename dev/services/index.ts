import type { Services } from '@/services/types';

import type { LaunchOptions } from '../launchOptions';
import { createDevAccountServices } from './account';
import { createDevCallServices } from './calls';
import { createDevCoreServices } from './core';
import { createDevDeviceServices } from './device';
import { createDevMediaServices } from './media';
import { createDevReminderServices } from './reminders';
import { createDevVoiceServices } from './voice';
import { createDevWebServices } from './web';

export function createDevServices(options: LaunchOptions): Services {
  return {
    ...createDevCoreServices(options),
    ...createDevAccountServices(options),
    ...createDevCallServices(),
    ...createDevDeviceServices(),
    ...createDevMediaServices(options),
    ...createDevReminderServices(),
    ...createDevVoiceServices(),
    ...createDevWebServices(),
  };
}
