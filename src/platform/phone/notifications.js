import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { t } from '../../i18n';

const CHANNEL_ID = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Local notifications. A notification is `{id, time, title, body}`, with `time` in epoch milliseconds. */
export const notifications = {
  isSupported: true,

  async requestPermission() {
    // Android shows the permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: t('myShifts.reminders.channel'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  openSettings: () => Linking.openSettings(),

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  /** Replaces a scheduled notification that has the same `id`. */
  scheduleNotification: ({ id, time, title, body }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: CHANNEL_ID,
      },
    }),

  cancelNotification: Notifications.cancelScheduledNotificationAsync,

  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
