import type { Services } from '@/services/types';

import { createTestAccountServices } from './account';
import { createTestCallServices } from './calls';
import { createTestCoreServices } from './core';
import { createTestDeviceServices } from './device';
import { createTestMediaServices } from './media';
import { createTestReminderServices } from './reminders';
import { createTestVoiceServices } from './voice';
import { createTestWebServices } from './web';

export function createTestServices() {
  return {
    ...createTestCoreServices(),
    ...createTestAccountServices(),
    ...createTestCallServices(),
    ...createTestDeviceServices(),
    ...createTestMediaServices(),
    ...createTestReminderServices(),
    ...createTestVoiceServices(),
    ...createTestWebServices(),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
