export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds by the device's own clock. */
  triggerAt: number;
}

export interface LocalNotifications {
  /** Replaces every scheduled notification. They appear only while the app is not in front. */
  replaceNotifications(notifications: LocalNotification[]): Promise<void>;
  /** Cancels the scheduled notifications and removes the delivered ones, when a session ends. */
  deleteAllNotifications(): Promise<void>;
}

export interface FileSharing {
  /** Offers `content` as a CSV file in the system's share sheet. */
  shareCsv(fileName: string, content: string): Promise<void>;
  /** Deletes the app's copy of each shared file, when a session ends. */
  deleteSharedFiles(): Promise<void>;
}

export interface ReminderServices {
  localNotifications: LocalNotifications;
  fileSharing: FileSharing;
}
