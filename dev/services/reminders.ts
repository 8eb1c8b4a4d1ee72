import type { ReminderServices } from '@/services/reminders/types';

/** A browser cannot schedule notifications, and a download stands in for the share sheet. */
export function createDevReminderServices(): ReminderServices {
  return {
    localNotifications: {
      replaceNotifications: () => Promise.resolve(),
      deleteAllNotifications: () => Promise.resolve(),
    },
    fileSharing: {
      async shareCsv(fileName, content) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
        link.download = fileName;
        link.click();
        URL.revokeObjectURL(link.href);
      },
      deleteSharedFiles: () => Promise.resolve(),
    },
  };
}
