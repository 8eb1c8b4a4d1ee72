import type { Services } from './types';

/** Deletes what a session left outside key-value storage. */
export async function wipeDeviceData(services: Services): Promise<void> {
  await Promise.all([
    services.deleteAllMedia(),
    services.fileSharing.deleteSharedFiles(),
    services.localNotifications.deleteAllNotifications(),
  ]);
}
