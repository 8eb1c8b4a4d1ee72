import * as Notifications from 'expo-notifications';

import type { LocalNotification, LocalNotifications } from './types';

const CHANNEL_ID = 'reminders';
const SOUND_FILE = 'chime.wav';

async function scheduleNotifications(notifications: LocalNotification[]): Promise<void> {
  // Android takes the sound from the channel and iOS from the content. This is a no-op on iOS.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
    sound: SOUND_FILE,
  });
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, title, body, triggerAt } of notifications) {
    // iOS rejects a date that is not in the future.
    if (triggerAt <= Date.now() + 1000) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: SOUND_FILE },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

/** Sets no notification handler, so that a notification is dropped while the app is in front. */
export function createLocalNotifications(): LocalNotifications {
  // Replacements run in order; interleaved, an older one would restore a canceled notification.
  let queue: Promise<unknown> = Promise.resolve();

  function replaceNotifications(notifications: LocalNotification[]): Promise<void> {
    const replacement = queue.then(() => scheduleNotifications(notifications));
    queue = Promise.allSettled([replacement]);
    return replacement;
  }

  return {
    replaceNotifications,
    async deleteAllNotifications() {
      await replaceNotifications([]);
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
