import type { LocalNotification } from '@/services/reminders/types';

export function createTestReminderServices() {
  return {
    localNotifications: {
      replaceNotifications: jest.fn(async (_notifications: LocalNotification[]) => {}),
      deleteAllNotifications: jest.fn(async () => {}),
    },
    fileSharing: {
      shareCsv: jest.fn(async (_fileName: string, _content: string) => {}),
      deleteSharedFiles: jest.fn(async () => {}),
    },
  };
}
