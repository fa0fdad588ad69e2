import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => [{ identifier: 'project:shift' }]),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

const reminder = { id: 'project:shift', time: 1815148800000, title: 'Bartender', body: '18:00' };

test('a refused permission resolves to false', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await expect(notifications.requestPermission()).resolves.toBe(false);
});

test('a reminder is scheduled under its id for its time', async () => {
  await notifications.scheduleNotification(reminder);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: reminder.id,
    content: { title: reminder.title, body: reminder.body },
    trigger: { type: 'date', date: reminder.time },
  });
});

test('scheduled reminders are listed by id', async () => {
  await expect(notifications.listScheduledIds()).resolves.toEqual([reminder.id]);
});

test('clearing removes both scheduled and delivered reminders', async () => {
  await notifications.clearNotifications();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('a reminder uses the channel that the permission request created', async () => {
    await notifications.requestPermission();

    await notifications.scheduleNotification(reminder);

    const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
    const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(trigger.channelId).toBe(channelId);
  });
}
