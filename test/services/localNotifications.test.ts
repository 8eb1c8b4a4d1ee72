import { dismissAllNotificationsAsync } from 'expo-notifications';

import { createLocalNotifications } from '@/services/reminders/localNotifications';

const mockScheduled = new Map<string, unknown>();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: async () => null,
  dismissAllNotificationsAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: async () => mockScheduled.clear(),
  scheduleNotificationAsync: async (request: { identifier: string; trigger: { date: number } }) => {
    if (request.trigger.date <= Date.now()) throw new Error('time interval must be greater than 0');
    mockScheduled.set(request.identifier, request);
  },
}));

function buildNotification(id: string, delayMs = 60_000) {
  return { id, title: 'Blood pressure pill', body: '', triggerAt: Date.now() + delayMs };
}

beforeEach(() => jest.clearAllMocks());

test('a notification carries the chime and its channel', async () => {
  await createLocalNotifications().replaceNotifications([buildNotification('dose')]);

  expect(mockScheduled.get('dose')).toMatchObject({
    content: { sound: 'chime.wav' },
    trigger: { type: 'date', channelId: 'reminders' },
  });
});

test('overlapping replacements leave only the last one', async () => {
  const { replaceNotifications } = createLocalNotifications();

  await Promise.all([
    replaceNotifications([buildNotification('first'), buildNotification('second')]),
    replaceNotifications([buildNotification('third')]),
  ]);

  expect([...mockScheduled.keys()]).toEqual(['third']);
});

test('a notification whose time has passed does not stop later ones', async () => {
  const notifications = [buildNotification('past', -1), buildNotification('future')];

  await createLocalNotifications().replaceNotifications(notifications);

  expect([...mockScheduled.keys()]).toEqual(['future']);
});

test('a replacement leaves the delivered notifications, which may be unread', async () => {
  await createLocalNotifications().replaceNotifications([]);

  expect(dismissAllNotificationsAsync).not.toHaveBeenCalled();
});

test('deleting removes both the scheduled and the delivered notifications', async () => {
  const { replaceNotifications, deleteAllNotifications } = createLocalNotifications();

  await Promise.all([replaceNotifications([buildNotification('dose')]), deleteAllNotifications()]);

  expect(mockScheduled.size).toBe(0);
  expect(dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
