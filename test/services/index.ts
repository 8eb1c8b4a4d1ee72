import type { Services } from '@/services/types';

import { createTestAccountServices } from './account';
import { createTestCallServices } from './calls';
import { createTestCoreServices } from './core';
import { createTestMediaServices } from './media';
import { createTestReminderServices } from './reminders';

export function createTestServices() {
  return {
    ...createTestCoreServices(),
    ...createTestAccountServices(),
    ...createTestCallServices(),
    ...createTestMediaServices(),
    ...createTestReminderServices(),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
