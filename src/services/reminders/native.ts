import { createFileSharing } from './fileSharing';
import { createLocalNotifications } from './localNotifications';
import type { ReminderServices } from './types';

export function createNativeReminderServices(): ReminderServices {
  return { localNotifications: createLocalNotifications(), fileSharing: createFileSharing() };
}
